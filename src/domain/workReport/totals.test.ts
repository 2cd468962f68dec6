import { HOUR_MS, parseInstant } from '../dates';
import type { Segment } from '../records/recordTypes';
import { sumExpenses, sumSegmentDurations } from './totals';

const SEGMENTS: Segment[] = [
  { kind: 'drive', start: '2027-03-15T08:00:00+09:00', end: '2027-03-15T10:00:00+09:00' },
  { kind: 'rest', start: '2027-03-15T01:00:00Z', end: '2027-03-15T11:00:00+09:00' },
  { kind: 'drive', start: '2027-03-15T11:00:00+09:00', end: null },
];

describe('sumExpenses', () => {
  it('adds the amounts of all categories', () => {
    expect(
      sumExpenses([
        { category: 'fuel', amountYen: 3200 },
        { category: 'toll', amountYen: 800 },
      ]),
    ).toBe(4000);
  });
});

describe('sumSegmentDurations', () => {
  it('adds only the segments of the given kind', () => {
    expect(sumSegmentDurations(SEGMENTS, 'rest')).toBe(HOUR_MS);
  });

  it('ignores an open segment when now is omitted', () => {
    expect(sumSegmentDurations(SEGMENTS, 'drive')).toBe(2 * HOUR_MS);
  });

  it('counts an open segment until now', () => {
    const now = parseInstant('2027-03-15T12:00:00+09:00');
    expect(sumSegmentDurations(SEGMENTS, 'drive', now)).toBe(3 * HOUR_MS);
  });

  it('counts an open segment that starts after now as zero', () => {
    const now = parseInstant('2027-03-15T10:30:00+09:00');
    expect(sumSegmentDurations(SEGMENTS, 'drive', now)).toBe(2 * HOUR_MS);
  });
});
