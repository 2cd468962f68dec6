import { shallowEqual } from 'react-redux';

import type { WorkDay } from '../../domain/workDay/workDay';
import { useAppSelector } from '../../redux/hooks';
import { selectCurrentVehicle } from '../../redux/selectors/vehicles';
import { selectWorkDate, selectWorkDay } from '../../redux/selectors/workDay';

/** The records of the current vehicle and work date. Undefined while there is no vehicle. */
export function useCurrentWorkDay(now: number): WorkDay | undefined {
  return useAppSelector((state) => {
    const vehicleId = selectCurrentVehicle(state)?.id;
    return vehicleId
      ? selectWorkDay(state, vehicleId, selectWorkDate(state, vehicleId, now))
      : undefined;
  }, shallowEqual);
}
