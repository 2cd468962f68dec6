import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DateField } from '../../components/form/DateField';
import { Section } from '../../components/Section';
import type { AccidentFormValues } from '../../domain/accidents/accidentForm';
import { getReportDeadline } from '../../domain/accidents/reportDeadline';
import { useToday } from '../../hooks/useNow';
import { useFormatter } from '../../i18n/useFormatter';

/** The reporting duty of a serious accident, and the date on which it was met. */
export function ReportSection(): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const { values, setFieldValue } = useFormikContext<AccidentFormValues>();
  const { severity, occurredAt, reportedOn } = values;
  if (severity !== 'serious' && !reportedOn) return null;

  return (
    <Section title={t('accident.sections.report')}>
      <Card>
        {occurredAt && !reportedOn && (
          <Banner
            tone="warning"
            title={t('accident.report.dueBy', {
              date: formatDate(getReportDeadline(occurredAt), 'withYear'),
            })}
            message={t('accident.report.duty')}
          />
        )}
        <DateField
          name="reportedOn"
          label={t('accident.report.reportedOn')}
          hint={reportedOn ? undefined : t('accident.report.reportedOnHint')}
          maxDate={today}
        />
        {reportedOn && (
          <Button
            label={t('accident.report.clear')}
            variant="text"
            size="small"
            onPress={() => void setFieldValue('reportedOn', null)}
          />
        )}
      </Card>
    </Section>
  );
}
