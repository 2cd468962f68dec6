import { buildWorkReport } from '../../../dev/sampleData/recordBuilders';
import { summarizeMonth, summarizeYear } from './periodSummary';

function buildReport(date, salesYen, overrides) {
  return buildWorkReport({ date, salesYen, ...overrides }).data;
}

function summarizeMarch(reports, previousReports = [], today = '2027-04-10') {
  return summarizeMonth('2027-03', { reports, previousReports, today });
}

describe('summarizeMonth', () => {
  const reports = [
    buildReport('2027-03-01', 30_000, { expenses: [{ category: 'fuel', amountYen: 4000 }] }),
    buildReport('2027-03-02', 25_000, {
      expenses: [
        { category: 'fuel', amountYen: 1000 },
        { category: 'toll', amountYen: 5000 },
      ],
    }),
  ];

  it('subtracts expenses from sales', () => {
    expect(summarizeMarch(reports).totals.netIncomeYen).toBe(45_000);
  });

  it('adds expenses by category', () => {
    expect(summarizeMarch(reports).totals.expensesByCategory).toEqual({
      fuel: 5000,
      toll: 5000,
      parking: 0,
      other: 0,
    });
  });

  it('counts two reports of one date as one working day', () => {
    const sameDay = [buildReport('2027-03-01', 1), buildReport('2027-03-01', 2)];
    expect(summarizeMarch(sameDay).totals.workingDayCount).toBe(1);
  });

  it('gives zeros for a month without reports', () => {
    expect(summarizeMarch([]).totals).toMatchObject({
      salesYen: 0,
      expensesYen: 0,
      netIncomeYen: 0,
      distanceKm: 0,
      deliveries: 0,
    });
  });

  it('has one part per date', () => {
    const netIncomes = summarizeMarch(reports).parts.map(({ totals }) => totals.netIncomeYen);
    expect(netIncomes).toEqual([26_000, 19_000, ...Array(29).fill(0)]);
  });

  it('compares a finished month with the whole previous month', () => {
    const february = [buildReport('2027-02-01', 30_000), buildReport('2027-02-27', 30_000)];
    expect(summarizeMarch(reports, february).change).toEqual({ percent: -25, isPartial: false });
  });

  it('compares the running month with the same days of the previous month', () => {
    const february = [buildReport('2027-02-01', 30_000), buildReport('2027-02-27', 30_000)];
    expect(summarizeMarch(reports, february, '2027-03-03').change).toEqual({
      percent: 50,
      isPartial: true,
    });
  });

  it('gives no change when the previous month earned nothing', () => {
    expect(summarizeMarch(reports).change).toBeNull();
  });
});

describe('summarizeYear', () => {
  it('has one part per month', () => {
    const reports = [buildReport('2026-01-31', 100), buildReport('2026-12-01', 200)];
    const { parts } = summarizeYear(2026, { reports, previousReports: [], today: '2027-02-16' });
    expect(parts.map(({ totals }) => totals.salesYen)).toEqual([100, ...Array(10).fill(0), 200]);
  });
});
