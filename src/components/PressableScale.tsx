import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

interface PressableScaleProps extends Omit<PressableProps, 'style' | 'children'> {
  /** The accessible name. */
  label: string;
  style?: ViewProps['style'];
  children: ReactNode;
}

/** The base of every control: an accessible name, a role and press feedback. */
export function PressableScale({
  label,
  style,
  role = 'button',
  ...pressableProps
}: PressableScaleProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressed && !isMotionReduced && styles.scaled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8 },
  scaled: { transform: [{ scale: 0.98 }] },
});
