const CURRENCY_PREFIX = /^[¥\\]\s*/;
const UNIT_SUFFIX = /\s*(円|yen|km|キロ|件|個|人|名|mg\/l|時間|h)$/i;
const INTEGER = /^(\d+|\d{1,3}([, ]\d{3})+)$/;
const DECIMAL = /^(\d+([.,]\d{0,3})?|[.,]\d{1,3})$/;

/** Converts full-width characters and Japanese punctuation, and removes a unit. */
function normalizeNumberText(text: string): string {
  return text
    .normalize('NFKC')
    .trim()
    .replace(CURRENCY_PREFIX, '')
    .replace(UNIT_SUFFIX, '')
    .replaceAll('、', ',')
    .replaceAll('。', '.');
}

/** Parses a non-negative integer as typed. Returns null for blank text and NaN for other text. */
export function parseIntegerInput(text: string): number | null {
  if (text.trim() === '') return null;
  const digits = normalizeNumberText(text);
  return INTEGER.test(digits) ? Number(digits.replace(/[, ]/g, '')) : NaN;
}

/** Like `parseIntegerInput`, with up to three decimal places after a point or a comma. */
export function parseDecimalInput(text: string): number | null {
  if (text.trim() === '') return null;
  const digits = normalizeNumberText(text);
  return DECIMAL.test(digits) ? Number(digits.replace(',', '.')) : NaN;
}

/** Groups thousands with commas. A missing value gives the empty text of a blank field. */
export function formatInteger(value: number | null | undefined): string {
  return value == null ? '' : String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Shows two decimal places, or three when the third is not zero. */
export function formatDecimal(value: number | null | undefined): string {
  return value == null ? '' : value.toFixed(3).replace(/0$/, '');
}
