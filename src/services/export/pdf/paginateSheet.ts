import {
  BORDER_WIDTH,
  CELL_PADDING,
  FONT_SIZE,
  FOOTER_HEIGHT,
  LINE_HEIGHT,
  PAGE_HEIGHT,
  TABLE_GAP,
  TITLE_HEIGHT,
} from './pageMetrics';
import type { Row, Sheet, Table } from './Sheet';
import { wrapText } from './wrapText';

// WebKit, which prints on iOS, does not repeat a table's header and may cut through a row. So the
// page breaks are computed here, and each page gets whole tables of its own.

const CELL_INSET = 2 * CELL_PADDING + BORDER_WIDTH;

/** The lines of each cell. */
function wrapRow(row: Row, columnWidths: readonly number[]): string[][] {
  let columnIndex = 0;
  return row.map(({ text, columnSpan = 1 }) => {
    let width = -CELL_INSET;
    for (let offset = 0; offset < columnSpan; offset += 1)
      width += columnWidths[columnIndex++] ?? 0;
    return text.length > 1 ? wrapText(text, width / FONT_SIZE) : [text];
  });
}

function measureRows(rows: readonly Row[], columnWidths: readonly number[]): number {
  return rows.reduce((height, row) => {
    const lineCounts = wrapRow(row, columnWidths).map((lines, index) =>
      Math.max(lines.length, row[index]?.minLineCount ?? 1),
    );
    return height + Math.max(...lineCounts) * LINE_HEIGHT + CELL_INSET;
  }, 0);
}

/** Continues a row that is taller than `maxHeight` in further rows, which repeat its labels. */
function splitRow(row: Row, columnWidths: readonly number[], maxHeight: number): Row[] {
  const maxLineCount = Math.max(1, Math.floor((maxHeight - CELL_INSET) / LINE_HEIGHT));
  const cellLines = wrapRow(row, columnWidths);
  const rowCount = Math.ceil(Math.max(...cellLines.map((lines) => lines.length)) / maxLineCount);
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    row.map((cell, cellIndex) => {
      const lines = cellLines[cellIndex]?.slice(
        rowIndex * maxLineCount,
        (rowIndex + 1) * maxLineCount,
      );
      return cell.style === 'label' ? cell : { ...cell, text: lines?.join('') ?? '' };
    }),
  );
}

/** The row groups with their heights. Only a group that is taller than `maxHeight` is divided. */
function measureRowGroups(
  { rowGroups, columnWidths }: Table,
  maxHeight: number,
): { rows: readonly Row[]; height: number }[] {
  return rowGroups.flatMap((rows) => {
    const height = measureRows(rows, columnWidths);
    if (height <= maxHeight) return { rows, height };
    return rows
      .flatMap((row) => splitRow(row, columnWidths, maxHeight))
      .map((row) => ({ rows: [row], height: measureRows([row], columnWidths) }));
  });
}

/** Divides `sheet` into sheets of one page each. */
export function paginateSheet(sheet: Sheet): Sheet[] {
  const summaryHeight = measureRows(sheet.summary.rowGroups.flat(), sheet.summary.columnWidths);
  const bodyHeight = PAGE_HEIGHT - TITLE_HEIGHT - summaryHeight - FOOTER_HEIGHT;
  let pageTables: Table[] = [];
  let freeHeight = bodyHeight;
  const pages = [pageTables];

  for (const table of sheet.tables) {
    const headerHeight =
      TABLE_GAP + BORDER_WIDTH + measureRows(table.headerRows, table.columnWidths);
    let pageRowGroups: (readonly Row[])[] | null = null;
    for (const { rows, height } of measureRowGroups(table, bodyHeight - headerHeight)) {
      if (height + (pageRowGroups ? 0 : headerHeight) > freeHeight) {
        pageTables = [];
        pages.push(pageTables);
        pageRowGroups = null;
        freeHeight = bodyHeight;
      }
      if (!pageRowGroups) {
        pageRowGroups = [];
        pageTables.push({ ...table, rowGroups: pageRowGroups });
        freeHeight -= headerHeight;
      }
      pageRowGroups.push(rows);
      freeHeight -= height;
    }
  }
  return pages.map((tables) => ({ ...sheet, tables }));
}
