import { useField } from 'formik';
import type { ReactElement } from 'react';

import { Toggle } from '../Toggle';

interface ToggleFieldProps {
  name: string;
  label: string;
  description?: string;
}

export function ToggleField({ name, ...toggleProps }: ToggleFieldProps): ReactElement {
  const [{ value }, , { setValue }] = useField<boolean>(name);
  return <Toggle {...toggleProps} value={value} onChange={(isOn) => void setValue(isOn)} />;
}
