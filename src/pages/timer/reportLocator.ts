import type { StoredRecord } from '../../domain/records/recordTypes';
import type { ReportLocator } from '../../redux/thunks/segments';

export function getReportLocator({ id, data }: StoredRecord<'work_report'>): ReportLocator {
  return { reportId: id, vehicleId: data.vehicleId, date: data.date };
}
