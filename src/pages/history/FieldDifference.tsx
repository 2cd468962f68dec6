import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Columns } from '../../components/Columns';
import { hasWarning } from '../../domain/recordList/recordDays';
import type { FieldComparison } from '../../i18n/recordFields/createContentComparer';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import type { Candidate } from './listCandidates';

interface FieldDifferenceProps {
  field: FieldComparison;
  first: Candidate;
  second: Candidate;
}

/** A field on which two versions disagree, with each value in its version's column. */
export function FieldDifference({ field, first, second }: FieldDifferenceProps): ReactElement {
  const { colors } = useTheme();
  const { t } = useTranslation();

  function renderValue({ letter, content }: Candidate, text: string): ReactElement {
    const value = text || t('history.blank');
    const filledTone = content && hasWarning(content) ? 'danger' : 'accent';
    const tone = text ? filledTone : 'neutral';
    return (
      <View
        accessible
        role="group"
        aria-label={t('history.conflict.value', { label: field.label, letter, value })}
        style={[styles.cell, { backgroundColor: colors.tones[tone].background }]}
      >
        <AppText variant="label" tone={tone}>
          {letter}
        </AppText>
        <AppText
          variant={text ? 'bodyStrong' : 'body'}
          tone={text ? undefined : 'neutral'}
          style={styles.value}
        >
          {value}
        </AppText>
      </View>
    );
  }

  return (
    <View style={styles.field}>
      <AppText variant="label" tone="neutral">
        {field.label}
      </AppText>
      <Columns>
        {renderValue(first, field.first)}
        {renderValue(second, field.second)}
      </Columns>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  cell: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: SPACING.smallGap,
    padding: 10,
    borderRadius: RADIUS.icon,
  },
  value: { flex: 1 },
});
