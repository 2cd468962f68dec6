import { useField } from 'formik';
import type { Icon } from 'iconsax-react-nativejs';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { MAX_FONT_SCALE } from '../../theme/typography';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { useFieldError } from './useFieldError';
import { useInputStyles } from './useInputStyles';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'value' | 'onBlur' | 'onFocus'> {
  icon?: Icon;
  /** A unit or a button at the trailing edge. */
  accessory?: ReactNode;
  /** Rewrites the text when the field loses focus. */
  formatOnBlur?: (text: string) => string;
}

export function TextField({
  name,
  label,
  isLabelHidden,
  isOptional,
  hint,
  icon: FieldIcon,
  accessory,
  formatOnBlur,
  onChangeText,
  selectTextOnFocus,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const inputStyles = useInputStyles();
  const { colors, scheme } = useTheme();
  const [{ value }, , { setValue, setTouched }] = useField<string>(name);
  const error = useFieldError(name);
  const [textAtFocus, setTextAtFocus] = useState<string | null>(null);
  const isFocused = textAtFocus !== null;

  function handleBlur(): void {
    setTextAtFocus(null);
    // An empty field gets its error on submit, so that moving through a form raises no alarms.
    if (value.trim() !== '') void setTouched(true, false);
    if (formatOnBlur) void setValue(formatOnBlur(value));
  }

  return (
    <FieldFrame
      name={name}
      label={label}
      isLabelHidden={isLabelHidden}
      isOptional={isOptional}
      hint={hint}
    >
      <View
        style={[
          inputStyles.box,
          inputStyles.row,
          isFocused && inputStyles.focused,
          error !== undefined && inputStyles.invalid,
        ]}
      >
        {FieldIcon && <FieldIcon size={20} color={colors.textSecondary} />}
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={(text) => {
            void setValue(text);
            onChangeText?.(text);
          }}
          onFocus={() => setTextAtFocus(value)}
          // The selection is made after a delay, so in an empty field it could catch typed digits.
          selectTextOnFocus={selectTextOnFocus && (textAtFocus ?? value) !== ''}
          onBlur={handleBlur}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[inputStyles.text, styles.input, inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
        {accessory}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // The box draws the focus ring.
  input: {
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: 12,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 84, textAlignVertical: 'top' },
});
