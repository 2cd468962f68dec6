import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStyleHook } from '../theme/createStyleHook';
import { RADIUS, SIZE, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

interface ToggleProps {
  label: string;
  description?: string;
  /** For a toggle inside a row that already shows the label. */
  isLabelHidden?: boolean;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** An on/off switch whose whole row is the touch target. */
export function Toggle({
  label,
  description,
  isLabelHidden = false,
  value,
  onChange,
}: ToggleProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableScale
      label={label}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {!isLabelHidden && (
        <View style={styles.text}>
          <AppText>{label}</AppText>
          {description ? (
            <AppText variant="caption" tone="neutral">
              {description}
            </AppText>
          ) : null}
        </View>
      )}
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </PressableScale>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.gap,
      minHeight: SIZE.touchTarget,
    },
    text: { flex: 1 },
    track: {
      width: 50,
      padding: 3,
      alignItems: 'flex-start',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.selectionBorder,
    },
    trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
    thumb: {
      width: 24,
      height: 24,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.toggleThumb,
    },
  }),
);
