import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '../../theme/createStyleHook';
import { SPACING } from '../../theme/metrics';

interface FormFooterProps {
  /** Reports the height that the footer covers above an open keyboard. */
  onHeightChange?: (height: number) => void;
  children: ReactNode;
}

/** The bar at the bottom of a screen. It stays above the keyboard. */
export function FormFooter({ onHeightChange, children }: FormFooterProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View
        style={[styles.footer, { paddingBottom: insets.bottom + SPACING.gap }]}
        onLayout={(event) => onHeightChange?.(event.nativeEvent.layout.height - insets.bottom)}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    footer: {
      gap: 10,
      paddingHorizontal: SPACING.screen,
      paddingTop: SPACING.gap,
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
  }),
);
