import type { StoredRecord } from '../records/recordTypes';

/**
 * Two offline phones can each mark a default, or delete it. The latest mark wins, and without any
 * mark the first vehicle is the default.
 */
export function getDefaultVehicle(
  activeVehicles: readonly StoredRecord<'vehicle'>[],
): StoredRecord<'vehicle'> | undefined {
  const markedVehicles = activeVehicles
    .filter((vehicle) => vehicle.data.isDefault)
    .sort((left, right) => right.updatedAt - left.updatedAt);
  return markedVehicles[0] ?? activeVehicles[0];
}
