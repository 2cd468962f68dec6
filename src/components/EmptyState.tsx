import type { Icon } from 'iconsax-react-nativejs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: Icon;
  tone?: Tone;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void; isLoading?: boolean };
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={64} />
      <AppText role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText tone="neutral" align="center">
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.gap,
    paddingVertical: 32,
  },
  title: { marginTop: 10, fontSize: 18 },
  action: { minWidth: 200, marginTop: SPACING.card },
});
