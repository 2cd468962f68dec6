import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import type { FieldComparison } from '../../i18n/recordFields/createContentComparer';
import { SPACING } from '../../theme/metrics';

/** Each label with its one value: the other version has the same value or none. */
export function FieldValues({ fields }: { fields: readonly FieldComparison[] }): ReactElement {
  return (
    <View style={styles.list}>
      {fields.map(({ label, first, second }) => (
        <View key={label} accessible style={styles.row}>
          <AppText variant="caption" tone="neutral" style={styles.text}>
            {label}
          </AppText>
          <AppText style={styles.text}>{first || second}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
  },
  text: { flexShrink: 1 },
});
