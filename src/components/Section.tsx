import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';

interface SectionProps {
  title: string;
  /** Short text at the trailing edge of the title, such as a count. */
  detail?: string;
  children?: ReactNode;
}

export function Section({ title, detail, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText role="heading" variant="label" tone="neutral" style={styles.title}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="label" tone="neutral">
            {detail}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.smallGap, marginTop: SPACING.smallGap },
  header: { flexDirection: 'row', gap: SPACING.smallGap, paddingHorizontal: 4 },
  title: { flex: 1 },
});
