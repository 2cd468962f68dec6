import { useField } from 'formik';
import ArrowDown2 from 'iconsax-react-nativejs/dist/esm/ArrowDown2';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';

import { useServices } from '../../hooks/useServices';
import { createStyleHook } from '../../theme/createStyleHook';
import { RADIUS, SIZE, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { OptionList } from '../OptionList';
import { PressableScale } from '../PressableScale';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { useFieldError } from './useFieldError';
import { useInputStyles } from './useInputStyles';

interface SelectOption<Value extends string> {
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
  const { systemSettings } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;
  const text = selectedLabel ?? t('common.select');

  async function openOptions(): Promise<void> {
    Keyboard.dismiss();
    // VoiceOver reads the dropdown's list as one element, so it could not choose an option there.
    if (await systemSettings.isScreenReaderEnabled()) setIsSheetOpen(true);
    else dropdownRef.current.open();
  }

  async function selectValue(selected: Value): Promise<void> {
    setIsSheetOpen(false);
    await setValue(selected);
    onChange?.(selected);
  }

  return (
    <FieldFrame {...fieldProps}>
      <View>
        {/* The library's own trigger has no role, so it stays hidden behind our button. */}
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.anchor]}>
          <Dropdown
            ref={dropdownRef}
            data={options}
            value={value}
            labelField="label"
            valueField="value"
            // The default mode misplaces the list under Android's edge-to-edge layout.
            mode="modal"
            backgroundColor={colors.backdrop}
            autoScroll={false}
            style={styles.dropdown}
            containerStyle={styles.list}
            activeColor={colors.tones.accent.background}
            onChange={(option: SelectOption<Value>) => void selectValue(option.value)}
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
          onPress={() => void openOptions()}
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
      {isSheetOpen && (
        <BottomSheet title={fieldProps.label} onClose={() => setIsSheetOpen(false)}>
          <OptionList
            label={fieldProps.label}
            options={options}
            value={value}
            onChange={(selected) => void selectValue(selected)}
          />
        </BottomSheet>
      )}
    </FieldFrame>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    anchor: { opacity: 0 },
    dropdown: { height: SIZE.input },
    list: {
      minWidth: 260,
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
