import { PRINT_COLORS } from '../../../theme/printColors';
import {
  BORDER_WIDTH,
  CELL_PADDING,
  FONT_SIZE,
  LINE_HEIGHT,
  PAGE_WIDTH,
  PHOTO_LINE_COUNT,
  TABLE_GAP,
  TITLE_HEIGHT,
} from './pageMetrics';

const { ink, secondaryInk, innerRule, labelBackground } = PRINT_COLORS;

// Android takes its margins from `@page`, and iOS from the printing adapter. WebKit lays a page out
// narrower than Chromium and then shrinks wider content to fit, so a fixed width gives both the
// same layout. No box has a fixed height, so a wrong estimate can add a page but never clips text.
export const PRINT_STYLES = `
@page { size: A4; margin: 12mm; }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body {
  width: ${PAGE_WIDTH}px; margin: 0; color: ${ink};
  font: ${FONT_SIZE}px/${LINE_HEIGHT}px Helvetica, Roboto, Arial, "Hiragino Sans", "Noto Sans CJK JP", sans-serif;
}
section + section { page-break-before: always; }
header { display: flex; align-items: baseline; height: ${TITLE_HEIGHT}px; line-height: 24px; }
h1 { margin: 0 14px 0 0; font-size: 20px; }
h1:lang(ja) { letter-spacing: 3px; }
h2 { flex: 1; margin: 0; font-size: 14px; }
footer { display: flex; justify-content: space-between; padding-top: 4px; font-size: 9px; color: ${secondaryInk}; }
footer span { white-space: pre-wrap; }
footer span + span { flex: none; padding-left: 16px; }
table { width: 100%; table-layout: fixed; border-collapse: collapse; }
table + table { margin-top: ${TABLE_GAP}px; }
table, thead, tbody { border: ${BORDER_WIDTH}px solid ${ink}; }
tbody, tr { page-break-inside: avoid; }
td { padding: ${CELL_PADDING}px; height: ${LINE_HEIGHT}px; text-align: center; white-space: pre-wrap; overflow-wrap: break-word; }
td + td { border-left: ${BORDER_WIDTH}px solid ${innerRule}; }
tr + tr td { border-top: ${BORDER_WIDTH}px solid ${innerRule}; }
thead td, .label, .heading { background: ${labelBackground}; }
.left, .heading { text-align: left; }
.heading { font-weight: bold; }
.right { text-align: right; }
.alert { font-weight: bold; outline: 2px solid ${ink}; outline-offset: -2px; }
td.merged { border-top-style: hidden; }
img { display: block; width: 100%; height: ${PHOTO_LINE_COUNT * LINE_HEIGHT}px; object-fit: contain; }
`;
