import { object, string } from 'yup';

import { isStorableText, optionalText } from './fieldSchemas';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

// Looser than the HTML rule, because Japanese carriers issued addresses with consecutive dots.
const EMAIL_ADDRESS = /^[^\s@]+@[^\s@.,]+(\.[^\s@.,]+)+$/;

export const emailSchema = string()
  .transform((text: unknown) =>
    typeof text === 'string' ? text.normalize('NFKC').trim().toLowerCase() : text,
  )
  .required()
  .max(254, 'validation.email')
  .matches(EMAIL_ADDRESS, { message: 'validation.email', excludeEmptyString: true });

/** A new password. It is never trimmed or normalized. */
export const passwordSchema = string()
  .required()
  .test({
    name: 'length',
    message: 'validation.passwordLength',
    params: { min: MIN_PASSWORD_LENGTH, max: MAX_PASSWORD_LENGTH },
    test: (text) => {
      const length = [...(text ?? '')].length;
      return length === 0 || (length >= MIN_PASSWORD_LENGTH && length <= MAX_PASSWORD_LENGTH);
    },
  })
  .test('storable', 'validation.characters', (text) => isStorableText(text ?? ''));

/** Blank text stays an empty string, which clears the name. */
const nameSchema = optionalText(100)
  .transform((text: unknown) => text ?? '')
  .nonNullable()
  .default('');

export const profileSchema = object({ displayName: nameSchema, businessName: nameSchema });
