import { addYears, type IsoDate } from './dates';

const RETENTION_YEARS = { roll_call: 1, work_report: 1, accident: 3 } as const;

type RetainedRecordType = keyof typeof RETENTION_YEARS;

export function getRetainUntil(type: RetainedRecordType, date: IsoDate): IsoDate {
  return addYears(date, RETENTION_YEARS[type]);
}

/** The `retainUntil` day itself is still protected. */
export function isRetained(retainUntil: IsoDate | null | undefined, today: IsoDate): boolean {
  return retainUntil != null && today <= retainUntil;
}
