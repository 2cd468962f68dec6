import { useField } from 'formik';
import type { ReactElement } from 'react';

import { combineDateAndTime, getJapanDate, type IsoDate } from '../../domain/dates';
import { useToday } from '../../hooks/useNow';
import type { DateStyle } from '../../i18n/createFormatter';
import { useFormatter } from '../../i18n/useFormatter';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { PickerButton } from './PickerButton';
import { useFieldError } from './useFieldError';

interface DateFieldProps extends FieldProps {
  dateStyle?: DateStyle;
  maxDate?: IsoDate;
  /** Called after the form value has been set. */
  onChange?: (date: IsoDate) => void;
}

/** The form value is an `IsoDate`, or null. */
export function DateField({
  dateStyle = 'full',
  maxDate,
  onChange,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { formatDate } = useFormatter();
  const today = useToday();
  const [{ value }, , { setValue }] = useField<IsoDate | null>(fieldProps.name);
  const error = useFieldError(fieldProps.name);

  async function selectDate(date: IsoDate): Promise<void> {
    await setValue(date);
    onChange?.(date);
  }

  return (
    <FieldFrame {...fieldProps}>
      <PickerButton
        label={fieldProps.label}
        mode="date"
        text={value ? formatDate(value, dateStyle) : null}
        pickerValue={combineDateAndTime(value ?? today, '12:00')}
        maximum={maxDate ? combineDateAndTime(maxDate, '23:59') : undefined}
        isInvalid={error !== undefined}
        onPick={(epochMs) => void selectDate(getJapanDate(epochMs))}
      />
    </FieldFrame>
  );
}
