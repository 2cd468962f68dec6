import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { BarChart, type Bar } from '../../components/BarChart';
import { Card } from '../../components/Card';
import type { PeriodSummary } from '../../domain/summary/periodSummary';
import { useFormatter } from '../../i18n/useFormatter';
import { SPACING } from '../../theme/metrics';

interface NetIncomeCardProps {
  summary: PeriodSummary;
  previousPeriodName: string;
  chartLabel: string;
  bars: Bar[];
}

export function NetIncomeCard({
  summary: { totals, change },
  previousPeriodName,
  chartLabel,
  bars,
}: NetIncomeCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatYen } = useFormatter();
  return (
    <Card>
      <View>
        <AppText variant="label" tone="neutral">
          {t('summary.netIncome')}
        </AppText>
        <View style={styles.figureRow}>
          <AppText variant="figure" maxFontSizeMultiplier={1.2} testID="net-income">
            {formatYen(totals.netIncomeYen)}
          </AppText>
          {change && (
            <View style={styles.change}>
              <Badge
                tone={change.percent >= 0 ? 'success' : 'neutral'}
                label={t(change.isPartial ? 'summary.partialChange' : 'summary.change', {
                  percent: `${change.percent >= 0 ? '+' : '−'}${Math.abs(change.percent)}%`,
                  period: previousPeriodName,
                })}
              />
            </View>
          )}
        </View>
      </View>
      <BarChart label={chartLabel} bars={bars} />
    </Card>
  );
}

const styles = StyleSheet.create({
  figureRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.smallGap,
  },
  change: { flexShrink: 1 },
});
