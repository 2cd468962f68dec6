import { getInstantDate } from '../../../domain/dates';
import type { Accident } from '../../../domain/records/recordTypes';
import type { RecordField } from '../../../i18n/recordFields/RecordField';
import { PAGE_WIDTH, PHOTO_LINE_COUNT } from './pageMetrics';
import type { Cell, Row, Sheet, Table } from './Sheet';
import type { SheetContext } from './SheetContext';
import { buildRecordSummary } from './sheetSummary';

/** The base64 content of each photo, by URL. A photo that could not be loaded has no entry. */
export type PhotosByUrl = ReadonlyMap<string, string>;

const LABEL_WIDTH = 110;
const VALUE_WIDTH = PAGE_WIDTH / 2 - LABEL_WIDTH;
const PHOTOS_PER_ROW = 3;

function buildDetails({ fields: { accident: fields } }: SheetContext, accident: Accident): Table {
  function buildCells(field: RecordField<Accident>, minLineCount = 2, columnSpan?: number): Row {
    return [
      { text: field.label, style: 'label' },
      { text: field.formatValue(accident), style: 'left', minLineCount, columnSpan },
    ];
  }

  const rows = [
    [...buildCells(fields.occurredAt), ...buildCells(fields.severity)],
    buildCells(fields.location, 2, 3),
    [...buildCells(fields.otherPartyNames), ...buildCells(fields.injuredCount)],
    buildCells(fields.description, 7, 3),
    buildCells(fields.damage, 4, 3),
    buildCells(fields.cause, 4, 3),
    buildCells(fields.preventionMeasures, 4, 3),
    [...buildCells(fields.reportedOn), ...buildCells(fields.retainUntil)],
  ];
  return {
    columnWidths: [LABEL_WIDTH, VALUE_WIDTH, LABEL_WIDTH, VALUE_WIDTH],
    headerRows: [],
    rowGroups: rows.map((row) => [row]),
  };
}

function buildPhotos({ text }: SheetContext, { photoUrls }: Accident, photos: PhotosByUrl): Table {
  function buildPhotoCell(url: string | undefined): Cell {
    if (!url) return { text: '' };
    return {
      text: text.missingPhoto,
      imageBase64: photos.get(url),
      minLineCount: PHOTO_LINE_COUNT,
    };
  }

  const rows = Array.from({ length: Math.ceil(photoUrls.length / PHOTOS_PER_ROW) }, (_, rowIndex) =>
    Array.from({ length: PHOTOS_PER_ROW }, (_, columnIndex) =>
      buildPhotoCell(photoUrls[rowIndex * PHOTOS_PER_ROW + columnIndex]),
    ),
  );
  return {
    columnWidths: Array<number>(PHOTOS_PER_ROW).fill(PAGE_WIDTH / PHOTOS_PER_ROW),
    headerRows: [[{ text: text.photos, columnSpan: PHOTOS_PER_ROW }]],
    rowGroups: rows.map((row) => [row]),
  };
}

/** One sheet for each accident. */
export function buildAccidentSheets(context: SheetContext, photos: PhotosByUrl): Sheet[] {
  return context.content.records.accident.map((accident) => ({
    title: context.text.titles.accident,
    subtitle: context.formatter.formatDate(getInstantDate(accident.occurredAt), 'withYear'),
    summary: buildRecordSummary(context, accident),
    tables: [buildDetails(context, accident), buildPhotos(context, accident, photos)],
    legend: context.text.accidentLegend,
  }));
}
