import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../hooks/useServices';
import type { Tone } from '../theme/colors';
import { createStyleHook } from '../theme/createStyleHook';
import { RADIUS, SIZE } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  /** Fills the segment while it is selected. */
  tone?: Tone;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** What the control sits on, which decides the track's fill. */
  parent?: 'card' | 'screen';
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  parent = 'card',
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { haptics } = useServices();

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, styles[parent]]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const selectedColors = option.tone
          ? { background: colors.tones[option.tone].text, text: colors.textOnTone }
          : { background: colors.raisedSurface, text: colors.textPrimary };
        return (
          <PressableScale
            key={option.label}
            label={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              haptics.playSelection();
              onChange(option.value);
            }}
            style={[
              styles.segment,
              isSelected && { backgroundColor: selectedColors.background },
              isSelected && !option.tone && styles.outlined,
            ]}
          >
            <AppText
              variant="label"
              align="center"
              style={{ color: isSelected ? selectedColors.text : colors.textSecondary }}
            >
              {option.label}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    track: { flexDirection: 'row', padding: 3, borderRadius: RADIUS.control },
    card: { backgroundColor: colors.inputBackground },
    screen: { backgroundColor: colors.screenTrack },
    segment: {
      flex: 1,
      minWidth: SIZE.touchTarget,
      minHeight: SIZE.touchTarget,
      justifyContent: 'center',
      paddingHorizontal: 2,
      borderRadius: RADIUS.control - 3,
      borderWidth: 1,
      borderColor: 'transparent',
    },
    outlined: { borderColor: colors.selectionBorder },
  }),
);
