import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { DateTimeField } from '../../components/form/DateTimeField';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { Section } from '../../components/Section';
import type { RollCall } from '../../domain/records/recordTypes';
import { ROLL_CALL_METHODS } from '../../domain/records/schemas/rollCallSchema';
import { useAppSelector } from '../../redux/hooks';
import { selectUser } from '../../redux/selectors/session';
import type { RollCallFormValues } from './rollCallForm';

export function ConductSection(): ReactElement {
  const { t } = useTranslation();
  const driverName = useAppSelector(selectUser)?.displayName ?? '';
  const { values, setValues } = useFormikContext<RollCallFormValues>();
  const methodOptions = ROLL_CALL_METHODS.map((method) => ({
    value: method,
    label: t(`rollCall.methods.${method}`),
  }));

  function updateConductor(method: RollCall['method']): void {
    if (method === 'self') void setValues({ ...values, method, conductorName: driverName });
    else if (values.method === 'self') void setValues({ ...values, method, conductorName: '' });
  }

  return (
    <Section title={t('rollCall.sections.conduct')}>
      <Card>
        <DateTimeField name="at" label={t('rollCall.at')} defaultDate={values.date} />
        <SelectField
          name="method"
          label={t('rollCall.method')}
          options={methodOptions}
          onChange={updateConductor}
        />
        <TextField name="conductorName" label={t('rollCall.conductorName')} />
      </Card>
    </Section>
  );
}
