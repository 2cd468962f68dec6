import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { JAPAN_TIME_ZONE } from '../domain/dates';
import type { DatePickerProps } from '../services/device/core';

/** Opens the system dialog once: opening it again on a render would reset the user's selection. */
export function AndroidDatePicker({
  mode,
  value,
  maximum,
  onConfirm,
  onCancel,
}: DatePickerProps): null {
  const { t } = useTranslation();
  const confirm = useEffectEvent(onConfirm);
  const cancel = useEffectEvent(onCancel);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: new Date(value),
      maximumDate: maximum === undefined ? undefined : new Date(maximum),
      timeZoneName: JAPAN_TIME_ZONE,
      is24Hour: true,
      positiveButton: { label: t('common.done') },
      negativeButton: { label: t('common.cancel') },
      onValueChange: (_event, date) => confirm(date.getTime()),
      onDismiss: () => cancel(),
      onError: () => cancel(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
