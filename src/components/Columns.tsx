import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompactLayout } from '../theme/useIsCompactLayout';

/** Equal-width columns, stacked when large text leaves too little width. */
export function Columns({ children }: { children: ReactNode }): ReactElement {
  const isCompact = useIsCompactLayout();
  return (
    <View style={[styles.container, !isCompact && styles.row]}>
      {Children.map(children, (child) =>
        child ? <View style={!isCompact && styles.column}>{child}</View> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 10 },
  row: { flexDirection: 'row' },
  column: { flex: 1, minWidth: 0 },
});
