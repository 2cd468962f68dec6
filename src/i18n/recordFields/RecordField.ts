/** One field of a record, as the CSV, the PDF and the change history show it. */
export interface RecordField<Data> {
  label: string;
  unit?: string;
  /** Sales and expenses, which an export can leave out. */
  isMoney?: boolean;
  /** For a spreadsheet: a plain number, an ISO 8601 date or time, or text. Null when empty. */
  getValue: (data: Data) => string | number | null;
  /** For a reader: with its unit, and dates in the language's format. Empty text when empty. */
  formatValue: (data: Data) => string;
}
