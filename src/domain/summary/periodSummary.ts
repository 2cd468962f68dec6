import {
  addMonths,
  getMonth,
  getYear,
  listDatesOfMonth,
  shiftMonth,
  type IsoDate,
  type IsoMonth,
} from '../dates';
import type { WorkReport } from '../records/recordTypes';
import { sumReports, type Totals } from './totals';

export interface NetIncomeChange {
  percent: number;
  /** True when a running period is compared with the same part of the previous period. */
  isPartial: boolean;
}

export interface PeriodSummary {
  totals: Totals;
  /** Null when either period has nothing to compare. */
  change: NetIncomeChange | null;
  /** One entry per date of a month, or per month of a year. */
  parts: { key: IsoDate | IsoMonth; totals: Totals }[];
}

interface PeriodReports {
  reports: readonly WorkReport[];
  previousReports: readonly WorkReport[];
  today: IsoDate;
}

/** A running period against a whole one would always show a fall, so the previous one is cut. */
function compareNetIncome(
  { reports, previousReports }: PeriodReports,
  monthCount: number,
  isRunning: boolean,
): NetIncomeChange | null {
  const lastDate = reports
    .map(({ date }) => date)
    .sort()
    .at(-1);
  if (!lastDate) return null;
  const cutoffDate = addMonths(lastDate, -monthCount);
  const comparedReports = previousReports.filter(({ date }) => !isRunning || date <= cutoffDate);
  const previousYen = sumReports(comparedReports).netIncomeYen;
  if (previousYen <= 0) return null;
  const percent = Math.round(
    ((sumReports(reports).netIncomeYen - previousYen) / previousYen) * 100,
  );
  return { percent, isPartial: isRunning };
}

function sumParts(reports: readonly WorkReport[], keys: string[]): PeriodSummary['parts'] {
  return keys.map((key) => ({
    key,
    totals: sumReports(reports.filter(({ date }) => date.startsWith(key))),
  }));
}

export function summarizeMonth(month: IsoMonth, period: PeriodReports): PeriodSummary {
  return {
    totals: sumReports(period.reports),
    change: compareNetIncome(period, 1, month === getMonth(period.today)),
    parts: sumParts(period.reports, listDatesOfMonth(month)),
  };
}

export function summarizeYear(year: number, period: PeriodReports): PeriodSummary {
  const months = Array.from({ length: 12 }, (_, index) => shiftMonth(`${year}-01`, index));
  return {
    totals: sumReports(period.reports),
    change: compareNetIncome(period, 12, year === getYear(period.today)),
    parts: sumParts(period.reports, months),
  };
}
