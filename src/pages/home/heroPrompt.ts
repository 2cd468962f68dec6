import { findNextStep, type DayStep, type WorkDay } from '../../domain/workDay/workDay';

export type HeroPrompt = DayStep | 'repair' | 'alcohol' | 'drive' | 'complete';

/** What the hero card asks for. It never invites a drive that would raise a warning. */
export function getHeroPrompt(day: WorkDay, canStartTimer: boolean): HeroPrompt {
  const step = findNextStep(day);
  if (!step) return 'complete';
  const isNotPermitted = day.inspection?.data.verdict === 'not_permitted';
  const hasAlcohol = Boolean(day.preRollCall?.data.alcoholMgL);
  if (!day.report && isNotPermitted) return 'repair';
  if (!day.report && hasAlcohol) return 'alcohol';
  const isBeforeDeparture =
    step === 'report' && !day.report?.data.segments.length && !day.postRollCall;
  return isBeforeDeparture && canStartTimer && !isNotPermitted && !hasAlcohol ? 'drive' : step;
}
