// CSS pixels. The style sheet and the pagination both read these, so they cannot disagree.

/** A4 less margins of 12 mm. */
export const PAGE_WIDTH = 702;
/** The printable height is 1031. The rest absorbs rounding and differences between fonts. */
export const PAGE_HEIGHT = 1005;

export const TITLE_HEIGHT = 30;
export const TABLE_GAP = 6;
export const FOOTER_HEIGHT = 32;

export const FONT_SIZE = 10;
export const LINE_HEIGHT = 13;
export const CELL_PADDING = 2;
export const BORDER_WIDTH = 1;
export const PHOTO_LINE_COUNT = 16;
