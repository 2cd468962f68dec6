import type { Icon } from 'iconsax-react-nativejs';
import Car from 'iconsax-react-nativejs/dist/esm/Car';
import GasStation from 'iconsax-react-nativejs/dist/esm/GasStation';
import ReceiptItem from 'iconsax-react-nativejs/dist/esm/ReceiptItem';
import Ticket from 'iconsax-react-nativejs/dist/esm/Ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { PressableScale } from '../../components/PressableScale';
import type { Expense } from '../../domain/records/recordTypes';
import { EXPENSE_CATEGORIES } from '../../domain/records/schemas/workReportSchema';
import { createStyleHook } from '../../theme/createStyleHook';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { useIsCompactLayout } from '../../theme/useIsCompactLayout';

const CATEGORY_ICONS: Record<Expense['category'], Icon> = {
  fuel: GasStation,
  toll: Ticket,
  parking: Car,
  other: ReceiptItem,
};

/** One button a category, so that adding an expense and choosing its category is one tap. */
export function ExpenseCategoryButtons({
  onPress,
}: {
  onPress: (category: Expense['category']) => void;
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();

  return (
    <View style={styles.buttons}>
      {EXPENSE_CATEGORIES.map((category) => {
        const CategoryIcon = CATEGORY_ICONS[category];
        const name = t(`common.expenseCategories.${category}`);
        return (
          <PressableScale
            key={category}
            label={t('workReport.expenses.add', { category: name })}
            onPress={() => onPress(category)}
            style={[styles.button, isCompact && styles.compactButton]}
          >
            <CategoryIcon size={22} color={colors.tones.accent.text} />
            <AppText variant="label" align="center">
              {name}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
    button: {
      flexGrow: 1,
      flexBasis: '20%',
      alignItems: 'center',
      gap: 4,
      paddingVertical: SPACING.gap,
      borderRadius: RADIUS.control,
      backgroundColor: colors.inputBackground,
    },
    compactButton: { flexBasis: '40%' },
  }),
);
