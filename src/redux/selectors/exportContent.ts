import { parseInstant, type IsoDate } from '../../domain/dates';
import { splitIntoRanges, type DateRange } from '../../domain/export/dateRange';
import type { ExportContent, ExportSelection } from '../../domain/export/ExportContent';
import {
  DATED_RECORD_TYPES,
  type DatedRecordType,
  type RecordDataMap,
  type RollCall,
} from '../../domain/records/recordTypes';
import { ROLL_CALL_PHASES } from '../../domain/records/schemas/rollCallSchema';
import type { RootState } from '../store';
import { selectRecordMonths, selectRecordsInRange } from './records';
import { selectUser } from './session';
import { selectAllVehicles } from './vehicles';

function selectMatchingRecords<Type extends DatedRecordType>(
  state: RootState,
  type: Type,
  { types, from, to, excludedVehicleIds }: ExportSelection,
): RecordDataMap[Type][] {
  if (!types.includes(type)) return [];
  return selectRecordsInRange(state, type, from, to)
    .map(({ data }) => data)
    .filter(({ vehicleId }) => !excludedVehicleIds.includes(vehicleId));
}

function compareRollCalls(first: RollCall, second: RollCall): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  return ROLL_CALL_PHASES.indexOf(first.phase) - ROLL_CALL_PHASES.indexOf(second.phase);
}

export function selectExportRecordCount(state: RootState, selection: ExportSelection): number {
  return selection.types.reduce(
    (count, type) => count + selectMatchingRecords(state, type, selection).length,
    0,
  );
}

/** Builds a new object on each call, so it is for a thunk, not for a component. */
export function selectExportContent(
  state: RootState,
  selection: ExportSelection,
  exportedOn: IsoDate,
): ExportContent {
  const vehicles = selectAllVehicles(state).filter(
    ({ id }) => !selection.excludedVehicleIds.includes(id),
  );
  return {
    from: selection.from,
    to: selection.to,
    omitsMoney: selection.omitsMoney,
    types: DATED_RECORD_TYPES.filter((type) => selection.types.includes(type)),
    // The store orders a day's records by when they were entered, which can be any order.
    records: {
      inspection: selectMatchingRecords(state, 'inspection', selection),
      roll_call: selectMatchingRecords(state, 'roll_call', selection).sort(compareRollCalls),
      work_report: selectMatchingRecords(state, 'work_report', selection),
      accident: selectMatchingRecords(state, 'accident', selection).sort(
        (first, second) => parseInstant(first.occurredAt) - parseInstant(second.occurredAt),
      ),
    },
    vehiclesById: new Map(vehicles.map(({ id, data }) => [id, data])),
    profile: selectUser(state) ?? { displayName: '', businessName: '' },
    exportedOn,
  };
}

/** The ranges that together cover every record. Builds a new array on each call. */
export function selectHistoryRanges(state: RootState): DateRange[] {
  return splitIntoRanges(DATED_RECORD_TYPES.flatMap((type) => selectRecordMonths(state, type)));
}
