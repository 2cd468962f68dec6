import ArrowRight from 'iconsax-react-nativejs/dist/esm/ArrowRight';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import type { FieldComparison } from '../../i18n/recordFields/createContentComparer';
import { createStyleHook } from '../../theme/createStyleHook';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

/** A field's old value and its new value. */
export function FieldChange({ label, first, second }: FieldComparison): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const before = first || t('history.blank');
  const after = second || t('history.blank');
  return (
    <View
      accessible
      role="group"
      aria-label={t('history.change', { label, before, after })}
      style={styles.change}
    >
      <AppText variant="caption" tone="neutral">
        {label}
      </AppText>
      <View style={styles.values}>
        <AppText tone="neutral" style={styles.text}>
          {before}
        </AppText>
        <View style={styles.after}>
          <View>
            <ArrowRight size={16} color={colors.textSecondary} />
          </View>
          <AppText variant="bodyStrong" style={styles.text}>
            {after}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    change: {
      gap: 2,
      paddingHorizontal: SPACING.gap,
      paddingVertical: SPACING.smallGap,
      borderRadius: RADIUS.icon,
      backgroundColor: colors.inputBackground,
    },
    values: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: SPACING.smallGap,
    },
    after: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: SPACING.smallGap },
    text: { flexShrink: 1 },
  }),
);
