import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  formatDecimal,
  formatInteger,
  parseDecimalInput,
  parseIntegerInput,
} from '../../domain/numberInput';
import { AppText } from '../AppText';
import { TextField, type TextFieldProps } from './TextField';

const NUMBER_KINDS = {
  integer: { parse: parseIntegerInput, format: formatInteger, inputMode: 'numeric' },
  decimal: { parse: parseDecimalInput, format: formatDecimal, inputMode: 'decimal' },
} as const;

interface NumberFieldProps extends Omit<TextFieldProps, 'accessory' | 'formatOnBlur'> {
  kind?: keyof typeof NUMBER_KINDS;
  unit: string;
}

/** The form value is the typed text. The form's schema casts it to a number. */
export function NumberField({
  kind = 'integer',
  unit,
  ...fieldProps
}: NumberFieldProps): ReactElement {
  const { parse, format, inputMode } = NUMBER_KINDS[kind];
  return (
    <TextField
      inputMode={inputMode}
      selectTextOnFocus
      formatOnBlur={(text) => {
        const value = parse(text);
        return value !== null && value <= Number.MAX_SAFE_INTEGER ? format(value) : text;
      }}
      accessory={
        <AppText variant="caption" tone="neutral">
          {unit}
        </AppText>
      }
      style={styles.input}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({ input: { fontWeight: '700', fontVariant: ['tabular-nums'] } });
