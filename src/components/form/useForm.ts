import { setIn, useFormik, type FormikErrors, type FormikProps, type FormikValues } from 'formik';
import type { ParseKeys, TFunction } from 'i18next';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { ValidationError, type Schema } from 'yup';

import { formatInteger } from '../../domain/numberInput';
import { useServices } from '../../hooks/useServices';
import { translateError } from '../../i18n/translateError';

interface FormOptions<Values, Output> {
  initialValues: Values;
  /** Validates the typed values and casts them to `Output`. Its messages are catalog keys. */
  schema: Schema<Output>;
  /** Returns `cancelled` if the user declined a confirmation. A thrown error is shown inline. */
  onSubmit: (output: Output) => Promise<void | 'cancelled'>;
}

export interface Form<Values> {
  formik: FormikProps<Values>;
  /** Ignores calls while a submission is running, so a double tap saves once. */
  submit: () => Promise<void>;
  /** The translated failure of the last submission. */
  submitError: string | null;
  /** Increases each time validation blocks a submission. */
  blockedSubmitCount: number;
  /** Lets the next navigation skip the discard question. A submission does this by itself. */
  allowExit: () => void;
  isExitAllowed: () => boolean;
}

function translateValidationError(t: TFunction, error: ValidationError): string {
  const { min, max } = error.params ?? {};
  const limits = { min: formatInteger(Number(min)), max: formatInteger(Number(max)) };
  return t(error.message as ParseKeys, { ...limits, defaultValue: t('validation.invalid') });
}

function collectErrors<Values>(t: TFunction, schema: Schema, values: Values): FormikErrors<Values> {
  try {
    schema.validateSync(values, { abortEarly: false });
    return {};
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    // `reduceRight` lets the first error of a field win.
    return error.inner.reduceRight(
      (errors, fieldError) =>
        setIn(errors, fieldError.path ?? '', translateValidationError(t, fieldError)),
      {},
    );
  }
}

export function useForm<Values extends FormikValues, Output>({
  initialValues,
  schema,
  onSubmit,
}: FormOptions<Values, Output>): Form<Values> {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [submitError, setSubmitError] = useState<string | null>(null);
  const [blockedSubmitCount, setBlockedSubmitCount] = useState(0);
  const isSubmittingRef = useRef(false);
  const isExitAllowedRef = useRef(false);
  // Formik's `dirty` compares with these, so they must not follow later changes of the record.
  const [firstValues] = useState(initialValues);

  function reportFailure(message: string): void {
    haptics.playResult('error');
    AccessibilityInfo.announceForAccessibility(message);
  }

  const formik = useFormik<Values>({
    initialValues: firstValues,
    // Formik validates asynchronously, which would render the form twice for each keystroke.
    // It only guards the submission, and `errors` below is derived from the values.
    validateOnChange: false,
    validateOnBlur: false,
    validate: (values) => collectErrors(t, schema, values),
    onSubmit: async (values) => {
      isExitAllowedRef.current = true;
      try {
        const result = await onSubmit(schema.validateSync(values));
        isExitAllowedRef.current = result !== 'cancelled';
      } catch (error) {
        isExitAllowedRef.current = false;
        const message = translateError(t, error);
        reportFailure(message);
        setSubmitError(message);
      }
    },
  });

  const errors = collectErrors(t, schema, formik.values);

  async function submit(): Promise<void> {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    setSubmitError(null);
    await formik.submitForm();
    isSubmittingRef.current = false;
    if (!schema.isValidSync(formik.values)) {
      reportFailure(t('common.checkFields'));
      setBlockedSubmitCount((count) => count + 1);
    }
  }

  return {
    formik: { ...formik, errors, isValid: Object.keys(errors).length === 0 },
    submit,
    submitError,
    blockedSubmitCount,
    allowExit: () => {
      isExitAllowedRef.current = true;
    },
    isExitAllowed: () => isExitAllowedRef.current,
  };
}
