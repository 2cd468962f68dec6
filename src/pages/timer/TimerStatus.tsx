import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import type { Segment } from '../../domain/records/recordTypes';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { SPACING } from '../../theme/metrics';
import { useIsCompactLayout } from '../../theme/useIsCompactLayout';
import { describeTimer } from './describeTimer';
import { TimerGauge } from './TimerGauge';
import { useIsNarrowScreen } from './useIsNarrowScreen';
import { TICK_INTERVAL_MS, useDrivingCounters } from './useTimerState';

/** The gauge and the time left. This is the only component that re-renders on a tick. */
export function TimerStatus({ kind }: { kind: Segment['kind'] }): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const isCompact = useIsCompactLayout();
  const isNarrow = useIsNarrowScreen();
  const counters = useDrivingCounters(useNow(TICK_INTERVAL_MS));
  const { tone, badge, headline, caption } = describeTimer(t, kind, counters);
  const isUrgent = tone === 'warning' || tone === 'danger';

  useEffect(() => {
    if (!isUrgent) return;
    haptics.playResult('warning');
    AccessibilityInfo.announceForAccessibility(badge);
  }, [badge, haptics, isUrgent]);

  return (
    <View style={[styles.status, !isCompact && styles.row]}>
      <TimerGauge kind={kind} counters={counters} />
      <View style={[styles.text, isCompact ? styles.stackedText : styles.sideText]}>
        <Badge label={badge} tone={tone} />
        <AppText variant={isNarrow ? 'value' : 'heading'} tone={isUrgent ? tone : undefined}>
          {headline}
        </AppText>
        <AppText variant="caption" tone="neutral">
          {caption}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', gap: SPACING.gap },
  row: { flexDirection: 'row' },
  text: { gap: 6 },
  sideText: { flex: 1 },
  stackedText: { alignSelf: 'stretch' },
});
