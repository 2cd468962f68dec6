import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '../theme/createStyleHook';
import { RADIUS, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { ConfirmProvider } from './ConfirmProvider';
import { FadeIn } from './FadeIn';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

interface BottomSheetProps {
  title: string;
  onClose: () => void;
  /** Fixed below the scrolling content, so that it stays above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Open while it is mounted. It covers toasts, so its content shows errors inline. */
export function BottomSheet({ title, onClose, footer, children }: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} position="flex-end" onDismiss={onClose}>
      <ConfirmProvider>
        <FadeIn offset={48} style={styles.sheet}>
          <View style={styles.header}>
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton
              label={t('common.close')}
              icon={CloseCircle}
              variant="plain"
              tone="neutral"
              onPress={onClose}
            />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          <View style={[styles.footer, { paddingBottom: insets.bottom + SPACING.gap }]}>
            {footer}
          </View>
        </FadeIn>
      </ConfirmProvider>
    </Overlay>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    sheet: {
      flexShrink: 1,
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      backgroundColor: colors.surface,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: SPACING.screen,
      paddingRight: 10,
      paddingVertical: 10,
    },
    title: { flex: 1, color: colors.textHeading },
    content: { gap: SPACING.gap, paddingHorizontal: SPACING.screen },
    footer: { gap: SPACING.smallGap, paddingHorizontal: SPACING.screen, paddingTop: SPACING.gap },
  }),
);
