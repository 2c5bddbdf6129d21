import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '../../theme';

/** Returns the height of the home indicator area, or 0 in a tab, where the tab bar covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const isInTab = use(TabBarLayoutContext) !== undefined;
  return isInTab ? 0 : bottom;
}

/** Returns the `contentContainerStyle` of a list that fills a Screen. */
export function useListContentStyle(): { paddingHorizontal: number; paddingBottom: number } {
  const { spacing } = useAppTheme();
  return { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl + useBottomInset() };
}
