import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { getJapanDate, MINUTE_MS, type IsoDate } from '../domain/dates';
import { useServices } from './useServices';

/**
 * Reads the clock every `intervalMs` and on each return to the foreground, because timers stop in
 * the background. The component re-renders only when the result of `project` changes.
 */
function useClockValue<Value>(project: (now: number) => Value, intervalMs: number): Value {
  const { clock } = useServices();
  const [value, setValue] = useState(() => project(clock.now()));

  useEffect(() => {
    const refresh = (): void => setValue(project(clock.now()));
    const timer = setInterval(refresh, intervalMs);
    const subscription = AppState.addEventListener('change', refresh);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [clock, intervalMs, project]);

  return value;
}

/** The current epoch milliseconds, at most `intervalMs` old. */
export function useNow(intervalMs: number = MINUTE_MS): number {
  return useClockValue(Number, intervalMs);
}

/** Today's date in Japan. */
export function useToday(): IsoDate {
  return useClockValue(getJapanDate, 10_000);
}
