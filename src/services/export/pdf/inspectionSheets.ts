import { listDatesOfMonth, type IsoDate, type IsoMonth } from '../../../domain/dates';
import { CHECKLIST } from '../../../domain/inspection/checklist';
import type { Inspection, InspectionItem } from '../../../domain/records/recordTypes';
import { buildMonthlySheets, groupByKey } from './monthlySheets';
import { PAGE_WIDTH } from './pageMetrics';
import type { Cell, Row, Sheet, Table } from './Sheet';
import { formatDay, type SheetContext } from './SheetContext';

const DAY_COUNT = 31;
const DAY_WIDTH = 17;
const GRID_LINE_COUNT = 1.3;
const ITEM_WIDTH = PAGE_WIDTH - DAY_COUNT * DAY_WIDTH;
const GRID_WIDTHS = [ITEM_WIDTH, ...Array<number>(DAY_COUNT).fill(DAY_WIDTH)];

const EMPTY_CELL: Cell = { text: '' };
const RESULT_CELLS: Record<InspectionItem['result'], Cell> = {
  ok: { text: '◯' },
  ng: { text: '×', style: 'alert' },
  na: { text: '–' },
};

const CHECKLIST_SECTIONS = groupByKey(CHECKLIST, ({ group, location }) =>
  group === 'legal' ? location : group,
);

/** The date of each day column. Null for a day outside the month or the exported period. */
function listColumnDates({ content }: SheetContext, month: IsoMonth): (IsoDate | null)[] {
  const dates = listDatesOfMonth(month);
  return Array.from({ length: DAY_COUNT }, (_, index) => {
    const date = dates[index];
    return date && date >= content.from && date <= content.to ? date : null;
  });
}

function buildVerdictCell({ text }: SheetContext, inspection: Inspection | undefined): Cell {
  const verdict = inspection?.verdict;
  if (!verdict) return EMPTY_CELL;
  return {
    text: text.verdictMarks[verdict],
    style: verdict === 'not_permitted' ? 'alert' : undefined,
  };
}

/** The checklist down the side and the days across, as on the usual paper form. */
function buildGrid(context: SheetContext, inspections: Inspection[], month: IsoMonth): Table {
  const { t, formatter, fields, text, getWeekdayLabel } = context;
  const dates = listColumnDates(context, month);
  const columns = dates.map((date) => inspections.find((inspection) => inspection.date === date));
  const resultsByColumn = columns.map(
    (inspection) =>
      new Map(inspection?.items.map(({ code, result }) => [code, RESULT_CELLS[result]])),
  );

  const sections = CHECKLIST_SECTIONS.map((items): Row[] => {
    const { group, location } = items[0];
    const heading = formatter.joinParts(
      t(`inspection.groups.${group}`),
      group === 'legal' && t(`inspection.locations.${location}`),
    );
    return [
      [{ text: heading, style: 'heading', columnSpan: GRID_WIDTHS.length }],
      ...items.map(({ code, label }): Row => [
        { text: label[formatter.language], style: 'left', minLineCount: GRID_LINE_COUNT },
        ...resultsByColumn.map((results) => results.get(code) ?? EMPTY_CELL),
      ]),
    ];
  });
  const verdictRow: Row = [
    { text: fields.inspection.verdict.label, style: 'heading', minLineCount: 2 },
    ...columns.map((inspection) => buildVerdictCell(context, inspection)),
  ];

  return {
    columnWidths: GRID_WIDTHS,
    headerRows: [
      [
        { text: text.item },
        ...dates.map((date) => ({ text: date ? String(Number(date.slice(8))) : '' })),
      ],
      [
        { text: '', style: 'merged' },
        ...dates.map((date) => ({ text: date ? getWeekdayLabel(date).charAt(0) : '' })),
      ],
    ],
    rowGroups: [...sections, [verdictRow]],
  };
}

/** Each NG item and each item with a note. */
function buildFindings(context: SheetContext, inspections: Inspection[]): Table {
  const { t, formatter, fields, text } = context;
  const rowGroups = inspections.flatMap(({ date, items }) =>
    items
      .filter(({ result, note }) => result === 'ng' || note)
      .map(({ code, result, note }): Row[] => [
        [
          { text: formatDay(context, date) },
          {
            text: CHECKLIST.find((item) => item.code === code)?.label[formatter.language] ?? code,
            style: 'left',
          },
          { text: t(`inspection.results.${result}`) },
          { text: note ?? '', style: 'left' },
        ],
      ]),
  );
  const labels = [
    fields.inspection.date.label,
    text.item,
    text.result,
    fields.inspection.itemNotes.label,
  ];
  return {
    columnWidths: [52, 200, 44, 406],
    headerRows: [labels.map((label) => ({ text: label }))],
    rowGroups,
  };
}

export function buildInspectionSheets(context: SheetContext): Sheet[] {
  return buildMonthlySheets(context, context.content.records.inspection, (inspections, month) => ({
    title: context.text.titles.inspection,
    tables: [buildGrid(context, inspections, month), buildFindings(context, inspections)],
    legend: context.text.inspectionLegend,
  }));
}
