import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStyleHook } from '../theme/createStyleHook';
import { RADIUS, SIZE, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

interface OptionListProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string; description?: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A single choice as rows, for a card or a sheet. */
export function OptionList<Value extends string>({
  label,
  options,
  value,
  onChange,
}: OptionListProps<Value>): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.list}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.value}
            label={[option.label, option.description].filter(Boolean).join(', ')}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <View style={styles.text}>
              <AppText variant="bodyStrong">{option.label}</AppText>
              {option.description ? (
                <AppText variant="caption" tone="neutral">
                  {option.description}
                </AppText>
              ) : null}
            </View>
            {isSelected && <TickCircle size={22} variant="Bold" color={colors.tones.accent.text} />}
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    list: { gap: SPACING.smallGap },
    option: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.gap,
      minHeight: SIZE.input,
      paddingHorizontal: 14,
      paddingVertical: 10,
      borderRadius: RADIUS.control,
      backgroundColor: colors.inputBackground,
    },
    selected: { backgroundColor: colors.tones.accent.background },
    text: { flex: 1 },
  }),
);
