import { createSelector } from '@reduxjs/toolkit';

import type { StoredRecord } from '../../domain/records/recordTypes';
import { getDefaultVehicle } from '../../domain/vehicles/defaultVehicle';
import type { RootState } from '../store';
import { selectLocalValue } from './localValues';
import { selectRecordsOfType } from './records';

/** The local value that holds the id of the vehicle chosen on Home. */
export const SELECTED_VEHICLE_KEY = 'selectedVehicleId';

/** Every vehicle, deleted ones too. */
export function selectAllVehicles(state: RootState): readonly StoredRecord<'vehicle'>[] {
  return selectRecordsOfType(state, 'vehicle');
}

export const selectActiveVehicles = createSelector([selectAllVehicles], (vehicles) =>
  vehicles.filter((vehicle) => !vehicle.data.deletedAt),
);

export const selectDefaultVehicle = createSelector([selectActiveVehicles], getDefaultVehicle);

/** The vehicle chosen on Home, or else the default. */
export function selectCurrentVehicle(state: RootState): StoredRecord<'vehicle'> | undefined {
  const selectedId = selectLocalValue(state, SELECTED_VEHICLE_KEY);
  return (
    selectActiveVehicles(state).find(({ id }) => id === selectedId) ?? selectDefaultVehicle(state)
  );
}
