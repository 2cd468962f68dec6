import { useField } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  combineDateAndTime,
  getJapanDate,
  getJapanTime,
  parseInstant,
  toInstant,
  type Instant,
  type IsoDate,
  type TimeOfDay,
} from '../../domain/dates';
import { useNow } from '../../hooks/useNow';
import { useFormatter } from '../../i18n/useFormatter';
import { Columns } from '../Columns';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { PickerButton } from './PickerButton';
import { useFieldError } from './useFieldError';

interface DateTimeFieldProps extends FieldProps {
  /** The date that a picked time gets while the field is empty. Defaults to today. */
  defaultDate?: IsoDate;
}

/** A date button and a time button, in Japan time. The form value is an `Instant`, or null. */
export function DateTimeField({ defaultDate, ...fieldProps }: DateTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const now = useNow();
  const [{ value }, , { setValue, setTouched }] = useField<Instant | null>(fieldProps.name);
  const isInvalid = useFieldError(fieldProps.name) !== undefined;
  const pickerValue = value
    ? parseInstant(value)
    : combineDateAndTime(defaultDate ?? getJapanDate(now), getJapanTime(now));

  function setDateAndTime(date: IsoDate, time: TimeOfDay): void {
    void setTouched(true, false);
    void setValue(toInstant(combineDateAndTime(date, time)));
  }

  return (
    <FieldFrame {...fieldProps}>
      <Columns>
        <PickerButton
          label={`${fieldProps.label}: ${t('common.date')}`}
          mode="date"
          text={value ? formatDate(getJapanDate(pickerValue), 'short') : null}
          pickerValue={pickerValue}
          isInvalid={isInvalid}
          onPick={(epochMs) => setDateAndTime(getJapanDate(epochMs), getJapanTime(pickerValue))}
        />
        <PickerButton
          label={`${fieldProps.label}: ${t('common.time')}`}
          mode="time"
          text={value ? formatTime(value) : null}
          pickerValue={pickerValue}
          isInvalid={isInvalid}
          onPick={(epochMs) => setDateAndTime(getJapanDate(pickerValue), getJapanTime(epochMs))}
        />
      </Columns>
    </FieldFrame>
  );
}
