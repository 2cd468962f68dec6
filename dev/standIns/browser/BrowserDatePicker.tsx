import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../../src/components/BottomSheet';
import { Button } from '../../../src/components/Button';
import { combineDateAndTime, getJapanDate, getJapanTime } from '../../../src/domain/dates';
import type { DatePickerProps } from '../../../src/services/device/core';
import { useTheme } from '../../../src/theme/ThemeProvider';

export function BrowserDatePicker({
  title,
  mode,
  value,
  maximum = Infinity,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const { scheme, colors } = useTheme();
  const [fields, setFields] = useState({ date: getJapanDate(value), time: getJapanTime(value) });
  // NaN while the input is incomplete.
  const selection = combineDateAndTime(fields.date, fields.time);
  const isValid = selection <= maximum;

  return (
    <BottomSheet title={title} onClose={onCancel}>
      <input
        className="picker-input"
        aria-label={t(`common.${mode}`)}
        type={mode}
        value={fields[mode]}
        max={mode === 'date' && Number.isFinite(maximum) ? getJapanDate(maximum) : undefined}
        onChange={(event) => setFields({ ...fields, [mode]: event.target.value })}
        style={{
          colorScheme: scheme,
          color: colors.textPrimary,
          background: colors.inputBackground,
          outlineColor: colors.accent,
        }}
      />
      <Button label={t('common.done')} disabled={!isValid} onPress={() => onConfirm(selection)} />
    </BottomSheet>
  );
}
