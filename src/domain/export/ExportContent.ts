import type { IsoDate } from '../dates';
import {
  DATED_RECORD_TYPES,
  type DatedRecordType,
  type RecordDataMap,
  type User,
  type Vehicle,
} from '../records/recordTypes';
import type { DateRange } from './dateRange';

export const EXPORT_FORMATS = ['pdf', 'csv'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

/** What the driver chose to export. */
export interface ExportSelection extends DateRange {
  types: readonly DatedRecordType[];
  /** Exclusions, so that a vehicle that first arrives with the export's sync is included. */
  excludedVehicleIds: readonly string[];
  omitsMoney: boolean;
}

/** Every type and vehicle in `range`, with sales and expenses. */
export function getFullSelection(range: DateRange): ExportSelection {
  return { ...range, types: DATED_RECORD_TYPES, excludedVehicleIds: [], omitsMoney: false };
}

/** In chronological order. A type that was not selected has no records. */
type ExportRecords = { [Type in DatedRecordType]: readonly RecordDataMap[Type][] };

/** Everything that the files of one export are built from. */
export interface ExportContent extends Omit<ExportSelection, 'excludedVehicleIds'> {
  records: ExportRecords;
  /** The selected vehicles, deleted ones too. */
  vehiclesById: ReadonlyMap<string, Vehicle>;
  profile: Pick<User, 'displayName' | 'businessName'>;
  exportedOn: IsoDate;
}
