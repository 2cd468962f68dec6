import type { InspectionItem, Verdict } from '../records/recordTypes';
import { CHECKLIST, type ChecklistItem } from './checklist';

/** A form's item has no result until the driver answers it. */
type Answer = { code: string; result?: InspectionItem['result'] | null };

const LEGAL_ITEMS = CHECKLIST.filter(({ group }) => group === 'legal');
const LEGAL_CODES = new Set(LEGAL_ITEMS.map(({ code }) => code));

export function getVerdict(items: readonly Answer[]): Verdict {
  const defects = items.filter(({ result }) => result === 'ng');
  if (defects.some(({ code }) => LEGAL_CODES.has(code))) return 'not_permitted';
  return defects.length > 0 ? 'caution' : 'permitted';
}

export function listUnansweredLegalItems(items: readonly Answer[]): ChecklistItem[] {
  const answeredCodes = new Set(items.filter(({ result }) => result).map(({ code }) => code));
  return LEGAL_ITEMS.filter(({ code }) => !answeredCodes.has(code));
}
