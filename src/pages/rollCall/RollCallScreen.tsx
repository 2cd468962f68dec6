import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../components/form/FormScreen';
import { useForm } from '../../components/form/useForm';
import {
  countDaysBetween,
  DAY_MS,
  parseInstant,
  toInstant,
  type IsoDate,
} from '../../domain/dates';
import { getRollCallId } from '../../domain/records/recordIds';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../routes/RootStackParamList';
import { RecordActions } from '../recordForm/RecordActions';
import { RecordStatusBanner } from '../recordForm/RecordStatusBanner';
import { useDailyRecordEditor } from '../recordForm/useDailyRecordEditor';
import { useRecordSubtitle } from '../recordForm/useRecordSubtitle';
import { WorkDateSection } from '../recordForm/WorkDateSection';
import { ConditionCard } from './ConditionCard';
import { ConductSection } from './ConductSection';
import { DetailsSection } from './DetailsSection';
import { getWarningBanner } from './getWarningBanner';
import { createRollCallFormSchema } from './rollCallForm';
import { useInitialValues } from './useInitialValues';
import { UsualAnswersButton } from './UsualAnswersButton';

export function RollCallScreen({ route: { params } }: ScreenProps<'RollCall'>): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { record, remove, saveAndClose } = useDailyRecordEditor(
    'roll_call',
    getRollCallId(params.vehicleId, params.date, params.phase),
  );
  const form = useForm({
    initialValues: useInitialValues(params, record?.data),
    schema: useMemo(() => createRollCallFormSchema(clock), [clock]),
    onSubmit: (rollCall) =>
      saveAndClose(rollCall, getRollCallId(rollCall.vehicleId, rollCall.date, rollCall.phase)),
  });
  const { values, setValues } = form.formik;
  const subtitle = useRecordSubtitle(values);

  function moveTimeToDate(date: IsoDate): void {
    const shiftMs = countDaysBetween(values.date, date) * DAY_MS;
    void setValues({
      ...values,
      date,
      at: values.at && toInstant(parseInstant(values.at) + shiftMs),
    });
  }

  return (
    <FormScreen
      form={form}
      title={t(`rollCall.phases.${params.phase}`)}
      subtitle={subtitle}
      submitLabel={t('rollCall.save')}
      footerBanner={getWarningBanner(t, values)}
    >
      <RecordStatusBanner record={record} />
      {!record && <UsualAnswersButton />}
      <ConditionCard />
      <ConductSection />
      <DetailsSection />
      <WorkDateSection onDateChange={moveTimeToDate} />
      <RecordActions record={record} onDelete={remove} allowExit={form.allowExit} />
    </FormScreen>
  );
}
