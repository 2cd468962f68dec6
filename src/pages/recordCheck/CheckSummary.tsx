import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import type { IsoDate } from '../../domain/dates';
import { createStyleHook } from '../../theme/createStyleHook';
import { RADIUS } from '../../theme/metrics';

interface CheckSummaryProps {
  /** In ascending order. */
  dates: readonly IsoDate[];
  incompleteDates: ReadonlySet<IsoDate>;
}

/** How many of the month's days are incomplete, with one bar for each day. */
export function CheckSummary({ dates, incompleteDates }: CheckSummaryProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const count = incompleteDates.size;
  return (
    <Card>
      <View>
        <AppText variant="caption" tone="neutral">
          {t('recordCheck.progress', {
            completeCount: dates.length - count,
            dayCount: dates.length,
          })}
        </AppText>
        <AppText role="heading" variant="heading">
          {t('recordCheck.incomplete', { count })}
        </AppText>
      </View>
      <View aria-hidden style={styles.bars}>
        {dates.map((date) => (
          <View key={date} style={[styles.bar, incompleteDates.has(date) && styles.incomplete]} />
        ))}
      </View>
      <AppText variant="caption" tone="neutral">
        {t('recordCheck.hint')}
      </AppText>
    </Card>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    bars: { flexDirection: 'row', gap: 3 },
    bar: {
      flex: 1,
      height: 7,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.tones.success.text,
    },
    incomplete: { backgroundColor: colors.accent },
  }),
);
