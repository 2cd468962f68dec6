import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { createStyleHook } from '../theme/createStyleHook';
import { RADIUS, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Button } from './Button';
import { FadeIn } from './FadeIn';
import { IconTile } from './IconTile';
import { Overlay } from './Overlay';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** With `danger`, cancelling is the prominent choice. */
  tone?: 'warning' | 'danger';
}

interface ConfirmDialogProps extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  tone = 'warning',
  onAnswer,
}: ConfirmDialogProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const isDangerous = tone === 'danger';
  return (
    <Overlay label={title} position="center" onDismiss={() => onAnswer(false)}>
      <FadeIn style={styles.dialog}>
        <ScrollView
          contentContainerStyle={styles.content}
          alwaysBounceVertical={false}
          tabIndex={0}
        >
          <IconTile icon={Danger} tone={tone} size={48} />
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText tone="neutral">{message}</AppText>
        </ScrollView>
        <View style={styles.buttons}>
          <Button
            label={confirmLabel}
            variant={isDangerous ? 'danger' : 'primary'}
            onPress={() => onAnswer(true)}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant={isDangerous ? 'primary' : 'neutral'}
            onPress={() => onAnswer(false)}
          />
        </View>
      </FadeIn>
    </Overlay>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    dialog: {
      flexShrink: 1,
      marginHorizontal: SPACING.screen,
      marginBottom: 40,
      borderRadius: RADIUS.sheet,
      backgroundColor: colors.surface,
    },
    content: { gap: 10, padding: SPACING.screen, paddingBottom: 10 },
    buttons: { gap: SPACING.smallGap, padding: SPACING.screen, paddingTop: SPACING.smallGap },
  }),
);
