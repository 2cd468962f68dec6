import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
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

interface AnswerControlProps {
  label: string;
  result: Answer['result'];
  onChange: (result: Answer['result']) => void;
  onAddNote: () => void;
}

/** An item's name and its three results. Memoized, because Formik re-renders every row on a change. */
export const AnswerControl = memo(function AnswerControl({
  label,
  result,
  onChange,
  onAddNote,
}: AnswerControlProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  const options = RESULT_TONES.map((option) => ({
    ...option,
    label: t(`inspection.results.${option.value}`),
  }));

  return (
    <View style={!isCompact && styles.row}>
      <PressableScale
        label={t('inspection.addNote', { item: label })}
        onPress={onAddNote}
        style={[styles.label, !isCompact && styles.fill]}
      >
        <AppText variant="bodyStrong" style={styles.fill}>
          {label}
        </AppText>
        <Edit2 size={14} color={colors.textSecondary} />
      </PressableScale>
      <View style={!isCompact && styles.control}>
        <SegmentedControl label={label} options={options} value={result} onChange={onChange} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.smallGap },
  label: { flexDirection: 'row', alignItems: 'center', gap: 4, minHeight: SIZE.touchTarget },
  fill: { flex: 1 },
  control: { width: 150 },
});
