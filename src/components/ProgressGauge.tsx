import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line } from 'react-native-svg';

import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';

// The drawing is centred on the origin of a 100 × 100 view box.
const TICKS_PER_TURN = 48;
const TICK_INNER_RADIUS = 45;
const TICK_OUTER_RADIUS = 49;
const RING_RADIUS = 36.5;
const RING_WIDTH = 8;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
// The text has to fit inside the ring, so the ring's size sets the font size.
const VALUE_FONT_RATIO = 0.2;
const MAX_CAPTION_FONT_SCALE = 1.2;

interface ProgressGaugeProps {
  /** The accessible name, which includes the value. */
  label: string;
  /** From 0 to 1. A greater value fills the ring. */
  progress: number;
  color: string;
  value: string;
  caption: string;
  size: number;
  /** The ticks from this fraction of the ring onward mark a warning range. */
  warningFrom?: number;
}

export const ProgressGauge = memo(function ProgressGauge({
  label,
  progress,
  color,
  value,
  caption,
  size,
  warningFrom = 1,
}: ProgressGaugeProps): ReactElement {
  const { colors } = useTheme();
  const fraction = Math.min(1, progress);
  const fontSize = Math.round(size * VALUE_FONT_RATIO);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={[styles.gauge, { width: size, height: size }]}
    >
      <Svg width={size} height={size} viewBox="-50 -50 100 100" style={StyleSheet.absoluteFill}>
        {Array.from({ length: TICKS_PER_TURN }, (_, index) => (
          <Line
            key={index}
            y1={-TICK_INNER_RADIUS}
            y2={-TICK_OUTER_RADIUS}
            transform={`rotate(${(index / TICKS_PER_TURN) * 360})`}
            stroke={
              index / TICKS_PER_TURN >= warningFrom ? colors.tones.warning.text : colors.border
            }
            strokeWidth={1.2}
            strokeLinecap="round"
          />
        ))}
        <G fill="none" strokeWidth={RING_WIDTH} transform="rotate(-90)">
          <Circle r={RING_RADIUS} stroke={colors.inputBackground} />
          <Circle
            r={RING_RADIUS}
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={[RING_LENGTH * fraction, RING_LENGTH]}
          />
        </G>
      </Svg>
      <AppText
        variant="figure"
        maxFontSizeMultiplier={1}
        style={{ fontSize, lineHeight: fontSize + 4 }}
      >
        {value}
      </AppText>
      <AppText variant="caption" tone="neutral" maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}>
        {caption}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({ gauge: { alignItems: 'center', justifyContent: 'center' } });
