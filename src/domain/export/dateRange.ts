import {
  addDays,
  addYears,
  getFirstDateOfMonth,
  getLastDateOfMonth,
  getMonth,
  shiftMonth,
  type IsoDate,
  type IsoMonth,
} from '../dates';

/** Both dates are included. */
export interface DateRange {
  from: IsoDate;
  to: IsoDate;
}

export const RANGE_PRESETS = ['thisMonth', 'lastMonth', 'last12Months', 'lastYear'] as const;
type RangePreset = (typeof RANGE_PRESETS)[number];

const MAX_RANGE_YEARS = 3;

export function getMonthRange(month: IsoMonth): DateRange {
  return { from: getFirstDateOfMonth(month), to: getLastDateOfMonth(month) };
}

export function getPresetRange(preset: RangePreset, today: IsoDate): DateRange {
  const oneYearAgo = addYears(today, -1);
  const lastYear = oneYearAgo.slice(0, 4);
  return {
    thisMonth: getMonthRange(getMonth(today)),
    lastMonth: getMonthRange(shiftMonth(getMonth(today), -1)),
    last12Months: { from: addDays(oneYearAgo, 1), to: today },
    lastYear: { from: `${lastYear}-01-01`, to: `${lastYear}-12-31` },
  }[preset];
}

/** 2024-04-01 to 2027-03-31 is exactly three years, and one more day is too long. */
export function isRangeTooLong({ from, to }: DateRange): boolean {
  return addYears(to, -MAX_RANGE_YEARS) >= from;
}

/** The fewest exportable ranges of whole months that cover every one of `months`, oldest first. */
export function splitIntoRanges(months: readonly IsoMonth[]): DateRange[] {
  const ranges: DateRange[] = [];
  for (const { from, to } of [...new Set(months)].sort().map(getMonthRange)) {
    const lastRange = ranges.at(-1);
    if (lastRange && !isRangeTooLong({ from: lastRange.from, to })) lastRange.to = to;
    else ranges.push({ from, to });
  }
  return ranges;
}
