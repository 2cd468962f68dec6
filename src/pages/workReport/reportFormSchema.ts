import type { Schema } from 'yup';

import type { Segment, WorkReport } from '../../domain/records/recordTypes';
import { workReportSchema } from '../../domain/records/schemas/workReportSchema';
import { pastInstant } from '../../domain/validation/pastInstant';
import { isWithinWorkDate } from '../../domain/workReport/workDate';
import type { Clock } from '../../services/device/core';
import type { ReportFormValues } from './reportForm';

export type ReportInput = Omit<WorkReport, 'segments'>;

function replaceBlankWithZero(text: string): string {
  return text.trim() || '0';
}

function fillBlankAmounts(values: ReportFormValues): ReportFormValues {
  return {
    ...values,
    deliveries: replaceBlankWithZero(values.deliveries),
    salesYen: replaceBlankWithZero(values.salesYen),
    expenses: values.expenses.map((expense) => ({
      ...expense,
      amountYen: replaceBlankWithZero(expense.amountYen),
    })),
  };
}

/** The record's rules, plus the checks that need a clock or the stored `segments`. */
export function createReportFormSchema(
  segments: readonly Segment[],
  clock: Clock,
): Schema<ReportInput> {
  return workReportSchema
    .omit(['segments'])
    .transform(fillBlankAmounts)
    .test('timesFitWorkDate', ({ date, startedAt, endedAt }, { createError }) => {
      if (segments.some(({ start }) => !isWithinWorkDate(start, date))) {
        return createError({ path: 'date', message: 'workReport.errors.segmentsOutsideWorkDate' });
      }
      if (startedAt && !isWithinWorkDate(startedAt, date)) {
        return createError({ path: 'startedAt', message: 'workReport.errors.outsideWorkDate' });
      }
      const futureField = Object.entries({ startedAt, endedAt }).find(
        ([, instant]) => !pastInstant(clock.now).isValidSync(instant),
      );
      return !futureField || createError({ path: futureField[0], message: 'validation.future' });
    });
}
