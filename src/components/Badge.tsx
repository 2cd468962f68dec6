import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';

export interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = 'neutral' }: BadgeProps): ReactElement {
  const { background } = useTheme().colors.tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      <AppText variant="small" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: RADIUS.icon,
  },
  label: { fontSize: 12, lineHeight: 16 },
});
