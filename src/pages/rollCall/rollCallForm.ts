import type { Schema } from 'yup';

import { MINUTE_MS, parseInstant, type Instant, type IsoDate } from '../../domain/dates';
import { formatDecimal } from '../../domain/numberInput';
import { getRollCallId } from '../../domain/records/recordIds';
import type { RollCall } from '../../domain/records/recordTypes';
import { rollCallSchema } from '../../domain/records/schemas/rollCallSchema';
import { pastInstant } from '../../domain/validation/pastInstant';
import { isWithinWorkDate } from '../../domain/workReport/workDate';
import { selectRecord } from '../../redux/selectors/records';
import type { RootState } from '../../redux/store';
import type { Clock } from '../../services/device/core';

export interface RollCallFormValues {
  vehicleId: string;
  date: IsoDate;
  phase: RollCall['phase'];
  at: Instant | null;
  method: RollCall['method'];
  conductorName: string;
  detectorUsed: boolean;
  alcoholMgL: string;
  health: RollCall['health'] | null;
  fatigue: number | null;
  sleepHours: number | null;
  inspectionConfirmed: boolean | null;
  instructions: string;
  operationReport: string;
  note: string;
}

export type RollCallTarget = Pick<RollCall, 'vehicleId' | 'date' | 'phase'>;

export function toFormValues(rollCall: RollCallTarget & Partial<RollCall>): RollCallFormValues {
  return {
    vehicleId: rollCall.vehicleId,
    date: rollCall.date,
    phase: rollCall.phase,
    at: rollCall.at ?? null,
    method: rollCall.method ?? 'self',
    conductorName: rollCall.conductorName ?? '',
    detectorUsed: rollCall.detectorUsed ?? true,
    alcoholMgL: formatDecimal(rollCall.alcoholMgL),
    health: rollCall.health ?? null,
    fatigue: rollCall.fatigue ?? null,
    sleepHours: rollCall.sleepHours ?? null,
    inspectionConfirmed: rollCall.inspectionConfirmed ?? null,
    instructions: rollCall.instructions ?? '',
    operationReport: rollCall.operationReport ?? '',
    note: rollCall.note ?? '',
  };
}

export function isBeforePreRollCall(
  state: RootState,
  { vehicleId, date, phase }: RollCallTarget,
  at: Instant,
): boolean {
  const preRollCall = selectRecord(state, 'roll_call', getRollCallId(vehicleId, date, 'pre'));
  if (phase === 'pre' || !preRollCall) return false;
  // The picker has no seconds, so the same minute counts as not before.
  return parseInstant(at) + MINUTE_MS <= parseInstant(preRollCall.data.at);
}

/** The record's rules, plus the checks of `at` that need the clock or another record. */
export function createRollCallFormSchema(
  clock: Clock,
  getState: () => RootState,
): Schema<RollCall> {
  return rollCallSchema.shape({
    at: pastInstant(clock.now)
      .required()
      .test(
        'onWorkDate',
        'rollCall.atOutOfRange',
        (at, { parent }) => !at || isWithinWorkDate(at, parent.date),
      )
      .test(
        'afterPreRollCall',
        'rollCall.beforePreRollCall',
        (at, { parent }) => !at || !isBeforePreRollCall(getState(), parent, at),
      ),
  });
}
