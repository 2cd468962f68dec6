import type { Icon } from 'iconsax-react-nativejs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { createStyleHook } from '../theme/createStyleHook';
import { RADIUS, SIZE } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

interface IconButtonProps {
  label: string;
  icon: Icon;
  onPress: () => void;
  tone?: Tone;
  /** `surface` sits on the screen background, `raised` on an input, `plain` has no fill. */
  variant?: 'surface' | 'raised' | 'plain';
  badgeCount?: number;
  disabled?: boolean;
}

export function IconButton({
  label,
  icon: ButtonIcon,
  onPress,
  tone,
  variant = 'surface',
  badgeCount = 0,
  disabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <PressableScale
      label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, styles[variant], disabled && styles.disabled]}
    >
      <ButtonIcon size={21} color={tone ? colors.tones[tone].text : colors.textPrimary} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <AppText variant="small" maxFontSizeMultiplier={1.2} style={styles.badgeText}>
            {badgeCount > 99 ? '99+' : badgeCount}
          </AppText>
        </View>
      )}
    </PressableScale>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    button: {
      width: SIZE.touchTarget,
      height: SIZE.touchTarget,
      borderRadius: RADIUS.pill,
      alignItems: 'center',
      justifyContent: 'center',
    },
    surface: { backgroundColor: colors.surface },
    raised: { backgroundColor: colors.raisedSurface },
    plain: {},
    disabled: { opacity: 0.35 },
    badge: {
      position: 'absolute',
      top: -3,
      right: -3,
      minWidth: 19,
      paddingHorizontal: 5,
      paddingVertical: 2,
      borderRadius: RADIUS.pill,
      alignItems: 'center',
      backgroundColor: colors.accent,
    },
    badgeText: { color: colors.textOnAccent },
  }),
);
