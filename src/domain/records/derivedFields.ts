import { getInstantDate } from '../dates';
import { getVerdict } from '../inspection/verdict';
import { getRetainUntil } from '../retention';
import { listFlagReasons } from '../rollCall/flags';
import type { RecordDataMap, RecordType } from './recordTypes';

const DERIVERS: { [T in RecordType]?: (data: RecordDataMap[T]) => Partial<RecordDataMap[T]> } = {
  inspection: ({ items }) => ({ verdict: getVerdict(items) }),
  roll_call: (rollCall) => ({
    flagged: listFlagReasons(rollCall).length > 0,
    retainUntil: getRetainUntil('roll_call', rollCall.date),
  }),
  work_report: ({ date, startMeter, endMeter }) => ({
    distanceKm: startMeter == null || endMeter == null ? null : endMeter - startMeter,
    retainUntil: getRetainUntil('work_report', date),
  }),
  accident: ({ occurredAt }) => ({
    retainUntil: getRetainUntil('accident', getInstantDate(occurredAt)),
  }),
};

/** Returns valid `data` with the values that the server derives from it. */
export function fillDerivedFields<T extends RecordType>(
  type: T,
  data: RecordDataMap[T],
): RecordDataMap[T] {
  return { ...data, ...DERIVERS[type]?.(data) };
}
