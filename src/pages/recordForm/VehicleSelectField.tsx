import { useField } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '../../components/form/SelectField';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppSelector } from '../../redux/hooks';
import { selectAllVehicles } from '../../redux/selectors/vehicles';

interface VehicleSelectFieldProps {
  onChange?: (vehicleId: string) => void;
}

/** Sets `vehicleId`. A deleted vehicle is offered only to a record that already belongs to it. */
export function VehicleSelectField({ onChange }: VehicleSelectFieldProps): ReactElement {
  const { t } = useTranslation();
  const { joinParts } = useFormatter();
  const [, { initialValue }] = useField<string | null>('vehicleId');
  const options = useAppSelector(selectAllVehicles)
    .filter(({ id, data }) => !data.deletedAt || id === initialValue)
    .map(({ id, data }) => ({ value: id, label: joinParts(data.name, data.plate) }));
  return (
    <SelectField
      name="vehicleId"
      label={t('common.vehicle')}
      options={options}
      onChange={onChange}
    />
  );
}
