import { getRecordDate } from '../../domain/records/recordDate';
import type { RecordContent } from '../../domain/records/recordTypes';
import { useFormatter } from '../../i18n/useFormatter';
import { useVehicleName } from './useVehicleName';

/** The date and vehicle that tell a record from others of its type, where it has them. */
export function useRecordContext(record: RecordContent | null | undefined): {
  date?: string;
  vehicleName?: string;
} {
  const { formatDate } = useFormatter();
  const vehicleName = useVehicleName(
    record && 'vehicleId' in record.data ? record.data.vehicleId : null,
  );
  switch (record?.type) {
    case 'inspection':
    case 'roll_call':
    case 'work_report':
    case 'accident':
      return { date: formatDate(getRecordDate(record), 'withYear'), vehicleName };
    default:
      return { vehicleName };
  }
}
