import { useField } from 'formik';
import type { ReactElement } from 'react';

import { Chip, ChipGroup } from '../../components/Chip';

interface SuggestionsProps {
  /** The path of a text value in the enclosing Formik form. */
  name: string;
  texts: readonly string[];
  getLabel?: (text: string) => string;
}

/** Fills a field in one tap. It hides once the driver has typed, so it never replaces their words. */
export function Suggestions({
  name,
  texts,
  getLabel = String,
}: SuggestionsProps): ReactElement | null {
  const [{ value }, , { setValue }] = useField<string>(name);
  if (value !== '' && !texts.includes(value)) return null;
  return (
    <ChipGroup>
      {texts.map((text) => (
        <Chip
          key={text}
          role="radio"
          label={getLabel(text)}
          isSelected={text === value}
          onPress={() => void setValue(text)}
        />
      ))}
    </ChipGroup>
  );
}
