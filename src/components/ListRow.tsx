import type { Icon } from 'iconsax-react-nativejs';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { createStyleHook } from '../theme/createStyleHook';
import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Badge, type BadgeProps } from './Badge';
import { IconTile } from './IconTile';
import { PressableScale } from './PressableScale';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: Icon;
  tone?: Tone;
  /** Text at the trailing edge, such as an amount or the current setting. */
  value?: string;
  badges?: (BadgeProps | undefined)[];
  /** Replaces the chevron. It is outside the pressable area, so it can be a control. */
  accessory?: ReactNode;
  onPress?: () => void;
}

/** A card when alone, and one row of a card inside `ListGroup`. */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  value,
  badges = [],
  accessory,
  onPress,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const visibleBadges = badges.filter((badge) => badge !== undefined);
  const label = [title, subtitle, value, ...visibleBadges.map((badge) => badge.label)]
    .filter(Boolean)
    .join(', ');

  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.body}>
        <View style={styles.text}>
          <AppText variant="bodyStrong">{title}</AppText>
          {subtitle ? (
            <AppText variant="caption" tone="neutral" numberOfLines={3}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {value ? <AppText variant="body">{value}</AppText> : null}
        {visibleBadges.length > 0 && (
          <View style={styles.badges}>
            {visibleBadges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </View>
        )}
      </View>
      {onPress && !accessory && <ArrowRight2 size={16} color={colors.textSecondary} />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <PressableScale label={label} onPress={onPress} style={styles.content}>
          {content}
        </PressableScale>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
    </View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: RADIUS.control,
      backgroundColor: colors.surface,
    },
    content: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.gap,
      minHeight: 56,
      paddingHorizontal: 14,
      paddingVertical: SPACING.gap,
    },
    // The value and the badges wrap below the text when the row is too narrow for both.
    body: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: SPACING.smallGap,
      rowGap: 6,
    },
    text: { flexGrow: 1, flexShrink: 1, gap: 1 },
    badges: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: 4 },
    accessory: { paddingRight: 14 },
  }),
);
