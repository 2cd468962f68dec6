import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStyleHook } from '../theme/createStyleHook';
import { RADIUS, SIZE, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  /** What the chip sits on, which decides its unselected fill. */
  parent?: 'card' | 'screen';
  dotColor?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'button',
  parent = 'card',
  dotColor,
}: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableScale
      label={label}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[styles.chip, styles[parent], isSelected && styles.selected]}
    >
      {dotColor ? <View style={[styles.dot, { backgroundColor: dotColor }]} /> : null}
      <AppText
        variant="label"
        numberOfLines={1}
        style={[styles.label, isSelected && styles.selectedLabel]}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={styles.group}>{children}</View>;
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.smallGap },
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      minHeight: SIZE.touchTarget,
      minWidth: SIZE.touchTarget,
      maxWidth: '100%',
      paddingHorizontal: 14,
      borderRadius: RADIUS.pill,
    },
    card: { backgroundColor: colors.inputBackground },
    screen: { backgroundColor: colors.surface },
    selected: { backgroundColor: colors.primaryButton },
    label: { flexShrink: 1 },
    selectedLabel: { color: colors.primaryButtonText },
    dot: { width: 8, height: 8, borderRadius: RADIUS.pill },
  }),
);
