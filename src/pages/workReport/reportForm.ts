import type { Instant } from '../../domain/dates';
import { formatInteger } from '../../domain/numberInput';
import type { Expense, WorkReport } from '../../domain/records/recordTypes';
import { mergeNote } from '../../domain/workReport/note';
import type { ReportTarget } from '../../domain/workReport/prefillReport';

/** Numbers are the typed text. Segments are not here: they are written to the record at once. */
export interface ReportFormValues extends ReportTarget {
  startMeter: string;
  endMeter: string;
  deliveries: string;
  salesYen: string;
  expenses: { category: Expense['category']; amountYen: string }[];
  routeText: string;
  templateId: string | null;
  startedAt: Instant | null;
  endedAt: Instant | null;
  startLocation: string;
  endLocation: string;
  note: string;
}

export function toFormValues(report: WorkReport): ReportFormValues {
  return {
    vehicleId: report.vehicleId,
    date: report.date,
    startMeter: formatInteger(report.startMeter),
    endMeter: formatInteger(report.endMeter),
    // A zero is shown as the placeholder, so that the driver has nothing to delete before typing.
    deliveries: formatInteger(report.deliveries || null),
    salesYen: formatInteger(report.salesYen || null),
    expenses: report.expenses.map((expense) => ({
      ...expense,
      amountYen: formatInteger(expense.amountYen),
    })),
    routeText: report.routeText ?? '',
    templateId: report.templateId ?? null,
    startedAt: report.startedAt ?? null,
    endedAt: report.endedAt ?? null,
    startLocation: report.startLocation ?? '',
    endLocation: report.endLocation ?? '',
    note: report.note ?? '',
  };
}

export function isDeepEqual(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/**
 * Applies a change of the baseline (the values that an untouched form shows) to `values`. A field
 * that the driver edited keeps the edit, and an edited note also gets the lines appended to it.
 */
export function rebaseValues(
  values: ReportFormValues,
  before: ReportFormValues,
  after: ReportFormValues,
): ReportFormValues {
  const editedEntries = Object.entries(values).filter(
    ([name, value]) => !isDeepEqual(value, before[name as keyof ReportFormValues]),
  );
  const note =
    values.note === before.note ? after.note : mergeNote(values.note, before.note, after.note);
  return { ...after, ...Object.fromEntries(editedEntries), note };
}
