import type { TFunction } from 'i18next';

import { errors } from './en/errors';

function isErrorKey(code: unknown): code is keyof typeof errors {
  return typeof code === 'string' && code in errors;
}

/** The text for an error's `code`. API errors and storage errors both carry one. */
export function translateError(t: TFunction, error: unknown): string {
  const code = typeof error === 'object' && error !== null && 'code' in error ? error.code : null;
  return t(`errors.${isErrorKey(code) ? code : 'unknown'}`);
}
