import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { SegmentedField } from '../../components/form/SegmentedField';
import { ToggleField } from '../../components/form/ToggleField';
import { Section } from '../../components/Section';
import { EXPORT_FORMATS } from '../../domain/export/ExportContent';
import type { ExportFormValues } from '../../domain/export/exportFormSchema';

export function FormatSection(): ReactElement {
  const { t } = useTranslation();
  const { values } = useFormikContext<ExportFormValues>();
  const title = t('exportRecords.sections.format');
  return (
    <Section title={title}>
      <Card>
        <SegmentedField
          name="format"
          label={title}
          isLabelHidden
          hint={t(`exportRecords.formatHints.${values.format}`)}
          options={EXPORT_FORMATS.map((format) => ({
            value: format,
            label: t(`exportRecords.formats.${format}`),
          }))}
        />
        <ToggleField
          name="omitsMoney"
          label={t('exportRecords.omitMoney')}
          description={t('exportRecords.omitMoneyHint')}
        />
      </Card>
    </Section>
  );
}
