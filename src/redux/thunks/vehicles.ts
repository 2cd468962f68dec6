import { selectActiveVehicles, selectDefaultVehicle } from '../selectors/vehicles';
import type { AppThunk } from '../store';
import { saveRecord } from './records';

/** Leaves the default mark on exactly one active vehicle: `vehicleId`, or the effective default. */
export function assignDefaultVehicle(vehicleId?: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const defaultId = vehicleId ?? selectDefaultVehicle(getState())?.id;
    for (const { id, data } of selectActiveVehicles(getState())) {
      const isDefault = id === defaultId;
      if (data.isDefault !== isDefault) {
        await dispatch(saveRecord({ type: 'vehicle', id, data: { ...data, isDefault } }));
      }
    }
  };
}
