import type { TFunction } from 'i18next';

import { CHECKLIST } from '../../domain/inspection/checklist';
import type { Inspection } from '../../domain/records/recordTypes';
import type { Formatter } from '../createFormatter';
import { FieldFactory } from './FieldFactory';
import type { RecordField } from './RecordField';

/** The named fields, and one field for each checklist item under its code. */
export type InspectionFields = Record<
  'date' | 'plate' | 'driverName' | 'verdict' | 'itemNotes',
  RecordField<Inspection>
>;

export function createInspectionFields(t: TFunction, formatter: Formatter): InspectionFields {
  const factory = new FieldFactory<Inspection>(t, formatter);
  const verdictLabels = t('inspection.verdicts', { returnObjects: true });
  const resultLabels = t('inspection.results', { returnObjects: true });
  const itemLabels = new Map(CHECKLIST.map(({ code, label }) => [code, label[formatter.language]]));

  function createItemField(code: string, label: string): RecordField<Inspection> {
    function getValue({ items }: Inspection): string | null {
      const item = items.find((candidate) => candidate.code === code);
      return item ? resultLabels[item.result] : null;
    }
    return { label, getValue, formatValue: (data) => getValue(data) ?? '' };
  }

  function joinItemNotes({ items }: Inspection): string | null {
    const lines = items
      .filter(({ note }) => note)
      .map(({ code, note }) => `${itemLabels.get(code) ?? code}: ${note}`);
    return lines.join('\n') || null;
  }

  return {
    date: factory.createDate('date', (data) => data.date),
    plate: factory.createText('plate', (data) => data.plate),
    driverName: factory.createText('driverName', (data) => data.driverName),
    verdict: factory.createChoice('verdict', (data) => data.verdict, verdictLabels),
    ...Object.fromEntries(
      [...itemLabels].map(([code, label]) => [code, createItemField(code, label)]),
    ),
    itemNotes: factory.createText('itemNotes', joinItemNotes),
  };
}
