import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useGmailDeepLink } from '../features/gmail/useGmailAuthorization';
import { HistoryScreen } from '../features/history/HistoryScreen';
import { HomeScreen } from '../features/home/HomeScreen';
import { InventoryScreen } from '../features/inventory/InventoryScreen';
import { useRecapNotification } from '../features/recap/useRecapNotification';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { AppTabBar } from './AppTabBar';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  useRecapNotification();
  useGmailDeepLink();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => <AppTabBar {...tabBarProps} />}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Inventory" component={InventoryScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
