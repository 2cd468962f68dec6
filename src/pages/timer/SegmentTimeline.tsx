import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { parseInstant, toInstant } from '../../domain/dates';
import type { Segment } from '../../domain/records/recordTypes';
import { SEGMENT_KINDS } from '../../domain/records/schemas/workReportSchema';
import { getSegmentDuration, sumSegmentDurations } from '../../domain/workReport/totals';
import { useFormatter } from '../../i18n/useFormatter';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { getSegmentColor } from './segmentAppearance';

interface SegmentTimelineProps {
  /** Ascending by start, and not empty. */
  segments: readonly Segment[];
  /** The end of the open segment. Undefined unless that segment is running. */
  now: number | undefined;
}

/** A bar from the first start to the last end, with the driving and rest totals. */
export function SegmentTimeline({ segments, now }: SegmentTimelineProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatTime } = useFormatter();
  const { colors } = useTheme();
  const bars = segments.map((segment) => ({
    kind: segment.kind,
    startMs: parseInstant(segment.start),
    durationMs: getSegmentDuration(segment, now),
  }));
  const firstMs = Math.min(...bars.map(({ startMs }) => startMs));
  const lastMs = Math.max(...bars.map(({ startMs, durationMs }) => startMs + durationMs));
  const toPercentage = (durationMs: number): `${number}%` =>
    `${(100 * durationMs) / Math.max(1, lastMs - firstMs)}%`;

  return (
    <View style={styles.timeline}>
      <View aria-hidden style={[styles.track, { backgroundColor: colors.inputBackground }]}>
        {bars.map(({ kind, startMs, durationMs }, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              index > 0 && styles.separatedBar,
              {
                left: toPercentage(startMs - firstMs),
                width: toPercentage(durationMs),
                borderColor: colors.surface,
                backgroundColor: getSegmentColor(colors, kind),
              },
            ]}
          />
        ))}
      </View>
      <View style={styles.captions}>
        <AppText variant="caption" tone="neutral">
          {formatTime(toInstant(firstMs))}
        </AppText>
        <View style={styles.totals}>
          {SEGMENT_KINDS.map((kind) => (
            <View key={kind} style={styles.total}>
              <View style={[styles.dot, { backgroundColor: getSegmentColor(colors, kind) }]} />
              <AppText variant="label">{`${t(`timer.kinds.${kind}`)} ${formatDuration(sumSegmentDurations(segments, kind, now))}`}</AppText>
            </View>
          ))}
        </View>
        <AppText variant="caption" tone="neutral">
          {formatTime(toInstant(lastMs))}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { gap: SPACING.smallGap },
  track: { height: 14, overflow: 'hidden', borderRadius: RADIUS.pill },
  bar: { position: 'absolute', top: 0, bottom: 0, minWidth: 5 },
  separatedBar: { borderLeftWidth: 2 },
  captions: { flexDirection: 'row', gap: 4 },
  totals: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 10,
  },
  total: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill },
});
