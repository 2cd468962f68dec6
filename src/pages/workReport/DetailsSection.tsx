import { useFormikContext } from 'formik';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { DateTimeField } from '../../components/form/DateTimeField';
import { TextField } from '../../components/form/TextField';
import { Section } from '../../components/Section';
import type { ReportFormValues } from './reportForm';

export function DetailsSection(): ReactElement {
  const { t } = useTranslation();
  const { values } = useFormikContext<ReportFormValues>();
  return (
    <Section title={t('workReport.sections.details')}>
      <Card>
        <DateTimeField
          name="startedAt"
          label={t('workReport.startedAt')}
          defaultDate={values.date}
        />
        <TextField name="startLocation" label={t('workReport.startLocation')} icon={Location} />
        <DateTimeField
          name="endedAt"
          hint={values.endedAt ? undefined : t('workReport.endedAtHint')}
          label={t('workReport.endedAt')}
          defaultDate={values.date}
        />
        <TextField name="endLocation" label={t('workReport.endLocation')} icon={Location} />
        <TextField name="note" label={t('common.note')} isOptional multiline />
      </Card>
    </Section>
  );
}
