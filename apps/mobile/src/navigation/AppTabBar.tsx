import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import Package from 'lucide-react-native/icons/package';
import Settings from 'lucide-react-native/icons/settings';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { TabBar, useSheet } from '../components';
import { AddSheet } from '../features/add/AddSheet';
import { useReviewCount } from '../sync';
import type { TabParamList } from './routes';

const ICON_BY_TAB_NAME: Record<keyof TabParamList, LucideIcon> = {
  Home: House,
  Inventory: Package,
  History: Tag,
  Settings,
};

export function AppTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const reviewCount = useReviewCount();
  const addSheet = useSheet();

  function selectTab({ key, name }: Route<string>): void {
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  const tabs = state.routes.map((route, index) => ({
    label: route.name,
    icon: ICON_BY_TAB_NAME[route.name as keyof TabParamList],
    badgeCount: route.name === 'Inventory' ? reviewCount : 0,
    isSelected: index === state.index,
    onPress: () => selectTab(route),
  }));

  return (
    <>
      <TabBar tabs={tabs} onAddPress={addSheet.open} />
      <AddSheet {...addSheet.props} />
    </>
  );
}
