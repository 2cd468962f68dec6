import { useEffect, type ReactElement, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

const STAGGER_MS = 45;
const DURATION_MS = 220;

interface FadeInProps {
  /** The position in a staggered group. */
  index?: number;
  /** The vertical distance that the content travels. */
  offset?: number;
  style?: ViewStyle;
  children: ReactNode;
}

/** Animates its content in once. Reanimated skips the animation under Reduce Motion. */
export function FadeIn({ index = 0, offset = 10, style, children }: FadeInProps): ReactElement {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withDelay(index * STAGGER_MS, withTiming(1, { duration: DURATION_MS })));
  }, [index, progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offset }],
  }));

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
