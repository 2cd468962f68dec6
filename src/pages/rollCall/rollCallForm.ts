import type { Schema } from 'yup';

import type { Instant, IsoDate } from '../../domain/dates';
import { formatDecimal } from '../../domain/numberInput';
import type { RollCall } from '../../domain/records/recordTypes';
import { rollCallSchema } from '../../domain/records/schemas/rollCallSchema';
import { pastInstant } from '../../domain/validation/pastInstant';
import { isWithinWorkDate } from '../../domain/workReport/workDate';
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

/** The record's rules, plus the checks of `at` that need a clock and so cannot run on the server. */
export function createRollCallFormSchema(clock: Clock): Schema<RollCall> {
  return rollCallSchema.shape({
    at: pastInstant(clock.now)
      .required()
      .test(
        'onWorkDate',
        'rollCall.atOutOfRange',
        (at, { parent }) => !at || isWithinWorkDate(at, parent.date),
      ),
  });
}
