import { useField } from 'formik';
import ArrowDown2 from 'iconsax-react-nativejs/dist/esm/ArrowDown2';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';

import { createStyleHook } from '../../theme/createStyleHook';
import { RADIUS, SIZE, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from '../AppText';
import { PressableScale } from '../PressableScale';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { useFieldError } from './useFieldError';
import { useInputStyles } from './useInputStyles';

export interface SelectOption<Value extends string> {
  value: Value;
  label: string;
}

interface SelectFieldProps<Value extends string> extends FieldProps {
  options: SelectOption<Value>[];
  /** Called after the form value has been set. */
  onChange?: (value: Value) => void;
}

export function SelectField<Value extends string>({
  options,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const [{ value }, , { setValue }] = useField<Value | null>(fieldProps.name);
  const error = useFieldError(fieldProps.name);
  const dropdownRef = useRef<IDropdownRef>({ open: () => {}, close: () => {} });
  const selectedLabel = options.find((option) => option.value === value)?.label;
  const text = selectedLabel ?? t('common.select');

  async function selectOption(option: SelectOption<Value>): Promise<void> {
    await setValue(option.value);
    onChange?.(option.value);
  }

  return (
    <FieldFrame {...fieldProps}>
      <View>
        {/* The library's own trigger has no role, so it only anchors the list behind our button. */}
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.anchor]}>
          <Dropdown
            ref={dropdownRef}
            data={options}
            value={value}
            labelField="label"
            valueField="value"
            autoScroll={false}
            style={styles.dropdown}
            containerStyle={styles.list}
            activeColor={colors.tones.accent.background}
            onChange={(option: SelectOption<Value>) => void selectOption(option)}
            renderItem={(option: SelectOption<Value>, isSelected) => (
              <View
                accessible
                role="radio"
                aria-label={option.label}
                aria-checked={isSelected}
                style={[inputStyles.row, styles.option]}
              >
                <AppText style={styles.optionLabel}>{option.label}</AppText>
                {isSelected && (
                  <TickCircle size={18} variant="Bold" color={colors.tones.accent.text} />
                )}
              </View>
            )}
          />
        </View>
        <PressableScale
          label={`${fieldProps.label}, ${text}`}
          onPress={() => {
            Keyboard.dismiss();
            dropdownRef.current.open();
          }}
          style={[inputStyles.box, inputStyles.row, error !== undefined && inputStyles.invalid]}
        >
          <AppText
            numberOfLines={2}
            style={[inputStyles.text, !selectedLabel && inputStyles.placeholder]}
          >
            {text}
          </AppText>
          <ArrowDown2 size={16} color={colors.textSecondary} />
        </PressableScale>
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    anchor: { opacity: 0 },
    dropdown: { height: SIZE.input },
    list: {
      marginTop: 4,
      overflow: 'hidden',
      borderRadius: RADIUS.control,
      borderWidth: 1,
      borderColor: colors.selectionBorder,
      backgroundColor: colors.surface,
    },
    option: { minHeight: SIZE.input, paddingHorizontal: 14, paddingVertical: SPACING.smallGap },
    optionLabel: { flex: 1 },
  }),
);
