import type { Icon } from 'iconsax-react-nativejs';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type ViewProps } from 'react-native';

import type { Colors } from '../theme/colors';
import { createStyleHook } from '../theme/createStyleHook';
import { RADIUS, SIZE, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

type ButtonVariant = 'primary' | 'secondary' | 'neutral' | 'danger' | 'text';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** A primary button shows it in a tile at the trailing edge; the others, before the label. */
  icon?: Icon;
  size?: 'regular' | 'small';
  isLoading?: boolean;
  disabled?: boolean;
  style?: ViewProps['style'];
}

function getButtonColors(
  colors: Colors,
  variant: ButtonVariant,
): { text: string; background: string } {
  return {
    primary: { text: colors.primaryButtonText, background: colors.primaryButton },
    secondary: colors.tones.accent,
    neutral: { text: colors.textPrimary, background: colors.inputBackground },
    danger: colors.tones.danger,
    text: { text: colors.tones.accent.text, background: 'transparent' },
  }[variant];
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: ButtonIcon,
  size = 'regular',
  isLoading = false,
  disabled = false,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { text, background } = getButtonColors(useTheme().colors, variant);
  const hasIconTile = variant === 'primary' && size === 'regular' && ButtonIcon !== undefined;
  const graphic = isLoading ? (
    <ActivityIndicator aria-hidden color={text} />
  ) : (
    ButtonIcon && <ButtonIcon size={20} color={text} variant={hasIconTile ? 'Bold' : 'Linear'} />
  );

  return (
    <PressableScale
      label={label}
      onPress={onPress}
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        styles[size],
        hasIconTile && styles.withIconTile,
        disabled && styles.disabled,
        { backgroundColor: background },
        style,
      ]}
    >
      {!hasIconTile && graphic}
      <AppText
        variant={size === 'small' ? 'bodyStrong' : 'value'}
        align={hasIconTile ? undefined : 'center'}
        style={[styles.label, { color: text }]}
      >
        {label}
      </AppText>
      {hasIconTile && <View style={styles.iconTile}>{graphic}</View>}
    </PressableScale>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.smallGap,
      paddingVertical: 8,
      borderRadius: RADIUS.control,
    },
    regular: { minHeight: SIZE.button, paddingHorizontal: 18 },
    small: { minHeight: SIZE.touchTarget, paddingHorizontal: 14 },
    withIconTile: { justifyContent: 'space-between', paddingRight: 10 },
    disabled: { opacity: 0.45 },
    label: { flexShrink: 1 },
    iconTile: {
      width: 36,
      height: 36,
      borderRadius: RADIUS.icon,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.primaryButtonIcon,
    },
  }),
);
