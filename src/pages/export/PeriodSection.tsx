import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Chip, ChipGroup } from '../../components/Chip';
import { DateField } from '../../components/form/DateField';
import { Section } from '../../components/Section';
import { getPresetRange, RANGE_PRESETS } from '../../domain/export/dateRange';
import type { ExportFormValues } from '../../domain/export/exportFormSchema';
import { useToday } from '../../hooks/useNow';

export function PeriodSection(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { values, setValues, setFieldTouched } = useFormikContext<ExportFormValues>();

  // The errors of the range are on its end date, whichever date caused them.
  function showRangeError(): void {
    void setFieldTouched('to', true, false);
  }

  return (
    <Section title={t('exportRecords.sections.period')}>
      <Card>
        <ChipGroup>
          {RANGE_PRESETS.map((preset) => {
            const range = getPresetRange(preset, today);
            return (
              <Chip
                key={preset}
                role="radio"
                label={t(`exportRecords.presets.${preset}`)}
                isSelected={range.from === values.from && range.to === values.to}
                onPress={() => void setValues({ ...values, ...range })}
              />
            );
          })}
        </ChipGroup>

        <DateField
          name="from"
          label={t('exportRecords.from')}
          dateStyle="withYear"
          onChange={showRangeError}
        />
        <DateField
          name="to"
          label={t('exportRecords.to')}
          dateStyle="withYear"
          onChange={showRangeError}
        />
      </Card>
    </Section>
  );
}
