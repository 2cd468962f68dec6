import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, TAB_BAR_CLEARANCE } from '../theme/metrics';

/** The padding that keeps scrolling content clear of the home bar and the floating tab bar. */
export function useContentPadding(): { paddingHorizontal: number; paddingBottom: number } {
  const insets = useSafeAreaInsets();
  const isInTabNavigator = useContext(BottomTabBarHeightContext) !== undefined;
  return {
    paddingHorizontal: SPACING.screen,
    paddingBottom: insets.bottom + (isInTabNavigator ? TAB_BAR_CLEARANCE : SPACING.screen),
  };
}
