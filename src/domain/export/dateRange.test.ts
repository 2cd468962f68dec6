import fc from 'fast-check';

import { shiftMonth } from '../dates';
import { getPresetRange, isRangeTooLong, splitIntoRanges } from './dateRange';

describe('getPresetRange', () => {
  it.each([
    ['thisMonth', '2028-02-10', '2028-02-01', '2028-02-29'],
    ['lastMonth', '2027-01-31', '2026-12-01', '2026-12-31'],
    ['last12Months', '2027-03-15', '2026-03-16', '2027-03-15'],
    ['lastYear', '2027-03-15', '2026-01-01', '2026-12-31'],
  ])('gives %s on %s as %s to %s', (preset, today, from, to) => {
    expect(getPresetRange(preset, today)).toEqual({ from, to });
  });
});

describe('isRangeTooLong', () => {
  it.each([
    ['2024-04-01', '2027-03-31', false],
    ['2024-04-01', '2027-04-01', true],
    ['2024-02-29', '2027-02-28', false],
    ['2024-02-29', '2027-03-01', true],
    ['2025-03-01', '2028-02-29', false],
  ])('for %s to %s is %s', (from, to, expected) => {
    expect(isRangeTooLong({ from, to })).toBe(expected);
  });
});

describe('splitIntoRanges', () => {
  const months = fc.array(fc.nat(200).map((offset) => shiftMonth('2020-01', offset)));
  const options = { seed: 1, numRuns: 50 };

  it('starts a new range at the 37th month', () => {
    expect(splitIntoRanges(['2027-04', '2024-04', '2027-03'])).toEqual([
      { from: '2024-04-01', to: '2027-03-31' },
      { from: '2027-04-01', to: '2027-04-30' },
    ]);
  });

  it('covers each month exactly once', () => {
    fc.assert(
      fc.property(months, (list) => {
        const ranges = splitIntoRanges(list);
        return list.every(
          (month) =>
            ranges.filter(({ from, to }) => from <= `${month}-01` && `${month}-28` <= to).length ===
            1,
        );
      }),
      options,
    );
  });

  it('returns no range that is too long', () => {
    fc.assert(
      fc.property(months, (list) => !splitIntoRanges(list).some(isRangeTooLong)),
      options,
    );
  });
});
