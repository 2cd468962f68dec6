import type { Icon } from 'iconsax-react-nativejs';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import InfoCircle from 'iconsax-react-nativejs/dist/esm/InfoCircle';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import Warning2 from 'iconsax-react-nativejs/dist/esm/Warning2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { RADIUS, SIZE, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

const TONE_ICONS: Record<Tone, Icon> = {
  neutral: InfoCircle,
  accent: InfoCircle,
  info: InfoCircle,
  success: TickCircle,
  warning: Warning2,
  danger: CloseCircle,
};

export interface BannerProps {
  tone: Tone;
  title: string;
  message?: string;
  icon?: Icon;
  action?: { label: string; onPress: () => void };
}

export function Banner({ tone, title, message, icon, action }: BannerProps): ReactElement {
  const { text, background } = useTheme().colors.tones[tone];
  const BannerIcon = icon ?? TONE_ICONS[tone];
  const isUrgent = tone === 'danger' || tone === 'warning';
  return (
    <View
      role={isUrgent ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: background }]}
    >
      <View style={styles.row}>
        <BannerIcon size={24} color={text} variant="Bold" />
        <View style={styles.text}>
          <AppText variant="bodyStrong" tone={tone}>
            {title}
          </AppText>
          {message ? (
            <AppText variant="caption" tone={tone}>
              {message}
            </AppText>
          ) : null}
        </View>
      </View>
      {action && (
        <PressableScale
          label={action.label}
          onPress={action.onPress}
          style={[styles.action, { borderColor: text }]}
        >
          <AppText variant="bodyStrong" tone={tone} align="center">
            {action.label}
          </AppText>
        </PressableScale>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: SPACING.gap,
    borderRadius: RADIUS.control,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  text: { flex: 1, gap: 1 },
  action: {
    minHeight: SIZE.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.gap,
    borderRadius: RADIUS.icon,
    borderWidth: 1,
  },
});
