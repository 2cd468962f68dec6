import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStyleHook } from '../theme/createStyleHook';
import { AppText } from './AppText';

/** A plate number, drawn as the black plate of a commercial kei vehicle. */
export function PlateBadge({ plate }: { plate: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.plate}>
      <View style={styles.rim}>
        <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.text}>
          {plate}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    plate: { flexShrink: 1, padding: 2, borderRadius: 8, backgroundColor: colors.plateBackground },
    rim: {
      paddingHorizontal: 8,
      paddingVertical: 3,
      borderRadius: 6,
      borderWidth: 1,
      borderColor: colors.plateText,
    },
    text: { color: colors.plateText },
  }),
);
