import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import Chart2 from 'iconsax-react-nativejs/dist/esm/Chart2';
import Home2 from 'iconsax-react-nativejs/dist/esm/Home2';
import Setting2 from 'iconsax-react-nativejs/dist/esm/Setting2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { PressableScale } from '../components/PressableScale';
import { useServices } from '../hooks/useServices';
import { createStyleHook } from '../theme/createStyleHook';
import { RADIUS, SIZE, SPACING, TAB_BAR_CLEARANCE } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import type { TabParamList } from './RootStackParamList';
import { TabBarScrim } from './TabBarScrim';

const TABS = {
  Home: { icon: Home2, labelKey: 'common.tabs.home' },
  Records: { icon: Calendar, labelKey: 'common.tabs.records' },
  Summary: { icon: Chart2, labelKey: 'common.tabs.summary' },
  Settings: { icon: Setting2, labelKey: 'common.tabs.settings' },
} as const;

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { haptics } = useServices();

  function renderTab(name: keyof TabParamList): ReactElement {
    const { icon: TabIcon, labelKey } = TABS[name];
    const isSelected = state.routes[state.index]?.name === name;
    const color = isSelected ? colors.tabBarText : colors.tabBarTextInactive;
    return (
      <PressableScale
        label={t(labelKey)}
        role="tab"
        aria-selected={isSelected}
        onPress={() => {
          haptics.playSelection();
          navigation.navigate(name);
        }}
        style={[styles.tab, isSelected && styles.selectedTab]}
      >
        <TabIcon size={22} color={color} variant={isSelected ? 'Bold' : 'Linear'} />
        {name !== 'Settings' && (
          <AppText variant="small" numberOfLines={1} maxFontSizeMultiplier={1.2} style={{ color }}>
            {t(labelKey)}
          </AppText>
        )}
      </PressableScale>
    );
  }

  return (
    <>
      <TabBarScrim height={insets.bottom + TAB_BAR_CLEARANCE} />
      <View role="tablist" style={[styles.bar, { bottom: insets.bottom + SPACING.gap }]}>
        <View style={[styles.shape, styles.pill]}>
          {renderTab('Home')}
          {renderTab('Records')}
          {renderTab('Summary')}
        </View>
        <View style={[styles.shape, styles.circle]}>{renderTab('Settings')}</View>
      </View>
    </>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    bar: {
      position: 'absolute',
      left: SPACING.card,
      right: SPACING.card,
      flexDirection: 'row',
      gap: 10,
    },
    shape: {
      flexDirection: 'row',
      height: SIZE.tabBar,
      padding: 5,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.tabBar,
      boxShadow: `0 8px 20px ${colors.tabBarShadow}`,
    },
    pill: { flex: 1 },
    circle: { width: SIZE.tabBar },
    tab: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 1,
      borderRadius: RADIUS.pill,
    },
    selectedTab: { backgroundColor: colors.tabBarSelection },
  }),
);
