import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from '../AppText';
import { PressableScale } from '../PressableScale';
import { useInputStyles } from './useInputStyles';

interface PickerButtonProps {
  label: string;
  mode: 'date' | 'time';
  /** The formatted value, or null while there is none. */
  text: string | null;
  /** The epoch milliseconds at which the picker opens. */
  pickerValue: number;
  maximum?: number;
  isInvalid?: boolean;
  onPick: (epochMs: number) => void;
}

/** An input box that opens the platform's date or time picker. */
export function PickerButton({
  label,
  mode,
  text,
  pickerValue,
  maximum,
  isInvalid,
  onPick,
}: PickerButtonProps): ReactElement {
  const inputStyles = useInputStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const ModeIcon = mode === 'date' ? Calendar : Clock;
  const visibleText = text ?? t('common.notSet');

  return (
    <>
      <PressableScale
        label={`${label}, ${visibleText}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        style={[inputStyles.box, inputStyles.row, isInvalid && inputStyles.invalid]}
      >
        <ModeIcon size={18} color={colors.textSecondary} />
        <AppText style={[inputStyles.text, text === null && inputStyles.placeholder]}>
          {visibleText}
        </AppText>
      </PressableScale>
      {isOpen && (
        <DatePicker
          title={label}
          mode={mode}
          value={pickerValue}
          maximum={maximum}
          onCancel={() => setIsOpen(false)}
          onConfirm={(epochMs) => {
            setIsOpen(false);
            onPick(epochMs);
          }}
        />
      )}
    </>
  );
}
