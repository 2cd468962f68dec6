import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { PressableScale } from '../../components/PressableScale';
import { COLORS, type ColorScheme } from '../../theme/colors';
import { createStyleHook } from '../../theme/createStyleHook';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme, type AppearanceSetting } from '../../theme/ThemeProvider';

interface AppearanceOptionProps {
  appearance: AppearanceSetting;
  isSelected: boolean;
  onPress: () => void;
}

/** A miniature of Home in one colour scheme. */
function SchemeThumbnail({ scheme }: { scheme: ColorScheme }): ReactElement {
  const styles = useStyles();
  const { background, surface, primaryButton, tabBar } = COLORS[scheme];
  return (
    <View style={[styles.thumbnail, { backgroundColor: background }]}>
      <View style={[styles.miniCard, { backgroundColor: surface }]}>
        <View style={[styles.miniBar, { backgroundColor: primaryButton }]} />
      </View>
      <View style={[styles.miniCard, { backgroundColor: surface }]} />
      <View style={[styles.miniBar, { backgroundColor: tabBar }]} />
    </View>
  );
}

export function AppearanceOption({
  appearance,
  isSelected,
  onPress,
}: AppearanceOptionProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const label = t(`settings.appearance.${appearance}`);
  const schemes: ColorScheme[] = appearance === 'system' ? ['light', 'dark'] : [appearance];

  return (
    <PressableScale
      label={label}
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.option}
    >
      <View style={[styles.frame, isSelected && styles.selectedFrame]}>
        {schemes.map((scheme) => (
          <SchemeThumbnail key={scheme} scheme={scheme} />
        ))}
      </View>
      <View style={styles.caption}>
        {isSelected && <TickCircle size={16} variant="Bold" color={colors.tones.accent.text} />}
        <AppText variant="label" tone={isSelected ? 'accent' : 'neutral'}>
          {label}
        </AppText>
      </View>
    </PressableScale>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    option: { gap: SPACING.smallGap },
    frame: {
      flexDirection: 'row',
      height: 124,
      overflow: 'hidden',
      borderRadius: RADIUS.control,
      borderWidth: 2,
      borderColor: colors.border,
    },
    selectedFrame: { borderColor: colors.accent },
    thumbnail: { flex: 1, gap: 6, padding: 8 },
    miniCard: { flex: 1, justifyContent: 'flex-end', padding: 5, borderRadius: 7 },
    miniBar: { height: 10, borderRadius: RADIUS.pill },
    caption: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 4 },
  }),
);
