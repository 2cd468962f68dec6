import { StyleSheet } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';
import { RADIUS, SIZE, SPACING } from '../../theme/metrics';

/** The box that text, date and select fields share. */
export const useInputStyles = createStyleHook((colors) =>
  StyleSheet.create({
    box: {
      minHeight: SIZE.input,
      paddingHorizontal: SPACING.gap,
      borderRadius: RADIUS.control,
      borderWidth: 2,
      borderColor: 'transparent',
      backgroundColor: colors.inputBackground,
    },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.smallGap },
    focused: { borderColor: colors.accent, backgroundColor: colors.surface },
    invalid: { borderColor: colors.tones.danger.text },
    text: { flex: 1, fontSize: 16, fontWeight: '500', color: colors.textPrimary },
    placeholder: { color: colors.textSecondary },
  }),
);
