import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressGauge } from '../../components/ProgressGauge';
import { MINUTE_MS } from '../../domain/dates';
import {
  DRIVING_LIMIT_MS,
  DRIVING_WARNING_MS,
  getDrivingLevel,
  getRemainingRestMs,
  type DrivingCounters,
} from '../../domain/driving/continuousDriving';
import type { Segment } from '../../domain/records/recordTypes';
import { useFormatter } from '../../i18n/useFormatter';
import { useTheme } from '../../theme/ThemeProvider';
import { useIsNarrowScreen } from './useIsNarrowScreen';

const GAUGE_SIZE = { regular: 148, narrow: 116 };

interface TimerGaugeProps {
  kind: Segment['kind'];
  counters: DrivingCounters;
}

/** The gauge moves in whole minutes, so that most ticks leave its props unchanged. */
function countMinutes(durationMs: number): number {
  return Math.floor(durationMs / MINUTE_MS);
}

/** Continuous driving against the limit, or the rest in progress against the length it needs. */
export function TimerGauge({ kind, counters }: TimerGaugeProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { colors } = useTheme();
  const size = GAUGE_SIZE[useIsNarrowScreen() ? 'narrow' : 'regular'];
  const { drivingMs, currentRestMs } = counters;

  if (kind === 'rest') {
    const value = formatDuration(currentRestMs);
    const targetMinutes = countMinutes(currentRestMs + getRemainingRestMs(counters));
    const progress = drivingMs === 0 ? 1 : countMinutes(currentRestMs) / targetMinutes;
    return (
      <ProgressGauge
        label={t('timer.gauge.restLabel', { value })}
        progress={progress}
        color={colors.restSegment}
        value={value}
        caption={t('timer.kinds.rest')}
        size={size}
      />
    );
  }

  const value = formatDuration(drivingMs);
  const limit = formatDuration(DRIVING_LIMIT_MS);
  const levelColors = {
    normal: colors.accent,
    warning: colors.tones.warning.text,
    alert: colors.tones.danger.text,
  };
  return (
    <ProgressGauge
      label={t('timer.gauge.driveLabel', { value, limit })}
      progress={countMinutes(drivingMs) / countMinutes(DRIVING_LIMIT_MS)}
      color={levelColors[getDrivingLevel(drivingMs)]}
      value={value}
      caption={t('timer.gauge.limit', { limit })}
      size={size}
      warningFrom={DRIVING_WARNING_MS / DRIVING_LIMIT_MS}
    />
  );
}
