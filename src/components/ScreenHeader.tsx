import { useNavigation } from '@react-navigation/native';
import ArrowLeft2 from 'iconsax-react-nativejs/dist/esm/ArrowLeft2';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { createStyleHook } from '../theme/createStyleHook';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

// The header does not scroll, so large text must leave room for the content.
const MAX_HEADER_FONT_SCALE = 1.3;
// Below this width, the Japanese greeting would wrap at the large size.
const MIN_LARGE_TITLE_WIDTH = 340;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** A root screen has a large title and no back button. */
  isRoot?: boolean;
  /** Icon buttons at the trailing edge. */
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  isRoot = false,
  actions,
}: ScreenHeaderProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const hasLargeTitle = isRoot && width / fontScale >= MIN_LARGE_TITLE_WIDTH;
  return (
    <View style={styles.header}>
      {!isRoot && (
        <IconButton
          label={t('common.back')}
          icon={ArrowLeft2}
          onPress={() => navigation.goBack()}
        />
      )}
      <View style={styles.text}>
        <AppText
          role="heading"
          variant={hasLargeTitle ? 'title' : 'heading'}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="caption"
            tone="neutral"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.gap,
      paddingHorizontal: SPACING.screen,
      paddingVertical: SPACING.gap,
    },
    text: { flex: 1 },
    title: { color: colors.textHeading },
  }),
);
