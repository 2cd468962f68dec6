import type { StoredRecord } from '../records/recordTypes';
import { EXPIRY_RULES } from './expiryStatus';

export interface TrackedExpiry {
  record: StoredRecord<'expiry_item'>;
  /** Undefined for an item of the driver's own. */
  vehicleName: string | undefined;
}

/** Sorted by due date, without the inspection and insurance of a deleted vehicle. */
export function listTrackedExpiries(
  records: readonly StoredRecord<'expiry_item'>[],
  vehicles: readonly StoredRecord<'vehicle'>[],
): TrackedExpiry[] {
  return records
    .flatMap((record) => {
      const { kind, vehicleId } = record.data;
      const vehicle = EXPIRY_RULES[kind].belongsToVehicle
        ? vehicles.find(({ id }) => id === vehicleId)
        : undefined;
      return vehicle?.data.deletedAt ? [] : [{ record, vehicleName: vehicle?.data.name }];
    })
    .sort((left, right) => left.record.data.dueDate.localeCompare(right.record.data.dueDate));
}
