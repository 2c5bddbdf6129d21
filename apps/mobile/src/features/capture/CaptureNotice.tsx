import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '../../components';
import { joinDetails, useFormatters } from '../../formatting';
import { useRootNavigation } from '../../navigation';
import { useIsOffline } from '../../sync';
import { createThemedStyles } from '../../theme';
import type { CaptureProgress } from './itemDraft';

export function CaptureNotice({ addedCount, room }: CaptureProgress): ReactElement | null {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const { formatCount } = useFormatters();
  const isOffline = useIsOffline();

  if (addedCount === 0 && !isOffline) {
    return null;
  }
  return (
    <View style={styles.notice}>
      {addedCount > 0 ? (
        <Banner
          tone="positive"
          icon={CircleCheck}
          message={joinDetails(`${formatCount(addedCount, 'item')} added`, room)}
          action={{
            label: 'Done',
            onPress: () => navigation.popTo('Tabs', { screen: 'Inventory' }),
          }}
        />
      ) : (
        <Banner
          icon={CloudOff}
          message="Needs connection to read photos. You can still take one and fill in the details."
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  notice: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
