import type { RecordType, StoredRecord } from '../domain/records/recordTypes';
import type { RootNavigation } from './RootStackParamList';

/** Opens the form that edits `record`. */
export function openRecord(navigation: RootNavigation, record: StoredRecord<RecordType>): void {
  switch (record.type) {
    case 'vehicle':
      return navigation.navigate('VehicleForm', { vehicleId: record.id });
    case 'inspection':
      return navigation.navigate('Inspection', {
        vehicleId: record.data.vehicleId,
        date: record.data.date,
      });
    case 'roll_call': {
      const { vehicleId, date, phase } = record.data;
      return navigation.navigate('RollCall', { vehicleId, date, phase });
    }
    case 'work_report':
      return navigation.navigate('WorkReport', { reportId: record.id });
    case 'route_template':
      return navigation.navigate('RouteTemplateForm', { templateId: record.id });
    case 'accident':
      return navigation.navigate('Accident', { accidentId: record.id });
    case 'expiry_item':
      return navigation.navigate('ExpiryForm', { expiryId: record.id });
    case 'reminder_rule':
      return navigation.navigate('ReminderForm', { ruleId: record.id });
  }
}
