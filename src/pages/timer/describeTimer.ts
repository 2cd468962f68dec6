import type { TFunction } from 'i18next';

import { MINUTE_MS } from '../../domain/dates';
import {
  DRIVING_LIMIT_MS,
  getDrivingLevel,
  getRemainingRestMs,
  MIN_COUNTED_REST_MS,
  REQUIRED_REST_MS,
  type DrivingCounters,
} from '../../domain/driving/continuousDriving';
import type { Segment } from '../../domain/records/recordTypes';
import type { Tone } from '../../theme/colors';

const LEVEL_TONES = { normal: 'accent', warning: 'warning', alert: 'danger' } as const;

interface TimerDescription {
  tone: Tone;
  badge: string;
  headline: string;
  caption: string;
}

/** Rounds up, so that the time left and the elapsed whole minutes add up to the limit. */
function formatTimeLeft(t: TFunction, durationMs: number): string {
  const totalMinutes = Math.ceil(durationMs / MINUTE_MS);
  const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
  if (hours === 0) return t('timer.duration.minutes', { minutes });
  return minutes === 0
    ? t('timer.duration.hours', { hours })
    : t('timer.duration.hoursAndMinutes', { hours, minutes });
}

export function describeCountedRest(t: TFunction, { restMs }: DrivingCounters): string {
  return t('timer.countedRest', {
    minutes: Math.floor(restMs / MINUTE_MS),
    requiredMinutes: REQUIRED_REST_MS / MINUTE_MS,
  });
}

function describeDrive(t: TFunction, counters: DrivingCounters): TimerDescription {
  const level = getDrivingLevel(counters.drivingMs);
  const timeLeft = formatTimeLeft(t, DRIVING_LIMIT_MS - counters.drivingMs);
  return {
    tone: LEVEL_TONES[level],
    badge: t(`timer.levels.${level}`),
    headline: level === 'alert' ? t('timer.stopNow') : t('timer.stopWithin', { timeLeft }),
    caption: describeCountedRest(t, counters),
  };
}

function describeRest(t: TFunction, counters: DrivingCounters): TimerDescription {
  if (counters.drivingMs === 0) {
    return {
      tone: 'success',
      badge: t('timer.rested.badge'),
      headline: t('timer.rested.headline'),
      caption: t('timer.rested.caption'),
    };
  }
  const isCounted = counters.currentRestMs >= MIN_COUNTED_REST_MS;
  return {
    tone: 'neutral',
    badge: t(isCounted ? 'timer.resting.counted' : 'timer.resting.notCounted'),
    headline: t('timer.resting.headline', {
      timeLeft: formatTimeLeft(t, getRemainingRestMs(counters)),
    }),
    caption: describeCountedRest(t, counters),
  };
}

export function describeTimer(
  t: TFunction,
  kind: Segment['kind'],
  counters: DrivingCounters,
): TimerDescription {
  return kind === 'drive' ? describeDrive(t, counters) : describeRest(t, counters);
}
