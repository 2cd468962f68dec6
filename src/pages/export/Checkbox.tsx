import Stop from 'iconsax-react-nativejs/dist/esm/Stop';
import TickSquare from 'iconsax-react-nativejs/dist/esm/TickSquare';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '../../components/AppText';
import { PressableScale } from '../../components/PressableScale';
import { createStyleHook } from '../../theme/createStyleHook';
import { RADIUS, SIZE, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  /** The width that it needs at the normal text size. It grows to fill its wrapping row. */
  minWidth: number;
  onPress: () => void;
}

export function Checkbox({ label, isChecked, minWidth, onPress }: CheckboxProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <PressableScale
      label={label}
      role="checkbox"
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.checkbox, isChecked && styles.checked, { width: minWidth * fontScale }]}
    >
      {isChecked ? (
        <TickSquare size={22} variant="Bold" color={colors.tones.accent.text} />
      ) : (
        <Stop size={22} color={colors.textSecondary} />
      )}
      <AppText variant="bodyStrong" style={styles.label}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    checkbox: {
      flexDirection: 'row',
      flexGrow: 1,
      alignItems: 'center',
      gap: SPACING.smallGap,
      maxWidth: '100%',
      minHeight: SIZE.touchTarget,
      paddingHorizontal: 10,
      paddingVertical: 6,
      borderRadius: RADIUS.icon,
      backgroundColor: colors.inputBackground,
    },
    checked: { backgroundColor: colors.tones.accent.background },
    label: { flexShrink: 1 },
  }),
);
