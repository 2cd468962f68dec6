/** A class of the style sheet. A cell without one is centred. */
type CellStyle =
  | 'left'
  | 'right'
  /** The name of a row or a column. */
  | 'label'
  /** A label over several rows. */
  | 'heading'
  /** A value that needs attention. */
  | 'alert'
  /** Continues the cell above it. */
  | 'merged';

export interface Cell {
  text: string;
  style?: CellStyle;
  columnSpan?: number;
  minLineCount?: number;
  /** A JPEG or PNG image, shown in place of the text. */
  imageBase64?: string;
}

export type Row = readonly Cell[];

export interface Table {
  /** In CSS pixels, adding up to the page width. */
  columnWidths: readonly number[];
  /** Repeated on each page. */
  headerRows: readonly Row[];
  /** The rows of one group stay on one page. */
  rowGroups: readonly (readonly Row[])[];
}

/** One form, such as a vehicle's roll calls in a month. It starts on a new page. */
export interface Sheet {
  title: string;
  subtitle: string;
  /** The business, driver, vehicle and period. Repeated on each page. */
  summary: Table;
  tables: readonly Table[];
  legend: string;
}
