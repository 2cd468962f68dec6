import { useState } from 'react';

import { getJapanDate, toInstant } from '../../domain/dates';
import { getInspectionId } from '../../domain/records/recordIds';
import type { RollCall } from '../../domain/records/recordTypes';
import { useServices } from '../../hooks/useServices';
import { useAppStore } from '../../redux/hooks';
import { findLatestRecord, selectRecord } from '../../redux/selectors/records';
import { selectUser } from '../../redux/selectors/session';
import { selectOpenShiftDate } from '../../redux/selectors/workDay';
import type { RootState } from '../../redux/store';
import { toFormValues, type RollCallFormValues, type RollCallTarget } from './rollCallForm';

/** What is known before the driver answers. It never includes health answers or a reading. */
function selectPrefilledFields(
  state: RootState,
  { vehicleId, date, phase }: RollCallTarget,
  now: number,
): Partial<RollCall> {
  const previous = findLatestRecord(
    state,
    'roll_call',
    date,
    ({ data }) => data.phase === phase,
  )?.data;
  const method = previous?.method ?? 'self';
  const isCurrent =
    date === getJapanDate(now) ||
    (phase === 'post' && date === selectOpenShiftDate(state, vehicleId, now));
  const hasInspection =
    selectRecord(state, 'inspection', getInspectionId(vehicleId, date)) !== undefined;
  return {
    at: isCurrent ? toInstant(now) : undefined,
    method,
    conductorName: method === 'self' ? selectUser(state)?.displayName : previous?.conductorName,
    inspectionConfirmed: phase === 'pre' ? hasInspection : null,
  };
}

export function useInitialValues(
  target: RollCallTarget,
  saved: RollCall | undefined,
): RollCallFormValues {
  const { clock } = useServices();
  const store = useAppStore();
  const [values] = useState(() =>
    toFormValues(
      saved ?? { ...selectPrefilledFields(store.getState(), target, clock.now()), ...target },
    ),
  );
  return values;
}
