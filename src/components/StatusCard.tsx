import type { Icon } from 'iconsax-react-nativejs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { createStyleHook } from '../theme/createStyleHook';
import { RADIUS, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Badge, type BadgeProps } from './Badge';
import { IconTile } from './IconTile';
import { PressableScale } from './PressableScale';

export interface StatusCardProps {
  icon: Icon;
  title: string;
  status: string;
  caption: string;
  tone: Tone;
  badge?: BadgeProps;
  onPress: () => void;
}

export function StatusCard({
  icon,
  title,
  status,
  caption,
  tone,
  badge,
  onPress,
}: StatusCardProps): ReactElement {
  const styles = useStyles();
  const statusTone = tone === 'neutral' || tone === 'accent' ? undefined : tone;
  const label = [title, status, caption, badge?.label].filter(Boolean).join(', ');
  return (
    <PressableScale label={label} onPress={onPress} style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={icon} tone={tone} size={34} />
        <AppText variant="label" tone="neutral" style={styles.title}>
          {title}
        </AppText>
      </View>
      <View style={styles.body}>
        <AppText variant="value" tone={statusTone}>
          {status}
        </AppText>
        <AppText variant="caption" tone="neutral">
          {caption}
        </AppText>
      </View>
      {badge && <Badge {...badge} />}
    </PressableScale>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    card: {
      flexGrow: 1,
      gap: SPACING.smallGap,
      padding: 14,
      borderRadius: RADIUS.card,
      backgroundColor: colors.surface,
    },
    header: { flexDirection: 'row', alignItems: 'center', gap: 7 },
    title: { flex: 1 },
    body: { gap: 2, marginTop: 2 },
  }),
);
