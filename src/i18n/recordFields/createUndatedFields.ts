import type { TFunction } from 'i18next';

import type { DatedRecordType, RecordDataMap, RecordType } from '../../domain/records/recordTypes';
import type { Formatter } from '../createFormatter';
import { formatWeekdays } from '../weekdays';
import type { RecordField } from './RecordField';

/** These types are not exported, so their fields have no spreadsheet value. */
export type DisplayField<Data> = Pick<RecordField<Data>, 'label' | 'formatValue'>;

type UndatedFields = {
  [Type in Exclude<RecordType, DatedRecordType>]: DisplayField<RecordDataMap[Type]>[];
};

/** The fields of the four types that have no date, in display order. */
export function createUndatedFields(
  t: TFunction,
  formatter: Formatter,
  getVehicleName: (vehicleId: string) => string,
): UndatedFields {
  const { formatDate, formatDateTime, formatDistance } = formatter;
  const formatSwitch = (isOn: boolean): string => t(isOn ? 'history.on' : 'history.off');
  return {
    vehicle: [
      { label: t('vehicles.name'), formatValue: ({ name }) => name },
      { label: t('vehicles.plate'), formatValue: ({ plate }) => plate },
      {
        label: t('history.fields.initialOdometer'),
        formatValue: ({ initialOdometer }) =>
          initialOdometer == null ? '' : formatDistance(initialOdometer),
      },
      { label: t('vehicles.makeDefault'), formatValue: ({ isDefault }) => formatSwitch(isDefault) },
      {
        label: t('history.fields.deletedAt'),
        formatValue: ({ deletedAt }) => (deletedAt ? formatDateTime(deletedAt, 'withYear') : ''),
      },
    ],
    route_template: [
      { label: t('history.fields.routeName'), formatValue: ({ name }) => name },
      { label: t('history.fields.routeText'), formatValue: ({ routeText }) => routeText },
      { label: t('history.fields.useCount'), formatValue: ({ useCount }) => String(useCount) },
    ],
    expiry_item: [
      { label: t('expiries.kind'), formatValue: ({ kind }) => t(`expiries.kinds.${kind}`) },
      {
        label: t('common.vehicle'),
        formatValue: ({ vehicleId }) => (vehicleId ? getVehicleName(vehicleId) : ''),
      },
      {
        label: t('expiries.dueDate'),
        formatValue: ({ dueDate }) => formatDate(dueDate, 'withYear'),
      },
      { label: t('common.note'), formatValue: ({ note }) => note ?? '' },
    ],
    reminder_rule: [
      {
        label: t('reminders.recordType'),
        formatValue: ({ recordType }) => t(`reminders.recordTypes.${recordType}`),
      },
      {
        label: t('reminders.weekdays'),
        formatValue: ({ weekdays }) => formatWeekdays(t, formatter, weekdays),
      },
      { label: t('common.time'), formatValue: ({ time }) => time },
      {
        label: t('common.recordTypes.reminder_rule'),
        formatValue: ({ enabled }) => formatSwitch(enabled),
      },
    ],
  };
}
