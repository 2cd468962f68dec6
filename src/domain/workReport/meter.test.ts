import { findMeterMismatch, getDistance, isUnusualDistance } from './meter';

describe('getDistance', () => {
  it.each([
    [52_340, 52_468, 128],
    [52_340, 52_340, 0],
    [52_340, 52_339, null],
    [52_340, NaN, null],
    [null, 52_468, null],
  ])('from %s to %s is %s', (startMeter, endMeter, expected) => {
    expect(getDistance(startMeter, endMeter)).toBe(expected);
  });
});

describe('isUnusualDistance', () => {
  it('starts at 1,001 km', () => {
    expect([1000, 1001].map(isUnusualDistance)).toEqual([false, true]);
  });
});

describe('findMeterMismatch', () => {
  it.each([
    [52_340, 52_340, null],
    [52_340, 52_400, { kind: 'gap', distanceKm: 60 }],
    [52_340, 52_300, { kind: 'overlap', distanceKm: 40 }],
    [52_340, NaN, null],
    [undefined, 52_300, null],
  ])('between %s and %s', (endMeter, nextStartMeter, expected) => {
    expect(findMeterMismatch(endMeter, nextStartMeter)).toEqual(expected);
  });
});
