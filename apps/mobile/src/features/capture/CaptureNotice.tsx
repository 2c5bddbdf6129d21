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

export function CaptureNotice({ addedCount, room }: CaptureProgress): ReactElement {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const { formatCount } = useFormatters();
  const isOffline = useIsOffline();
  return (
    <View style={styles.banners}>
      {addedCount > 0 && (
        <Banner
          tone="positive"
          icon={CircleCheck}
          message={joinDetails(`${formatCount(addedCount, 'item')} added`, room)}
          action={{
            label: 'Done',
            onPress: () => navigation.popTo('Tabs', { screen: 'Inventory' }),
          }}
        />
      )}
      {addedCount === 0 && isOffline && (
        <Banner
          icon={CloudOff}
          message="Needs connection to read photos. You can still take one and fill in the details."
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  banners: { paddingHorizontal: spacing.lg },
}));
