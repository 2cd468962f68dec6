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
import { useAppStore } from '../../redux/hooks';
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
import { createRollCallFormSchema, isBeforePreRollCall } from './rollCallForm';
import { useInitialValues } from './useInitialValues';
import { UsualAnswersButton } from './UsualAnswersButton';

export function RollCallScreen({ route: { params } }: ScreenProps<'RollCall'>): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const store = useAppStore();
  const { record, remove, saveAndClose } = useDailyRecordEditor(
    'roll_call',
    getRollCallId(params.vehicleId, params.date, params.phase),
  );
  const form = useForm({
    initialValues: useInitialValues(params, record?.data),
    schema: useMemo(() => createRollCallFormSchema(clock, store.getState), [clock, store]),
    onSubmit: (rollCall) =>
      saveAndClose(rollCall, getRollCallId(rollCall.vehicleId, rollCall.date, rollCall.phase)),
  });
  const { values, setValues } = form.formik;
  const subtitle = useRecordSubtitle(values);

  function moveTimeToDate(date: IsoDate): void {
    if (!values.at) return;
    const movedAt = toInstant(
      parseInstant(values.at) + countDaysBetween(values.date, date) * DAY_MS,
    );
    // A post roll call after midnight keeps its time when it is moved to the shift's work date.
    const keepsTime = isBeforePreRollCall(store.getState(), { ...values, date }, movedAt);
    if (!keepsTime) void setValues({ ...values, date, at: movedAt });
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
