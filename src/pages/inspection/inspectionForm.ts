import { array, object, string, type InferType } from 'yup';

import { CHECKLIST } from '../../domain/inspection/checklist';
import type { InspectionItem } from '../../domain/records/recordTypes';
import {
  inspectionItemSchema,
  inspectionSchema,
} from '../../domain/records/schemas/inspectionSchema';

export interface Answer {
  code: string;
  result: InspectionItem['result'] | null;
  note: string;
}

export interface InspectionFormValues {
  vehicleId: string;
  date: string;
  /** One per checklist item, in the checklist's order. */
  answers: Answer[];
}

const LEGAL_CODES = CHECKLIST.filter(({ group }) => group === 'legal').map(({ code }) => code);

const answerSchema = inspectionItemSchema.pick(['code', 'note']).shape({
  result: string<InspectionItem['result']>()
    .nullable()
    .when('code', ([code], schema) =>
      LEGAL_CODES.includes(code) ? schema.required('inspection.unanswered') : schema,
    )
    // A note is stored on an answered item only, so it would be lost without a result.
    .when('note', ([note], schema) => (note ? schema.required('validation.choose') : schema)),
});

export const inspectionFormSchema = inspectionSchema
  .pick(['vehicleId', 'date'])
  .concat(object({ answers: array(answerSchema).defined() }));

export function toAnswers(items: readonly InspectionItem[]): Answer[] {
  return CHECKLIST.map(({ code }) => {
    const item = items.find((candidate) => candidate.code === code);
    return { code, result: item?.result ?? null, note: item?.note ?? '' };
  });
}

/** Leaves out the unanswered items. */
export function toItems(answers: readonly InferType<typeof answerSchema>[]): InspectionItem[] {
  return answers.flatMap(({ code, result, note }) => (result ? [{ code, result, note }] : []));
}
