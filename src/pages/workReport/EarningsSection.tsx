import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { NumberField } from '../../components/form/NumberField';
import { Section } from '../../components/Section';

export function EarningsSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('workReport.sections.earnings')}>
      <Card>
        <Columns>
          <NumberField
            name="deliveries"
            label={t('workReport.deliveries')}
            unit={t('workReport.units.deliveries')}
            placeholder="0"
          />
          <NumberField
            name="salesYen"
            label={t('workReport.sales')}
            unit={t('workReport.units.yen')}
            placeholder="0"
          />
        </Columns>
      </Card>
    </Section>
  );
}
