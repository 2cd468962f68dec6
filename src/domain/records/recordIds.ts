import type { IsoDate } from '../dates';
import type { RollCall } from './recordTypes';

// These ids follow from the content, so two offline phones write the same record, not a duplicate.

export function getInspectionId(vehicleId: string, date: IsoDate): string {
  return `${vehicleId}_${date}`;
}

export function getRollCallId(vehicleId: string, date: IsoDate, phase: RollCall['phase']): string {
  return `${vehicleId}_${date}_${phase}`;
}

/** The date in an inspection's or roll call's id. Undefined for the other ids, which are UUIDs. */
export function getIdDate(id: string): IsoDate | undefined {
  return id.split('_')[1];
}
