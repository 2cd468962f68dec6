import { number, setLocale, string, type NumberSchema, type Schema, type StringSchema } from 'yup';

import { getInstantDate, isInstant, isIsoDate, isTimeOfDay } from '../dates';
import { parseDecimalInput, parseIntegerInput } from '../numberInput';

// Every message is a catalog key, which `useForm` translates with the error's parameters.
setLocale({
  mixed: {
    default: 'validation.invalid',
    notType: 'validation.invalid',
    oneOf: 'validation.invalid',
    defined: 'validation.required',
    notNull: 'validation.required',
    required: 'validation.required',
  },
  number: { min: 'validation.min', max: 'validation.max', integer: 'validation.integer' },
  array: { min: 'validation.required', max: 'validation.maxItems' },
});

// PostgreSQL's jsonb cannot hold U+0000 or an unpaired surrogate.
export function isStorableText(text: string): boolean {
  return !text.includes('\0') && !/[\uD800-\uDFFF]/u.test(text);
}

/** Trimmed text of at most `max` code points. Blank text becomes null. */
export function optionalText(max: number): StringSchema<string | null | undefined> {
  return string()
    .transform((text: unknown) => (typeof text === 'string' ? text.trim() || null : text))
    .nullable()
    .test({
      name: 'maxLength',
      message: 'validation.maxLength',
      params: { max },
      test: (text) => text == null || [...text].length <= max,
    })
    .test('storable', 'validation.characters', (text) => text == null || isStorableText(text));
}

export function requiredText(max: number): StringSchema<string> {
  return optionalText(max)
    .required()
    .test('notBlank', 'validation.required', (text) => text?.trim() !== '');
}

/** An integer from 0 to `max`, cast from typed text. Blank text becomes null. */
export function optionalInteger(max: number): NumberSchema<number | null | undefined> {
  return number()
    .transform((value, input) => (typeof input === 'string' ? parseIntegerInput(input) : value))
    .typeError('validation.integer')
    .integer()
    .min(0)
    .max(max)
    .nullable();
}

/** A decimal from 0 to `max`, cast from typed text. Blank text becomes null. */
export function optionalDecimal(max: number): NumberSchema<number | null | undefined> {
  return number()
    .transform((value, input) => (typeof input === 'string' ? parseDecimalInput(input) : value))
    .typeError('validation.decimal')
    .min(0)
    .max(max)
    .nullable();
}

export function requiredChoice<Choice extends string>(
  choices: readonly Choice[],
): StringSchema<Choice> {
  return string().oneOf(choices).required('validation.choose');
}

function optionalFormat(
  isValid: (text: string) => boolean,
): StringSchema<string | null | undefined> {
  return string()
    .nullable()
    .test('format', 'validation.invalid', (text) => text == null || isValid(text));
}

/** For a field that does not apply: casting clears it, and strict validation refuses a value. */
export function forbidValue<Field extends Schema>(field: Field): Field {
  return field.transform(() => null).test('absent', 'validation.invalid', (value) => value == null);
}

export function isUuid(text: string): boolean {
  return /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/.test(text);
}

/** The years 2000 to 2999. Another year is a typing error or a date in an era calendar. */
function isSupportedDate(text: string): boolean {
  return text.startsWith('2') && isIsoDate(text);
}

export const optionalUuid = optionalFormat(isUuid);
export const optionalDate = optionalFormat(isSupportedDate);
export const optionalInstant = optionalFormat(
  (text) => isInstant(text) && isSupportedDate(getInstantDate(text)),
);
export const optionalTimeOfDay = optionalFormat(isTimeOfDay);
