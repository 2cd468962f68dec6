import { useFormikContext } from 'formik';

/** The field's error, once the user has left the field or tried to submit. */
export function useFieldError(name: string): string | undefined {
  const { getFieldMeta, submitCount } = useFormikContext();
  const { error, touched } = getFieldMeta(name);
  return (touched || submitCount > 0) && typeof error === 'string' ? error : undefined;
}
