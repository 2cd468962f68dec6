import type { StringSchema } from 'yup';

import { MINUTE_MS, parseInstant } from '../dates';
import { optionalInstant } from './fieldSchemas';

// A driver may round the time up, or copy it from a watch that runs slightly fast.
const FUTURE_TOLERANCE_MS = 10 * MINUTE_MS;

/** An instant that is not in the future. For forms only: record validation never reads a clock. */
export function pastInstant(getNow: () => number): StringSchema<string | null | undefined> {
  return optionalInstant.test(
    'notFuture',
    'validation.future',
    (instant) => !instant || parseInstant(instant) <= getNow() + FUTURE_TOLERANCE_MS,
  );
}
