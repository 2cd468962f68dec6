import inspectionItems from '../../../server/rules/inspection-items.json';

export interface ChecklistItem {
  code: string;
  label: { ja: string; en: string };
  location: 'engine_bay' | 'exterior' | 'driver_seat';
  group: 'legal' | 'recommended';
}

/** In display order. The server validates against the same file. */
export const CHECKLIST = inspectionItems as readonly ChecklistItem[];
