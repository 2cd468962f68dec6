import type { RollCall } from '../records/recordTypes';

export type FlagReason = 'alcohol' | 'health' | 'fatigue';

interface Answers {
  alcoholMgL?: number | null;
  health?: RollCall['health'] | null;
  fatigue?: number | null;
}

const MIN_FLAGGED_FATIGUE = 4;

/** A missing answer is not a reason, so a form can call this while it is being filled in. */
export function listFlagReasons({ alcoholMgL, health, fatigue }: Answers): FlagReason[] {
  const reasons: FlagReason[] = [];
  if ((alcoholMgL ?? 0) > 0) reasons.push('alcohol');
  if (health === 'poor') reasons.push('health');
  if ((fatigue ?? 0) >= MIN_FLAGGED_FATIGUE) reasons.push('fatigue');
  return reasons;
}
