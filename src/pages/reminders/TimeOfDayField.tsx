import { useField } from 'formik';
import type { ReactElement } from 'react';

import { FieldFrame, type FieldProps } from '../../components/form/FieldFrame';
import { PickerButton } from '../../components/form/PickerButton';
import { combineDateAndTime, getJapanTime, type TimeOfDay } from '../../domain/dates';
import { useToday } from '../../hooks/useNow';
import { formatTimeOfDay } from '../../i18n/createFormatter';

/** The form value is a `TimeOfDay`. The picker works in Japan time, so the digits stay as picked. */
export function TimeOfDayField(fieldProps: FieldProps): ReactElement {
  const today = useToday();
  const [{ value }, , { setValue }] = useField<TimeOfDay>(fieldProps.name);
  return (
    <FieldFrame {...fieldProps}>
      <PickerButton
        label={fieldProps.label}
        mode="time"
        text={formatTimeOfDay(value)}
        pickerValue={combineDateAndTime(today, value)}
        onPick={(epochMs) => void setValue(getJapanTime(epochMs))}
      />
    </FieldFrame>
  );
}
