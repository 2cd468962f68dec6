import { getMonth, type IsoDate, type IsoMonth } from '../../../domain/dates';
import type { Sheet } from './Sheet';
import type { SheetContext } from './SheetContext';
import { buildRecordSummary, type RecordOrigin } from './sheetSummary';

type Group<Item> = [Item, ...Item[]];

/** The groups, in the order of their first items. */
export function groupByKey<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Group<Item>[] {
  const groups = new Map<string, Group<Item>>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return [...groups.values()];
}

/**
 * One sheet for each vehicle and month, a vehicle's sheets together. Another plate or driver name
 * starts another sheet, so the header is true of every row under it.
 */
export function buildMonthlySheets<Data extends RecordOrigin & { date: IsoDate }>(
  context: SheetContext,
  records: readonly Data[],
  buildBody: (monthRecords: Data[], month: IsoMonth) => Pick<Sheet, 'title' | 'tables' | 'legend'>,
): Sheet[] {
  const getSheetKey = ({ date, plate, driverName }: Data): string =>
    JSON.stringify([getMonth(date), plate, driverName]);
  return groupByKey(records, ({ vehicleId }) => vehicleId)
    .flatMap((vehicleRecords) => groupByKey(vehicleRecords, getSheetKey))
    .map((monthRecords) => {
      const month = getMonth(monthRecords[0].date);
      return {
        subtitle: context.formatter.formatMonth(month),
        summary: buildRecordSummary(context, monthRecords[0]),
        ...buildBody(monthRecords, month),
      };
    });
}
