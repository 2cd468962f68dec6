import type { Clock } from '../../src/services/device/core';

/** Follows `Date.now()`, and so fake timers, until `setNow` or `advance` freezes it. */
export interface MemoryClock extends Clock {
  setNow: (epochMs: number) => void;
  advance: (durationMs: number) => void;
}

export function createMemoryClock(initialEpochMs?: number): MemoryClock {
  let frozenEpochMs = initialEpochMs;
  const now = (): number => frozenEpochMs ?? Date.now();
  return {
    now,
    setNow(epochMs) {
      frozenEpochMs = epochMs;
    },
    advance(durationMs) {
      frozenEpochMs = now() + durationMs;
    },
  };
}
