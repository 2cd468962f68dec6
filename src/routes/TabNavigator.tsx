import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { HomeScreen } from '../pages/home/HomeScreen';
import { RecordsScreen } from '../pages/records/RecordsScreen';
import { SettingsScreen } from '../pages/settings/SettingsScreen';
import { SummaryScreen } from '../pages/summary/SummaryScreen';
import { FloatingTabBar } from './FloatingTabBar';
import type { TabParamList } from './RootStackParamList';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Records" component={RecordsScreen} />
      <Tab.Screen name="Summary" component={SummaryScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
