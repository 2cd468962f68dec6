import type { RecordField } from '../../../i18n/recordFields/RecordField';
import type { Row } from './Sheet';

/** A row under a record that spans every column but the date. No row for an empty note. */
export function buildNoteRows<Data>(
  noteField: RecordField<Data>,
  data: Data,
  columnCount: number,
): Row[] {
  const note = noteField.formatValue(data);
  if (!note) return [];
  return [
    [
      { text: '', style: 'merged' },
      { text: `${noteField.label}: ${note}`, style: 'left', columnSpan: columnCount - 1 },
    ],
  ];
}
