import Refresh from 'iconsax-react-nativejs/dist/esm/Refresh';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { useForm } from '../../components/form/useForm';
import type { IsoDate } from '../../domain/dates';
import {
  EXPIRY_RULES,
  getExpiryStatus,
  proposeNextDueDate,
} from '../../domain/expiries/expiryStatus';
import { EXPIRY_KINDS, expiryItemSchema } from '../../domain/records/schemas/expiryItemSchema';
import { useToday } from '../../hooks/useNow';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import { useRecordId } from '../../hooks/useRecordId';
import { useToast } from '../../hooks/useToast';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppSelector } from '../../redux/hooks';
import { selectCurrentVehicle } from '../../redux/selectors/vehicles';
import type { ScreenProps } from '../../routes/RootStackParamList';
import { DeleteButton } from '../recordForm/DeleteButton';
import { HistoryRow } from '../recordForm/HistoryRow';
import { RecordStatusBanner } from '../recordForm/RecordStatusBanner';
import { VehicleSelectField } from '../recordForm/VehicleSelectField';
import { formatDaysLeft } from './expiryAppearance';

export function ExpiryFormScreen({
  navigation,
  route: { params },
}: ScreenProps<'ExpiryForm'>): ReactElement {
  const { t } = useTranslation();
  const { formatDate, joinParts } = useFormatter();
  const toast = useToast();
  const today = useToday();
  const { record, save, remove } = useRecordEditor('expiry_item', useRecordId(params.expiryId));
  const currentVehicle = useAppSelector(selectCurrentVehicle);
  const [proposedDate, setProposedDate] = useState<IsoDate>();

  const form = useForm({
    initialValues: {
      kind: record?.data.kind ?? params.kind ?? 'vehicle_inspection',
      vehicleId: record?.data.vehicleId ?? currentVehicle?.id ?? null,
      dueDate: record?.data.dueDate ?? null,
      note: record?.data.note ?? '',
    },
    schema: expiryItemSchema,
    onSubmit: async (item) => {
      await save({
        ...item,
        vehicleId: EXPIRY_RULES[item.kind].belongsToVehicle ? item.vehicleId : null,
      });
      toast.showSuccess(t('common.saved'));
      navigation.goBack();
    },
  });
  const { kind, vehicleId, dueDate } = form.formik.values;
  const { belongsToVehicle, warningDayCount } = EXPIRY_RULES[kind];
  const subtitle = dueDate
    ? joinParts(
        t(`expiries.statuses.${getExpiryStatus({ kind, dueDate }, today)}`),
        formatDaysLeft(t, today, dueDate),
      )
    : undefined;

  function proposeRenewal(currentDueDate: IsoDate): void {
    const nextDueDate = proposeNextDueDate({ kind, dueDate: currentDueDate }, today);
    setProposedDate(nextDueDate);
    void form.formik.setFieldValue('dueDate', nextDueDate);
  }

  return (
    <FormScreen
      form={form}
      title={t(params.expiryId ? 'expiries.edit' : 'expiries.add')}
      submitLabel={t('expiries.save')}
      subtitle={subtitle}
    >
      <RecordStatusBanner record={record} />
      {params.expiryId && dueDate === form.formik.initialValues.dueDate && dueDate && (
        <Button
          label={t('expiries.renewal.action')}
          icon={Refresh}
          variant="secondary"
          onPress={() => proposeRenewal(dueDate)}
        />
      )}
      {dueDate === proposedDate && (
        <Banner
          tone="accent"
          title={t('expiries.renewal.proposed', { date: formatDate(dueDate, 'withYear') })}
          message={t('expiries.renewal.check')}
        />
      )}
      <Card>
        <SelectField
          name="kind"
          label={t('expiries.kind')}
          options={EXPIRY_KINDS.map((value) => ({ value, label: t(`expiries.kinds.${value}`) }))}
        />
        {belongsToVehicle && vehicleId && <VehicleSelectField />}
        <DateField
          name="dueDate"
          label={t('expiries.dueDate')}
          hint={t('expiries.notificationHint', { dayCount: warningDayCount })}
        />
        <TextField name="note" label={t('common.note')} isOptional multiline />
      </Card>
      {record && <HistoryRow record={record} />}
      {record && (
        <DeleteButton
          label={t('expiries.delete.action')}
          title={t('expiries.delete.title')}
          message={t('expiries.delete.message')}
          onDelete={remove}
          allowExit={form.allowExit}
        />
      )}
    </FormScreen>
  );
}
