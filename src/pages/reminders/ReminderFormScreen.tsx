import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { FieldFrame } from '../../components/form/FieldFrame';
import { FormScreen } from '../../components/form/FormScreen';
import { ToggleField } from '../../components/form/ToggleField';
import { useForm } from '../../components/form/useForm';
import { OptionList } from '../../components/OptionList';
import type { TimeOfDay } from '../../domain/dates';
import type { ReminderRule } from '../../domain/records/recordTypes';
import {
  REMINDER_RECORD_TYPES,
  reminderRuleSchema,
} from '../../domain/records/schemas/reminderRuleSchema';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import { useRecordId } from '../../hooks/useRecordId';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../routes/RootStackParamList';
import { DeleteButton } from '../recordForm/DeleteButton';
import { HistoryRow } from '../recordForm/HistoryRow';
import { RecordStatusBanner } from '../recordForm/RecordStatusBanner';
import { TimeOfDayField } from './TimeOfDayField';
import { WeekdaysField } from './WeekdaysField';

const USUAL_TIMES: Record<ReminderRule['recordType'], TimeOfDay> = {
  inspection: '07:30',
  pre_roll_call: '07:45',
  post_roll_call: '19:00',
  work_report: '19:00',
};

const NEW_RULE: ReminderRule = {
  recordType: 'inspection',
  weekdays: [1, 2, 3, 4, 5],
  time: USUAL_TIMES.inspection,
  enabled: true,
};

export function ReminderFormScreen({
  navigation,
  route,
}: ScreenProps<'ReminderForm'>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { record, save, remove } = useRecordEditor(
    'reminder_rule',
    useRecordId(route.params.ruleId),
  );
  const isNew = route.params.ruleId === undefined;

  const form = useForm({
    initialValues: record?.data ?? NEW_RULE,
    schema: reminderRuleSchema,
    onSubmit: async (rule) => {
      await save(rule);
      toast.showSuccess(t('common.saved'));
      navigation.goBack();
    },
  });
  const { values, setValues } = form.formik;

  function selectRecordType(recordType: ReminderRule['recordType']): void {
    const isTimeChosen = !isNew || values.time !== USUAL_TIMES[values.recordType];
    void setValues({
      ...values,
      recordType,
      time: isTimeChosen ? values.time : USUAL_TIMES[recordType],
    });
  }

  return (
    <FormScreen
      form={form}
      title={t(isNew ? 'reminders.add' : 'reminders.edit')}
      submitLabel={t('reminders.save')}
    >
      <RecordStatusBanner record={record} />
      <Card>
        <FieldFrame name="recordType" label={t('reminders.recordType')}>
          <OptionList
            label={t('reminders.recordType')}
            options={REMINDER_RECORD_TYPES.map((value) => ({
              value,
              label: t(`reminders.recordTypes.${value}`),
            }))}
            value={values.recordType}
            onChange={selectRecordType}
          />
        </FieldFrame>
      </Card>
      <Card>
        <TimeOfDayField name="time" label={t('common.time')} />
        <WeekdaysField name="weekdays" label={t('reminders.weekdays')} />
      </Card>
      {!isNew && (
        <>
          <Card>
            <ToggleField name="enabled" label={t('reminders.enabled')} />
          </Card>
          {record && <HistoryRow record={record} />}
          <DeleteButton
            label={t('reminders.delete.action')}
            title={t('reminders.delete.title')}
            message={t('reminders.delete.message')}
            onDelete={remove}
            allowExit={form.allowExit}
          />
        </>
      )}
    </FormScreen>
  );
}
