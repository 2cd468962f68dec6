import { useField } from 'formik';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { FieldFrame } from '../../components/form/FieldFrame';
import { TextField } from '../../components/form/TextField';
import { PressableScale } from '../../components/PressableScale';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SIZE, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { useIsCompactLayout } from '../../theme/useIsCompactLayout';
import type { Answer } from './inspectionForm';

const RESULT_TONES = [
  { value: 'ok', tone: 'success' },
  { value: 'ng', tone: 'danger' },
  { value: 'na', tone: 'neutral' },
] as const;

interface ChecklistRowProps {
  /** The index in the form's `answers`. */
  index: number;
  label: string;
}

export function ChecklistRow({ index, label }: ChecklistRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  const name = `answers[${index}]`;
  const [{ value: answer }, , { setValue }] = useField<Answer>(name);
  const [isNoteOpen, setIsNoteOpen] = useState(answer.note !== '');
  const options = RESULT_TONES.map((option) => ({
    ...option,
    label: t(`inspection.results.${option.value}`),
  }));

  return (
    <View style={styles.item}>
      <FieldFrame name={`${name}.result`} label={label} isLabelHidden>
        <View style={!isCompact && styles.row}>
          <PressableScale
            label={t('inspection.addNote', { item: label })}
            onPress={() => setIsNoteOpen(true)}
            style={[styles.label, !isCompact && styles.fill]}
          >
            <AppText variant="bodyStrong" style={styles.fill}>
              {label}
            </AppText>
            <Edit2 size={14} color={colors.textSecondary} />
          </PressableScale>
          <View style={!isCompact && styles.control}>
            <SegmentedControl
              label={label}
              options={options}
              value={answer.result}
              onChange={(result) => void setValue({ ...answer, result })}
            />
          </View>
        </View>
      </FieldFrame>
      {(isNoteOpen || answer.result === 'ng') && (
        <TextField
          name={`${name}.note`}
          label={t('inspection.itemNote', { item: label })}
          isLabelHidden
          placeholder={t('inspection.notePlaceholder')}
          onChangeText={() => setIsNoteOpen(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: SPACING.smallGap, paddingHorizontal: 14, paddingVertical: SPACING.smallGap },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.smallGap },
  label: { flexDirection: 'row', alignItems: 'center', gap: 4, minHeight: SIZE.touchTarget },
  fill: { flex: 1 },
  control: { width: 150 },
});
