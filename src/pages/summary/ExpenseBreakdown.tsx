import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { EXPENSE_CATEGORIES } from '../../domain/records/schemas/workReportSchema';
import type { Totals } from '../../domain/summary/totals';
import { useFormatter } from '../../i18n/useFormatter';
import { createStyleHook } from '../../theme/createStyleHook';
import { RADIUS } from '../../theme/metrics';

export function ExpenseBreakdown({ totals }: { totals: Totals }): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatYen } = useFormatter();
  if (totals.expensesYen === 0) return null;

  return (
    <Section title={t('summary.byCategory')}>
      <Card>
        {EXPENSE_CATEGORIES.map((category) => {
          const amountYen = totals.expensesByCategory[category];
          return (
            <View key={category} style={styles.category}>
              <View style={styles.labels}>
                <AppText>{t(`common.expenseCategories.${category}`)}</AppText>
                <AppText variant="bodyStrong">{formatYen(amountYen)}</AppText>
              </View>
              <View style={styles.track}>
                <View
                  style={[styles.share, { width: `${(amountYen / totals.expensesYen) * 100}%` }]}
                />
              </View>
            </View>
          );
        })}
      </Card>
    </Section>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    category: { gap: 6 },
    labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
    track: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.inputBackground },
    share: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
  }),
);
