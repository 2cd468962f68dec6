import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { ToggleField } from '../../components/form/ToggleField';
import { useForm } from '../../components/form/useForm';
import { toInstant } from '../../domain/dates';
import { formatInteger } from '../../domain/numberInput';
import type { Vehicle } from '../../domain/records/recordTypes';
import { vehicleSchema } from '../../domain/records/schemas/vehicleSchema';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import { useRecordId } from '../../hooks/useRecordId';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { SELECTED_VEHICLE_KEY, selectDefaultVehicle } from '../../redux/selectors/vehicles';
import { setLocalValue } from '../../redux/thunks/localValues';
import { assignDefaultVehicle } from '../../redux/thunks/vehicles';
import type { ScreenProps } from '../../routes/RootStackParamList';
import { DeleteButton } from '../recordForm/DeleteButton';
import { HistoryRow } from '../recordForm/HistoryRow';
import { RecordStatusBanner } from '../recordForm/RecordStatusBanner';
import { VehicleFields } from './VehicleFields';

const vehicleFormSchema = vehicleSchema.pick(['plate', 'name', 'initialOdometer', 'isDefault']);

export function VehicleFormScreen({ navigation, route }: ScreenProps<'VehicleForm'>): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const vehicleId = useRecordId(route.params.vehicleId);
  const { record, save } = useRecordEditor('vehicle', vehicleId);
  const defaultVehicle = useAppSelector(selectDefaultVehicle);
  const isDefault = defaultVehicle === undefined || defaultVehicle.id === vehicleId;

  const form = useForm({
    initialValues: {
      plate: record?.data.plate ?? '',
      name: record?.data.name ?? '',
      initialOdometer: formatInteger(record?.data.initialOdometer),
      isDefault,
    },
    schema: vehicleFormSchema,
    onSubmit: async (vehicle) => {
      await save(vehicle);
      if (vehicle.isDefault && !isDefault) {
        await dispatch(assignDefaultVehicle(vehicleId));
        await dispatch(setLocalValue(SELECTED_VEHICLE_KEY, undefined));
      }
      toast.showSuccess(t('common.saved'));
      navigation.goBack();
    },
  });

  async function deleteVehicle(vehicle: Vehicle): Promise<void> {
    await save({ ...vehicle, isDefault: false, deletedAt: toInstant(clock.now()) });
    await dispatch(assignDefaultVehicle());
  }

  return (
    <FormScreen
      form={form}
      title={t(route.params.vehicleId ? 'vehicles.edit' : 'vehicles.add')}
      submitLabel={t('vehicles.save')}
    >
      <RecordStatusBanner record={record} />
      <VehicleFields />
      {!form.formik.initialValues.isDefault && (
        <Card>
          <ToggleField
            name="isDefault"
            label={t('vehicles.makeDefault')}
            description={t('vehicles.defaultHint')}
          />
        </Card>
      )}
      {record && <HistoryRow record={record} />}
      {record && (
        <DeleteButton
          label={t('vehicles.delete.action')}
          title={t('vehicles.delete.title', { name: record.data.name })}
          message={t('vehicles.delete.message')}
          onDelete={() => deleteVehicle(record.data)}
          allowExit={form.allowExit}
        />
      )}
    </FormScreen>
  );
}
