import type { Schema } from 'yup';

import { getInstantDate, type Instant, type IsoDate } from '../dates';
import { formatInteger } from '../numberInput';
import type { Accident } from '../records/recordTypes';
import { accidentSchema } from '../records/schemas/accidentSchema';
import { optionalDate } from '../validation/fieldSchemas';
import { pastInstant } from '../validation/pastInstant';

export interface AccidentFormValues {
  vehicleId: string | null;
  occurredAt: Instant | null;
  location: string;
  description: string;
  severity: Accident['severity'] | null;
  injuredCount: string;
  damage: string;
  photoUrls: string[];
  otherPartyNames: string;
  cause: string;
  preventionMeasures: string;
  reportedOn: IsoDate | null;
}

/** The severity has no default, because a default of minor would hide the reporting duty. */
export function toFormValues(accident: Partial<Accident>): AccidentFormValues {
  return {
    vehicleId: accident.vehicleId ?? null,
    occurredAt: accident.occurredAt ?? null,
    location: accident.location ?? '',
    description: accident.description ?? '',
    severity: accident.severity ?? null,
    injuredCount: formatInteger(accident.injuredCount),
    damage: accident.damage ?? '',
    photoUrls: accident.photoUrls ?? [],
    otherPartyNames: accident.otherPartyNames ?? '',
    cause: accident.cause ?? '',
    preventionMeasures: accident.preventionMeasures ?? '',
    reportedOn: accident.reportedOn ?? null,
  };
}

/** The record's rules, plus checks against slips of the date picker. */
export function createAccidentFormSchema(getNow: () => number): Schema<Accident> {
  return accidentSchema.shape({
    occurredAt: pastInstant(getNow).required(),
    reportedOn: optionalDate.test(
      'notBeforeAccident',
      'accident.report.beforeAccident',
      (reportedOn, { parent: { occurredAt } }) =>
        !reportedOn || !occurredAt || reportedOn >= getInstantDate(occurredAt),
    ),
  });
}
