import { useField } from 'formik';
import type { ReactElement } from 'react';

import { SegmentedControl, type SegmentOption } from '../SegmentedControl';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface SegmentedFieldProps<Value> extends FieldProps {
  options: readonly SegmentOption<Value>[];
}

export function SegmentedField<Value>({
  options,
  ...fieldProps
}: SegmentedFieldProps<Value>): ReactElement {
  const [{ value }, , { setValue }] = useField<Value | null>(fieldProps.name);
  return (
    <FieldFrame {...fieldProps}>
      <SegmentedControl
        label={fieldProps.label}
        options={options}
        value={value}
        onChange={(selected) => void setValue(selected)}
      />
    </FieldFrame>
  );
}
