import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { createStyleHook } from '../theme/createStyleHook';
import { RADIUS, SPACING } from '../theme/metrics';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    card: {
      gap: SPACING.gap,
      padding: SPACING.card,
      borderRadius: RADIUS.card,
      backgroundColor: colors.surface,
    },
  }),
);
