import type { ExportContent } from '../../../domain/export/ExportContent';
import type { DatedRecordType } from '../../../domain/records/recordTypes';
import type { ExportLocale } from '../ExportLocale';
import { getFileName } from '../getFileName';
import { buildAccidentSheets, type PhotosByUrl } from './accidentSheets';
import { buildInspectionSheets } from './inspectionSheets';
import { PAGE_WIDTH } from './pageMetrics';
import { paginateSheet } from './paginateSheet';
import { renderHtml } from './renderHtml';
import { buildRollCallSheets } from './rollCallSheets';
import type { Sheet } from './Sheet';
import { createSheetContext, type SheetContext } from './SheetContext';
import { buildSummary } from './sheetSummary';
import { buildWorkReportSheets } from './workReportSheets';

const SHEET_BUILDERS: Record<
  DatedRecordType,
  (context: SheetContext, photos: PhotosByUrl) => Sheet[]
> = {
  inspection: buildInspectionSheets,
  roll_call: buildRollCallSheets,
  work_report: buildWorkReportSheets,
  accident: buildAccidentSheets,
};

/** States that there are no records, which is itself an answer for an inspector. */
function buildEmptySheet(context: SheetContext, type: DatedRecordType): Sheet {
  const { content, text } = context;
  const plates = [...content.vehiclesById.values()].map(({ plate }) => plate);
  return {
    title: text.titles[type],
    subtitle: '',
    summary: buildSummary(context, plates.join(' / '), content.profile.displayName),
    tables: [
      {
        columnWidths: [PAGE_WIDTH],
        headerRows: [],
        rowGroups: [[[{ text: text.noRecords, minLineCount: 5 }]]],
      },
    ],
    legend: '',
  };
}

/** The document that the printing adapter turns into a PDF, with a section for each type. */
export function buildPdfHtml(
  content: ExportContent,
  photos: PhotosByUrl,
  locale: ExportLocale,
): string {
  const { t, formatter } = locale;
  const context = createSheetContext(content, locale);
  const sheets = content.types.flatMap((type) =>
    content.records[type].length > 0
      ? SHEET_BUILDERS[type](context, photos)
      : buildEmptySheet(context, type),
  );
  return renderHtml(sheets.flatMap(paginateSheet), {
    language: formatter.language,
    title: getFileName(t, content.types, content),
    colophon: t('exportRecords.pdf.exportedOn', {
      date: formatter.formatDate(content.exportedOn, 'withYear'),
    }),
  });
}
