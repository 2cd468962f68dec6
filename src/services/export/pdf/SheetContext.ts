import { getWeekday, type IsoDate } from '../../../domain/dates';
import type { ExportContent } from '../../../domain/export/ExportContent';
import type { Catalog } from '../../../i18n/Catalog';
import type { exportRecords } from '../../../i18n/en/exportRecords';
import {
  createRecordFields,
  type RecordFields,
} from '../../../i18n/recordFields/createRecordFields';
import { formatWeekday } from '../../../i18n/weekdays';
import { formatRange, type ExportLocale } from '../ExportLocale';

/** What every sheet needs. Text is translated and formatted here once, not for each row. */
export interface SheetContext extends ExportLocale {
  content: ExportContent;
  fields: RecordFields;
  text: Catalog<typeof exportRecords.pdf>;
  period: string;
  getWeekdayLabel: (date: IsoDate) => string;
}

export function createSheetContext(content: ExportContent, locale: ExportLocale): SheetContext {
  const { t, formatter } = locale;
  const weekdayLabels = Array.from({ length: 7 }, (_, weekday) =>
    formatWeekday(formatter, weekday),
  );
  return {
    ...locale,
    content,
    fields: createRecordFields(t, formatter),
    text: t('exportRecords.pdf', { returnObjects: true }),
    period: formatRange(locale, content),
    getWeekdayLabel: (date) => weekdayLabels[getWeekday(date)] ?? '',
  };
}

/** The day of the month and the weekday. The sheet's title has the year and the month. */
export function formatDay({ getWeekdayLabel }: SheetContext, date: IsoDate): string {
  return `${Number(date.slice(8))} (${getWeekdayLabel(date)})`;
}
