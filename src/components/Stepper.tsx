import Add from 'iconsax-react-nativejs/dist/esm/Add';
import Minus from 'iconsax-react-nativejs/dist/esm/Minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createStyleHook } from '../theme/createStyleHook';
import { RADIUS, SIZE } from '../theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StepperProps {
  label: string;
  value: number | null;
  onChange: (value: number) => void;
  max: number;
  step?: number;
  /** The value that the first press gives while `value` is null. */
  firstValue?: number;
  unit: string;
}

export function Stepper({
  label,
  value,
  onChange,
  max,
  step = 1,
  firstValue = 0,
  unit,
}: StepperProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const changeBy = (difference: number): void =>
    onChange(value === null ? firstValue : Math.min(max, Math.max(0, value + difference)));

  return (
    <View style={styles.stepper}>
      <IconButton
        label={t('common.decrease', { label })}
        icon={Minus}
        variant="raised"
        disabled={value === 0}
        onPress={() => changeBy(-step)}
      />
      <AppText
        aria-live="polite"
        variant="label"
        tone="neutral"
        align="center"
        style={styles.value}
      >
        {value === null ? (
          t('common.notSet')
        ) : (
          <>
            <AppText variant="heading">{value}</AppText> {unit}
          </>
        )}
      </AppText>
      <IconButton
        label={t('common.increase', { label })}
        icon={Add}
        variant="raised"
        disabled={value === max}
        onPress={() => changeBy(step)}
      />
    </View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    stepper: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: SIZE.input,
      paddingHorizontal: 4,
      borderRadius: RADIUS.control,
      backgroundColor: colors.inputBackground,
    },
    value: { flex: 1, lineHeight: 27 },
  }),
);
