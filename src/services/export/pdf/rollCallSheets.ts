import { formatDecimal } from '../../../domain/numberInput';
import type { RollCall } from '../../../domain/records/recordTypes';
import { listFlagReasons, type FlagReason } from '../../../domain/rollCall/flags';
import { formatWorkTime } from '../../../i18n/recordFields/workTimes';
import { buildMonthlySheets, groupByKey } from './monthlySheets';
import { buildNoteRows } from './noteRows';
import type { Cell, Row, Sheet } from './Sheet';
import { formatDay, type SheetContext } from './SheetContext';

const COLUMN_WIDTHS_PX = [50, 38, 44, 58, 86, 46, 50, 38, 42, 32, 36, 86, 96];

function buildHeaderRow({ fields: { roll_call: fields }, text }: SheetContext): Row {
  const headers = text.rollCallHeaders;
  return [
    fields.date.label,
    headers.phase,
    headers.time,
    fields.method.label,
    fields.conductorName.label,
    headers.detectorUsed,
    headers.alcohol,
    headers.health,
    headers.fatigue,
    headers.sleepHours,
    headers.inspectionConfirmed,
    fields.instructions.label,
    fields.operationReport.label,
  ].map((label) => ({ text: label }));
}

/** The law asks whether there was alcohol, so the answer precedes the reading. */
function formatAlcohol({ text }: SheetContext, { alcoholMgL }: RollCall): string {
  if (alcoholMgL == null) return '';
  return `${alcoholMgL > 0 ? text.alcohol.detected : text.alcohol.notDetected} ${formatDecimal(alcoholMgL)}`;
}

function buildRollCallRows(context: SheetContext, rollCall: RollCall, dateCell: Cell): Row[] {
  const { roll_call: fields } = context.fields;
  const flagReasons = listFlagReasons(rollCall);
  const buildFlaggableCell = (reason: FlagReason, text: string): Cell => ({
    text,
    style: flagReasons.includes(reason) ? 'alert' : undefined,
  });
  const row: Row = [
    dateCell,
    { text: context.text.phases[rollCall.phase] },
    { text: formatWorkTime(context.formatter, rollCall.at, rollCall.date) },
    { text: fields.method.formatValue(rollCall) },
    { text: fields.conductorName.formatValue(rollCall) },
    { text: fields.detectorUsed.formatValue(rollCall) },
    buildFlaggableCell('alcohol', formatAlcohol(context, rollCall)),
    buildFlaggableCell('health', fields.health.formatValue(rollCall)),
    buildFlaggableCell('fatigue', fields.fatigue.formatValue(rollCall)),
    { text: String(fields.sleepHours.getValue(rollCall) ?? '') },
    { text: fields.inspectionConfirmed.formatValue(rollCall) },
    { text: fields.instructions.formatValue(rollCall), style: 'left' },
    { text: fields.operationReport.formatValue(rollCall), style: 'left' },
  ];
  return [row, ...buildNoteRows(fields.note, rollCall, row.length)];
}

function buildDayRows(context: SheetContext, rollCalls: RollCall[]): Row[] {
  return rollCalls.flatMap((rollCall, index) =>
    buildRollCallRows(
      context,
      rollCall,
      index === 0 ? { text: formatDay(context, rollCall.date) } : { text: '', style: 'merged' },
    ),
  );
}

export function buildRollCallSheets(context: SheetContext): Sheet[] {
  const headerRows = [buildHeaderRow(context)];
  return buildMonthlySheets(context, context.content.records.roll_call, (rollCalls) => {
    const rowGroups = groupByKey(rollCalls, ({ date }) => date).map((dayRollCalls) =>
      buildDayRows(context, dayRollCalls),
    );
    return {
      title: context.text.titles.roll_call,
      tables: [{ columnWidths: COLUMN_WIDTHS_PX, headerRows, rowGroups }],
      legend: context.text.rollCallLegend,
    };
  });
}
