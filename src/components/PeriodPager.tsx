import ArrowLeft2 from 'iconsax-react-nativejs/dist/esm/ArrowLeft2';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStyleHook } from '../theme/createStyleHook';
import { RADIUS, SIZE } from '../theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface PeriodPagerProps {
  title: string;
  previousLabel: string;
  nextLabel: string;
  hasNext: boolean;
  onShift: (offset: -1 | 1) => void;
}

export function PeriodPager({
  title,
  previousLabel,
  nextLabel,
  hasNext,
  onShift,
}: PeriodPagerProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.switcher}>
      <IconButton
        label={previousLabel}
        icon={ArrowLeft2}
        variant="plain"
        onPress={() => onShift(-1)}
      />
      <AppText aria-live="polite" variant="value" align="center" style={styles.title}>
        {title}
      </AppText>
      <IconButton
        label={nextLabel}
        icon={ArrowRight2}
        variant="plain"
        disabled={!hasNext}
        onPress={() => onShift(1)}
      />
    </View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    switcher: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: SIZE.input,
      paddingHorizontal: 4,
      borderRadius: RADIUS.control,
      backgroundColor: colors.surface,
    },
    title: { flex: 1 },
  }),
);
