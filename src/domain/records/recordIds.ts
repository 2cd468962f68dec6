import type { IsoDate } from '../dates';
import type { RollCall } from './recordTypes';

// These ids follow from the content, so two offline phones write the same record, not a duplicate.

export function getInspectionId(vehicleId: string, date: IsoDate): string {
  return `${vehicleId}_${date}`;
}

export function getRollCallId(vehicleId: string, date: IsoDate, phase: RollCall['phase']): string {
  return `${vehicleId}_${date}_${phase}`;
}
