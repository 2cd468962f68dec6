import type { Expense, WorkReport } from '../records/recordTypes';
import { sumExpenses } from '../workReport/totals';

export interface Totals {
  salesYen: number;
  expensesYen: number;
  expensesByCategory: Record<Expense['category'], number>;
  netIncomeYen: number;
  distanceKm: number;
  deliveries: number;
  workingDayCount: number;
}

export function getNetIncome(report: WorkReport): number {
  return report.salesYen - sumExpenses(report.expenses);
}

function sumBy(reports: readonly WorkReport[], getValue: (report: WorkReport) => number): number {
  return reports.reduce((sum, report) => sum + getValue(report), 0);
}

export function sumReports(reports: readonly WorkReport[]): Totals {
  const expenses = reports.flatMap((report) => report.expenses);
  const expensesByCategory = { fuel: 0, toll: 0, parking: 0, other: 0 };
  for (const { category, amountYen } of expenses) expensesByCategory[category] += amountYen;

  return {
    salesYen: sumBy(reports, (report) => report.salesYen),
    expensesYen: sumExpenses(expenses),
    expensesByCategory,
    netIncomeYen: sumBy(reports, getNetIncome),
    distanceKm: sumBy(reports, (report) => report.distanceKm ?? 0),
    deliveries: sumBy(reports, (report) => report.deliveries),
    workingDayCount: new Set(reports.map((report) => report.date)).size,
  };
}
