import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StoredRecord } from '../../domain/records/recordTypes';
import { CheckboxListField } from './CheckboxListField';

export function VehiclesSection({
  vehicles,
}: {
  vehicles: readonly StoredRecord<'vehicle'>[];
}): ReactElement {
  const { t } = useTranslation();
  const options = vehicles.map(({ id, data: { name, deletedAt } }) => ({
    value: id,
    label: deletedAt ? t('common.deletedVehicle', { name }) : name,
  }));
  return (
    <CheckboxListField
      name="excludedVehicleIds"
      title={t('exportRecords.sections.vehicles')}
      options={options}
      minOptionWidth={240}
      listedState="unchecked"
    />
  );
}
