import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '../theme/createStyleHook';
import { SPACING } from '../theme/metrics';

interface OverlayProps {
  /** The accessible name of the dialog. */
  label: string;
  position: 'center' | 'flex-end';
  onDismiss: () => void;
  children: ReactNode;
}

/** A modal over a dimmed backdrop. It is open while it is mounted. */
export function Overlay({ label, position, onDismiss, children }: OverlayProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    // Without a native transition, iOS can present the next modal as soon as this one unmounts.
    <Modal
      transparent
      animationType="none"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onDismiss}
    >
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
        onPress={onDismiss}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View
          style={[
            styles.container,
            { justifyContent: position, paddingTop: insets.top + SPACING.screen },
          ]}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    backdrop: { backgroundColor: colors.backdrop },
    container: { flex: 1, pointerEvents: 'box-none' },
  }),
);
