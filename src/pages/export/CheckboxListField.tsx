import { useField } from 'formik';
import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/Chip';
import { FieldFrame } from '../../components/form/FieldFrame';
import { Section } from '../../components/Section';
import { Checkbox } from './Checkbox';

interface CheckboxListFieldProps {
  name: string;
  title: string;
  detail?: string;
  options: readonly { value: string; label: string }[];
  minOptionWidth: number;
  /** Whether the form value lists the options that are checked, or those that are not. */
  listedState: 'checked' | 'unchecked';
}

/** A section of checkboxes. The form value is a list of option values. */
export function CheckboxListField({
  name,
  title,
  detail,
  options,
  minOptionWidth,
  listedState,
}: CheckboxListFieldProps): ReactElement {
  const [{ value: listedValues }, , { setValue, setTouched }] = useField<string[]>(name);

  function toggleOption(value: string): void {
    void setTouched(true, false);
    void setValue(
      listedValues.includes(value)
        ? listedValues.filter((listed) => listed !== value)
        : [...listedValues, value],
    );
  }

  return (
    <Section title={title} detail={detail}>
      <Card>
        <FieldFrame name={name} label={title} isLabelHidden>
          <ChipGroup>
            {options.map(({ value, label }) => (
              <Checkbox
                key={value}

                label={label}
                minWidth={minOptionWidth}
                isChecked={listedValues.includes(value) === (listedState === 'checked')}
                onPress={() => toggleOption(value)}
              />
            ))}
          </ChipGroup>
        </FieldFrame>
      </Card>
    </Section>
  );
}
