import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { createStyleHook } from '../theme/createStyleHook';
import { RADIUS, SPACING, TAB_BAR_CLEARANCE } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';

function ToastMessage({ text, isError }: { text?: string; isError: boolean }): ReactElement | null {
  const styles = useStyles();
  const { colors } = useTheme();
  const MessageIcon = isError ? CloseCircle : TickCircle;
  if (!text) return null;
  return (
    <View style={styles.toast}>
      <MessageIcon size={20} variant="Bold" color={colors.tabBarText} />
      <AppText variant="bodyStrong" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => <ToastMessage text={text1} isError={false} />,
  error: ({ text1 }) => <ToastMessage text={text1} isError />,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  // The offset clears both the tab bar and a form's footer.
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={insets.bottom + TAB_BAR_CLEARANCE}
    />
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    toast: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.smallGap,
      maxWidth: '90%',
      pointerEvents: 'none',
      paddingHorizontal: SPACING.card,
      paddingVertical: SPACING.gap,
      borderRadius: RADIUS.card,
      backgroundColor: colors.tabBar,
    },
    text: { flexShrink: 1, color: colors.tabBarText },
  }),
);
