import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LoadingState } from '../../components';
import { useAccount, useIsOffline } from '../../sync';
import { useAppTheme } from '../../theme';

const MAX_ROW_COUNT = 5;

/** Follows the inventory's rows while an import is adding more. */
export function ImportSkeleton(): ReactElement | null {
  const { spacing } = useAppTheme();
  const { progress } = useAccount().gmail;
  const isOffline = useIsOffline();
  const remainingCount = progress ? progress.totalMessageCount - progress.processedMessageCount : 0;

  if (remainingCount === 0 || progress?.isPaused || isOffline) {
    return null;
  }
  return (
    <View style={{ marginTop: spacing.md }}>
      <LoadingState
        accessibilityLabel="Adding items from Gmail"
        rowCount={Math.min(remainingCount, MAX_ROW_COUNT)}
      />
    </View>
  );
}
