import { useFormikContext } from 'formik';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { NumberField } from '../../components/form/NumberField';
import { SelectField } from '../../components/form/SelectField';
import { IconButton } from '../../components/IconButton';
import { Section } from '../../components/Section';
import { parseIntegerInput } from '../../domain/numberInput';
import type { Expense } from '../../domain/records/recordTypes';
import {
  EXPENSE_CATEGORIES,
  MAX_EXPENSE_COUNT,
} from '../../domain/records/schemas/workReportSchema';
import { sumExpenses } from '../../domain/workReport/totals';
import { useFormatter } from '../../i18n/useFormatter';
import { SPACING } from '../../theme/metrics';
import { useIsCompactLayout } from '../../theme/useIsCompactLayout';
import { ExpenseCategoryButtons } from './ExpenseCategoryButtons';
import type { ReportFormValues } from './reportForm';

export function ExpensesSection(): ReactElement {
  const { t } = useTranslation();
  const { formatYen } = useFormatter();
  const {
    values: { expenses },
    setFieldValue,
  } = useFormikContext<ReportFormValues>();
  const fieldStyle = useIsCompactLayout() ? styles.compactField : styles.field;
  const [addedIndex, setAddedIndex] = useState<number | null>(null);
  const totalYen = sumExpenses(
    expenses.map(({ category, amountYen }) => ({
      category,
      amountYen: parseIntegerInput(amountYen) ?? 0,
    })),
  );
  const categoryOptions = EXPENSE_CATEGORIES.map((value) => ({
    value,
    label: t(`common.expenseCategories.${value}`),
  }));
  const hasTotal = expenses.length > 0 && Number.isSafeInteger(totalYen);

  function addExpense(category: Expense['category']): void {
    setAddedIndex(expenses.length);
    void setFieldValue('expenses', [...expenses, { category, amountYen: '' }]);
  }

  return (
    <Section
      title={t('workReport.sections.expenses')}
      detail={
        hasTotal ? t('workReport.expenses.total', { amount: formatYen(totalYen) }) : undefined
      }
    >
      <Card>
        {expenses.map(({ category }, index) => {
          const label = t(`common.expenseCategories.${category}`);
          return (
            <View key={index} style={styles.row}>
              <View style={styles.fields}>
                <View style={fieldStyle}>
                  <SelectField
                    name={`expenses[${index}].category`}
                    label={t('workReport.expenses.category')}
                    isLabelHidden
                    options={categoryOptions}
                  />
                </View>
                <View style={fieldStyle}>
                  <NumberField
                    name={`expenses[${index}].amountYen`}
                    label={label}
                    isLabelHidden
                    unit={t('workReport.units.yen')}
                    placeholder="0"
                    autoFocus={index === addedIndex}
                  />
                </View>
              </View>
              <View style={styles.remove}>
                <IconButton
                  label={t('workReport.expenses.remove', { category: label })}
                  icon={Trash}
                  variant="plain"
                  tone="neutral"
                  onPress={() =>
                    void setFieldValue(
                      'expenses',
                      expenses.filter((_, otherIndex) => otherIndex !== index),
                    )
                  }
                />
              </View>
            </View>
          );
        })}
        {expenses.length < MAX_EXPENSE_COUNT && <ExpenseCategoryButtons onPress={addExpense} />}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 4, marginRight: -SPACING.smallGap },
  fields: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  field: { flexGrow: 1, flexBasis: 120 },
  compactField: { width: '100%' },
  remove: { paddingTop: 4 },
});
