const MAX_USUAL_DISTANCE_KM = 1000;

/** Null while either reading is missing or malformed, or the end is below the start. */
export function getDistance(
  startMeter: number | null | undefined,
  endMeter: number | null | undefined,
): number | null {
  return startMeter != null && endMeter != null && endMeter >= startMeter
    ? endMeter - startMeter
    : null;
}

/** A distance this long is more often a typing error than a day's driving. */
export function isUnusualDistance(distanceKm: number): boolean {
  return distanceKm > MAX_USUAL_DISTANCE_KM;
}

interface MeterMismatch {
  kind: 'gap' | 'overlap';
  distanceKm: number;
}

/** Compares one report's end meter with the start meter of the report that follows it. */
export function findMeterMismatch(
  endMeter: number | null | undefined,
  nextStartMeter: number | null | undefined,
): MeterMismatch | null {
  if (endMeter == null || nextStartMeter == null) return null;
  if (nextStartMeter > endMeter) return { kind: 'gap', distanceKm: nextStartMeter - endMeter };
  if (nextStartMeter < endMeter) return { kind: 'overlap', distanceKm: endMeter - nextStartMeter };
  return null;
}
