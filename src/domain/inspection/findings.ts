import type { InspectionItem } from '../records/recordTypes';
import { CHECKLIST, type ChecklistItem } from './checklist';

/** A checklist item with the note that the driver gave it. */
type Finding = ChecklistItem & Pick<InspectionItem, 'note'>;

// An electric van has no coolant or engine oil, and a sealed battery has no fluid to check.
const OFTEN_ABSENT_CODES = ['coolant_level', 'engine_oil_level', 'battery_fluid_level'];

function listFindings(
  items: readonly InspectionItem[],
  result: InspectionItem['result'],
): Finding[] {
  return CHECKLIST.flatMap((checklistItem) => {
    const item = items.find(({ code }) => code === checklistItem.code);
    return item?.result === result ? [{ ...checklistItem, note: item.note }] : [];
  });
}

/** The NG items, in checklist order. */
export function listDefects(items: readonly InspectionItem[]): Finding[] {
  return listFindings(items, 'ng');
}

/** The legal items marked N/A although every vehicle has them. */
export function listUnexpectedNotApplicable(items: readonly InspectionItem[]): Finding[] {
  return listFindings(items, 'na').filter(
    ({ code, group }) => group === 'legal' && !OFTEN_ABSENT_CODES.includes(code),
  );
}
