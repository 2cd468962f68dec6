import { getIn, useFormikContext } from 'formik';

/** The field's error, once the user has left the field or tried to submit. */
export function useFieldError(name: string): string | undefined {
  const { errors, touched, submitCount } = useFormikContext();
  const error: unknown = getIn(errors, name);
  return (getIn(touched, name) || submitCount > 0) && typeof error === 'string' ? error : undefined;
}
