import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStyleHook } from '../theme/createStyleHook';
import { RADIUS } from '../theme/metrics';

/** One card of rows, with a separator between them. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <View style={styles.separator} />}
          {row}
        </>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    group: { borderRadius: RADIUS.control, backgroundColor: colors.surface },
    separator: { height: 1, marginHorizontal: 14, backgroundColor: colors.border },
  }),
);
