import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createStyleHook } from '../theme/createStyleHook';
import { RADIUS, SPACING } from '../theme/metrics';

/** Pulsing cards that stand for content while it loads, one per entry of `heights`. */
export function Skeleton({ heights }: { heights: readonly number[] }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const opacity = useSharedValue(1);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);

  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, animatedStyle]}
    >
      {heights.map((height, index) => (
        <View key={index} style={[styles.card, { height }]}>
          <View style={[styles.line, styles.shortLine]} />
          <View style={styles.line} />
        </View>
      ))}
    </Animated.View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    list: { gap: SPACING.gap },
    card: {
      gap: 10,
      padding: SPACING.card,
      borderRadius: RADIUS.card,
      backgroundColor: colors.surface,
    },
    line: { width: '75%', height: 12, borderRadius: RADIUS.pill, backgroundColor: colors.border },
    shortLine: { width: '40%' },
  }),
);
