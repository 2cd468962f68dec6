import { LINE_HEIGHT } from './pageMetrics';
import { PRINT_STYLES } from './printStyles';
import type { Cell, Row, Sheet, Table } from './Sheet';

interface DocumentText {
  language: string;
  title: string;
  /** Printed at the foot of each page. */
  colophon: string;
}

/** For element content only: no attribute holds a record's text. */
function escapeText(text: string): string {
  return text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderCell({ text, style, columnSpan, minLineCount, imageBase64 }: Cell): string {
  const attributes =
    (style ? ` class="${style}"` : '') +
    (columnSpan ? ` colspan="${columnSpan}"` : '') +
    (minLineCount ? ` style="height:${minLineCount * LINE_HEIGHT}px"` : '');
  const content = imageBase64
    ? `<img src="data:image/jpeg;base64,${imageBase64}">`
    : escapeText(text);
  return `<td${attributes}>${content}</td>`;
}

function renderRows(rows: readonly Row[]): string {
  return rows.map((row) => `<tr>${row.map(renderCell).join('')}</tr>`).join('');
}

function renderTable({ columnWidths, headerRows, rowGroups }: Table): string {
  const columns = columnWidths.map((width) => `<col style="width:${width}px">`).join('');
  const header = headerRows.length > 0 ? `<thead>${renderRows(headerRows)}</thead>` : '';
  const body = rowGroups.map((rows) => `<tbody>${renderRows(rows)}</tbody>`).join('');
  return `<table><colgroup>${columns}</colgroup>${header}${body}</table>`;
}

function renderPage(page: Sheet, pageLabel: string, colophon: string): string {
  return `<section>
<header><h1>${escapeText(page.title)}</h1><h2>${escapeText(page.subtitle)}</h2><span>${pageLabel}</span></header>
${[page.summary, ...page.tables].map(renderTable).join('')}
<footer><span>${escapeText(page.legend)}</span><span>${escapeText(colophon)}</span></footer>
</section>`;
}

export function renderHtml(
  pages: readonly Sheet[],
  { language, title, colophon }: DocumentText,
): string {
  const sections = pages.map((page, index) =>
    renderPage(page, `${index + 1} / ${pages.length}`, colophon),
  );
  return `<!DOCTYPE html>
<html lang="${language}">
<head><meta charset="utf-8"><title>${escapeText(title)}</title><style>${PRINT_STYLES}</style></head>
<body>${sections.join('')}</body>
</html>`;
}
