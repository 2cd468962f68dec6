import { MINUTE_MS, type Instant, type IsoDate } from '../../../domain/dates';
import { formatInteger } from '../../../domain/numberInput';
import type { WorkReport } from '../../../domain/records/recordTypes';
import type { RecordField } from '../../../i18n/recordFields/RecordField';
import { formatWorkTime } from '../../../i18n/recordFields/workTimes';
import { buildMonthlySheets } from './monthlySheets';
import { buildNoteRows } from './noteRows';
import { PAGE_WIDTH } from './pageMetrics';
import type { Cell, Row, Sheet, Table } from './Sheet';
import { formatDay, type SheetContext } from './SheetContext';

/** A column of numbers with a monthly total. */
interface TotalColumn {
  field: RecordField<WorkReport>;
  width: number;
  format: (value: number) => string;
}

const DATE_WIDTH = 50;
const PLACE_WIDTH = 143;
const METER_WIDTH = 54;
/** The figures fill this width with or without the money columns. */
const FIGURES_WIDTH = PAGE_WIDTH - DATE_WIDTH - 2 * PLACE_WIDTH;
const MERGED_CELL: Cell = { text: '', style: 'merged' };

function listTotalColumns({
  content,
  formatter,
  fields: { work_report: fields },
}: SheetContext): TotalColumn[] {
  const formatMinutes = (minutes: number): string => formatter.formatDuration(minutes * MINUTE_MS);
  return [
    { field: fields.distanceKm, width: 47, format: formatInteger },
    { field: fields.driveMinutes, width: 46, format: formatMinutes },
    { field: fields.deliveries, width: 53, format: formatInteger },
    { field: fields.salesYen, width: 58, format: formatter.formatYen },
    { field: fields.expenses, width: 54, format: formatter.formatYen },
  ].filter(({ field }) => !(field.isMoney && content.omitsMoney));
}

function scaleWidths(widths: number[], totalWidth: number): number[] {
  const sum = widths.reduce((first, second) => first + second);
  return widths.map((width) => Math.floor((width * totalWidth) / sum));
}

function formatTimeAndPlace(
  { formatter }: SheetContext,
  workDate: IsoDate,
  instant?: Instant | null,
  location?: string | null,
): string {
  return [instant && formatWorkTime(formatter, instant, workDate), location]
    .filter(Boolean)
    .join(' ');
}

/** A report takes two rows: its start, end and figures, then its route and rests. */
function buildTable(context: SheetContext, reports: WorkReport[]): Table {
  const {
    text,
    fields: { work_report: fields },
  } = context;
  const totalColumns = listTotalColumns(context);
  const figureWidths = scaleWidths(
    [METER_WIDTH, METER_WIDTH, ...totalColumns.map(({ width }) => width)],
    FIGURES_WIDTH,
  );
  const columnWidths = [DATE_WIDTH, PLACE_WIDTH, PLACE_WIDTH, ...figureWidths];
  const valuesByReport = reports.map((report) =>
    totalColumns.map(({ field }) => field.getValue(report)),
  );

  function buildSecondRow(route: string, rests: string, style?: Cell['style']): Row {
    return [
      MERGED_CELL,
      { text: route, style, columnSpan: 2 },
      { text: rests, style, columnSpan: figureWidths.length },
    ];
  }

  function buildFigureCells(values: (string | number | null)[] = []): Cell[] {
    return totalColumns.map(({ format }, index) => ({
      text: values[index] == null ? '' : format(Number(values[index])),
      style: 'right',
    }));
  }

  const reportGroups = reports.map((report, index): Row[] => [
    [
      { text: formatDay(context, report.date) },
      {
        text: formatTimeAndPlace(context, report.date, report.startedAt, report.startLocation),
        style: 'left',
      },
      {
        text: formatTimeAndPlace(context, report.date, report.endedAt, report.endLocation),
        style: 'left',
      },
      { text: formatInteger(report.startMeter), style: 'right' },
      {
        text: report.endMeter == null ? text.inProgress : formatInteger(report.endMeter),
        style: 'right',
      },
      ...buildFigureCells(valuesByReport[index]),
    ],
    buildSecondRow(
      fields.routeText.formatValue(report),
      fields.restSegments.formatValue(report).replaceAll('\n', ' / '),
      'left',
    ),
    ...buildNoteRows(fields.note, report, columnWidths.length),
  ]);
  const totals = totalColumns.map((_, index) =>
    valuesByReport.reduce((sum, values) => sum + Number(values[index]), 0),
  );
  const totalRow: Row = [
    { text: text.total, style: 'label', columnSpan: columnWidths.length - totals.length },
    ...buildFigureCells(totals),
  ];
  const labels = [
    fields.date.label,
    text.workReportHeaders.start,
    text.workReportHeaders.end,
    text.workReportHeaders.startMeter,
    text.workReportHeaders.endMeter,
    ...totalColumns.map(({ field }) => field.label),
  ];

  return {
    columnWidths,
    headerRows: [
      labels.map((label) => ({ text: label })),
      buildSecondRow(fields.routeText.label, fields.restSegments.label),
    ],
    // The total stays with the last report, so that it is never alone on a page.
    rowGroups: reportGroups.map((rows, index) =>
      index === reports.length - 1 ? [...rows, totalRow] : rows,
    ),
  };
}

export function buildWorkReportSheets(context: SheetContext): Sheet[] {
  return buildMonthlySheets(context, context.content.records.work_report, (reports) => ({
    title: context.text.titles.work_report,
    tables: [buildTable(context, reports)],
    legend: context.text.workReportLegend,
  }));
}
