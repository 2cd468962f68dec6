import { useEffect } from 'react';

import type { DatePicker, DatePickerProps } from '../../src/services/device/core';

/** Renders nothing. A test answers it with `getOpenPicker().onConfirm(epochMs)`. */
export type MemoryDatePicker = DatePicker & { getOpenPicker: () => DatePickerProps };

export function createMemoryDatePicker(): MemoryDatePicker {
  const openPickers = new Set<DatePickerProps>();

  function HeadlessDatePicker(props: DatePickerProps): null {
    useEffect(() => {
      openPickers.add(props);
      return () => void openPickers.delete(props);
    }, [props]);
    return null;
  }

  function getOpenPicker(): DatePickerProps {
    const [props] = openPickers;
    if (!props) {
      throw new Error('No date picker is open');
    }
    return props;
  }

  return Object.assign(HeadlessDatePicker, { getOpenPicker });
}
