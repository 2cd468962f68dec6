import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStyleHook } from '../theme/createStyleHook';
import { AppText } from './AppText';

const CHART_HEIGHT = 96;
const MIN_BAR_HEIGHT = 3;
const AXIS_LABEL_WIDTH = 40;

export interface Bar {
  key: string;
  value: number;
  axisLabel?: string;
  isHighlighted?: boolean;
}

interface BarChartProps {
  /** The accessible description. */
  label: string;
  bars: readonly Bar[];
}

/** Vertical bars on a common baseline. A negative value hangs below it. */
export function BarChart({ label, bars }: BarChartProps): ReactElement {
  const styles = useStyles();
  const maxValue = Math.max(0, ...bars.map(({ value }) => value));
  const minValue = Math.min(0, ...bars.map(({ value }) => value));
  const scale = maxValue === minValue ? 0 : CHART_HEIGHT / (maxValue - minValue);

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      {bars.map(({ key, value, axisLabel, isHighlighted }) => (
        <View key={key} style={styles.column}>
          <View
            style={[
              styles.bar,
              isHighlighted && styles.highlighted,
              value < 0 && styles.negative,
              value === 0 && styles.zero,
              {
                height: Math.max(MIN_BAR_HEIGHT, Math.abs(value) * scale),
                marginBottom: (Math.min(0, value) - minValue) * scale,
              },
            ]}
          />
          {axisLabel ? (
            <AppText
              variant="small"
              tone="neutral"
              align="center"
              maxFontSizeMultiplier={1.2}
              style={styles.axisLabel}
            >
              {axisLabel}
            </AppText>
          ) : null}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    chart: { flexDirection: 'row' },
    column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', paddingBottom: 22 },
    bar: { width: '70%', borderRadius: 5, backgroundColor: colors.accent },
    highlighted: { backgroundColor: colors.textHeading },
    negative: { backgroundColor: colors.tones.danger.text },
    zero: { backgroundColor: colors.border },
    axisLabel: { position: 'absolute', bottom: 0, width: AXIS_LABEL_WIDTH, fontWeight: '500' },
  }),
);
