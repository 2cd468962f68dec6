import Stop from 'iconsax-react-nativejs/dist/esm/Stop';
import TickSquare from 'iconsax-react-nativejs/dist/esm/TickSquare';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { PressableScale } from '../../components/PressableScale';
import { createStyleHook } from '../../theme/createStyleHook';
import { RADIUS, SIZE, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onPress: () => void;
}

/** In a wrapping row, two share a line unless their labels need more width. */
export function Checkbox({ label, isChecked, onPress }: CheckboxProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <PressableScale
      label={label}
      role="checkbox"
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.checkbox, isChecked && styles.checked]}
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
      minWidth: '48%',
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
