import type { Inspection, RollCall } from '../records/recordTypes';

export type DriveWarning = 'not_permitted' | 'alcohol' | 'no_inspection' | 'no_pre_roll_call';

interface DayChecks {
  inspection: Inspection | undefined;
  preRollCall: RollCall | undefined;
  /** The work date's roll calls for every vehicle, because a reading is about the driver. */
  driverRollCalls: readonly RollCall[];
}

/** The reasons not to start driving, gravest first. */
export function listDriveWarnings({
  inspection,
  preRollCall,
  driverRollCalls,
}: DayChecks): DriveWarning[] {
  const warnings: DriveWarning[] = [];
  if (inspection?.verdict === 'not_permitted') warnings.push('not_permitted');
  if (driverRollCalls.some(({ alcoholMgL }) => alcoholMgL)) warnings.push('alcohol');
  if (!inspection) warnings.push('no_inspection');
  if (!preRollCall) warnings.push('no_pre_roll_call');
  return warnings;
}
