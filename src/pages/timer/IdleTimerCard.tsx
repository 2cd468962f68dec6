import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { getDrivingLevel } from '../../domain/driving/continuousDriving';
import { useNow } from '../../hooks/useNow';
import { useFormatter } from '../../i18n/useFormatter';
import { SPACING } from '../../theme/metrics';
import { describeCountedRest } from './describeTimer';
import { TimerButtons } from './TimerButtons';
import type { TimerTarget } from './useTimerActions';
import { TICK_INTERVAL_MS, useDrivingCounters } from './useTimerState';

function IdleSummary(): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, joinParts } = useFormatter();
  const counters = useDrivingCounters(useNow(TICK_INTERVAL_MS));
  const tone = getDrivingLevel(counters.drivingMs) === 'normal' ? 'neutral' : 'warning';
  const progress = joinParts(
    t('timer.idle.driven', { duration: formatDuration(counters.drivingMs) }),
    describeCountedRest(t, counters),
  );

  return (
    <View style={styles.summary}>
      <IconTile icon={Timer1} tone={tone} size={36} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">
          {t(tone === 'warning' ? 'timer.idle.restNeeded' : 'timer.title')}
        </AppText>
        <AppText variant="caption" tone={tone}>
          {counters.drivingMs > 0 ? progress : t('timer.idle.rule')}
        </AppText>
      </View>
    </View>
  );
}

export function IdleTimerCard({ target }: { target: TimerTarget }): ReactElement {
  return (
    <Card style={styles.card}>
      <IdleSummary />
      <TimerButtons target={target} runningKind={undefined} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  text: { flex: 1, gap: 1 },
});
