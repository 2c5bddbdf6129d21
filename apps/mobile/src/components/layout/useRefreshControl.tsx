import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useAppTheme, type ColorToken } from '../../theme';

/** Returns the `refreshControl` of a list. It spins until the promise of `onRefresh` settles. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
  tintColor: ColorToken = 'textSecondary',
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useAppTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  if (!onRefresh) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors[tintColor]}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
