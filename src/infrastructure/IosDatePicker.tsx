import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BottomSheet } from '../components/BottomSheet';
import { Button } from '../components/Button';
import { JAPAN_TIME_ZONE } from '../domain/dates';
import type { DatePickerProps } from '../services/device/core';
import { useTheme } from '../theme/ThemeProvider';

export function IosDatePicker({
  title,
  mode,
  value,
  maximum,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { scheme, colors } = useTheme();
  // The native picker shows a later value as `maximum`, without reporting a change.
  const [selection, setSelection] = useState(Math.min(value, maximum ?? value));
  // Both regions use a 24-hour clock. The phone's own calendar may count years by era.
  const locale = `${i18n.language === 'ja' ? 'ja_JP' : 'en_GB'}@calendar=gregorian`;

  return (
    <BottomSheet title={title} onClose={onCancel}>
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={new Date(selection)}
        maximumDate={maximum === undefined ? undefined : new Date(maximum)}
        timeZoneName={JAPAN_TIME_ZONE}
        locale={locale}
        themeVariant={scheme}
        accentColor={colors.tones.accent.text}
        style={styles.picker}
        onValueChange={(_event, date) => setSelection(date.getTime())}
      />
      <Button label={t('common.done')} onPress={() => onConfirm(selection)} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
