import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { Tone } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { MAX_FONT_SCALE, TYPOGRAPHY, type TextVariant } from '../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** `neutral` is secondary text. Without a tone, the text has the primary colour. */
  tone?: Tone;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  tone,
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const color = tone ? colors.tones[tone].text : colors.textPrimary;
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TYPOGRAPHY[variant], { color, textAlign: align }, style]}
      {...textProps}
    />
  );
}
