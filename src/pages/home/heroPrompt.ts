import { findNextStep, type DayStep, type WorkDay } from '../../domain/workDay/workDay';

export type HeroPrompt = DayStep | 'repair' | 'alcohol' | 'drive' | 'complete';

/** What the hero card asks for. `isClearToDrive` means that a drive can start without a warning. */
export function getHeroPrompt(day: WorkDay, isClearToDrive: boolean): HeroPrompt {
  const step = findNextStep(day);
  if (!step) return 'complete';
  if (!day.report && day.inspection?.data.verdict === 'not_permitted') return 'repair';
  if (!day.report && day.preRollCall?.data.alcoholMgL) return 'alcohol';
  const isBeforeDeparture =
    step === 'report' && !day.report?.data.segments.length && !day.postRollCall;
  return isBeforeDeparture && isClearToDrive ? 'drive' : step;
}
