import { zipSync } from 'fflate';
import { unparse } from 'papaparse';

import type { ExportContent } from '../../domain/export/ExportContent';
import type { DatedRecordType } from '../../domain/records/recordTypes';
import {
  createRecordFields,
  listRecordFields,
  type RecordFields,
} from '../../i18n/recordFields/createRecordFields';
import type { ExportLocale } from './ExportLocale';
import { getFileName } from './getFileName';

interface CsvFile {
  type: DatedRecordType;
  name: string;
  bytes: Uint8Array;
}

// Without it, Excel on a Japanese system reads the file as Shift_JIS.
const BYTE_ORDER_MARK = '\uFEFF';
// Papa Parse's own pattern misses text of several lines, and the full-width signs that Japanese
// spreadsheets also accept.
const FORMULA_START = /^[=+\-@\t\r\n＝＋－＠]/;

function buildCsv<Type extends DatedRecordType>(
  content: ExportContent,
  type: Type,
  fields: RecordFields,
  vehicleLabel: string,
): string {
  const columns = listRecordFields(fields, type).filter(
    ({ isMoney }) => !(isMoney && content.omitsMoney),
  );
  const header = columns.map(({ label, unit }) => (unit ? `${label} (${unit})` : label));
  const rows = content.records[type].map((data) => [
    ...columns.map((column) => column.getValue(data)),
    content.vehiclesById.get(data.vehicleId)?.name,
  ]);
  return unparse([[...header, vehicleLabel], ...rows], { escapeFormulae: FORMULA_START });
}

/** One file for each selected type. A type without records has only the header row. */
export function buildCsvFiles(content: ExportContent, { t, formatter }: ExportLocale): CsvFile[] {
  const fields = createRecordFields(t, formatter);
  return content.types.map((type) => ({
    type,
    name: `${getFileName(t, [type], content)}.csv`,
    bytes: new TextEncoder().encode(
      BYTE_ORDER_MARK + buildCsv(content, type, fields, t('common.vehicle')),
    ),
  }));
}

export function zipCsvFiles(files: readonly CsvFile[]): Uint8Array {
  // The lowest level already removes most of the size, and compression blocks the JS thread.
  return zipSync(Object.fromEntries(files.map(({ name, bytes }) => [name, bytes])), { level: 1 });
}
