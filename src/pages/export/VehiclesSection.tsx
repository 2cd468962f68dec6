import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StoredRecord } from '../../domain/records/recordTypes';
import { ChipListField } from './ChipListField';

export function VehiclesSection({
  vehicles,
}: {
  vehicles: readonly StoredRecord<'vehicle'>[];
}): ReactElement {
  const { t } = useTranslation();
  const options = vehicles.map(({ id, data: { name, deletedAt } }) => ({
    value: id,
    label: deletedAt ? t('exportRecords.deletedVehicle', { name }) : name,
  }));
  return (
    <ChipListField
      name="excludedVehicleIds"
      title={t('exportRecords.sections.vehicles')}
      options={options}
      listedState="unchecked"
    />
  );
}
