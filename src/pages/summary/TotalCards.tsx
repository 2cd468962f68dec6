import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { formatInteger } from '../../domain/numberInput';
import type { Totals } from '../../domain/summary/totals';
import { useFormatter } from '../../i18n/useFormatter';

function TotalCard({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Card accessible role="group" aria-label={`${label}, ${value}`} style={styles.card}>
      <AppText variant="label" tone="neutral">
        {label}
      </AppText>
      <AppText variant="heading" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
    </Card>
  );
}

export function TotalCards({ totals }: { totals: Totals }): ReactElement {
  const { t } = useTranslation();
  const { formatYen, formatDistance } = useFormatter();
  return (
    <>
      <Columns>
        <TotalCard label={t('summary.sales')} value={formatYen(totals.salesYen)} />
        <TotalCard label={t('summary.expenses')} value={formatYen(totals.expensesYen)} />
      </Columns>
      <Columns>
        <TotalCard label={t('summary.distance')} value={formatDistance(totals.distanceKm)} />
        <TotalCard label={t('summary.deliveries')} value={formatInteger(totals.deliveries)} />
      </Columns>
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingHorizontal: 14, paddingVertical: 12 } });
