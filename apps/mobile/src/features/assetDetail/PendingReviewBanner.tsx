import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { Banner } from '../../components';
import { useRootNavigation } from '../../navigation';

export function PendingReviewBanner(): ReactElement {
  const navigation = useRootNavigation();
  return (
    <Banner
      tone="warning"
      icon={Inbox}
      message="Not in your total until you check it"
      action={{ label: 'Review', onPress: () => navigation.navigate('Review') }}
    />
  );
}
