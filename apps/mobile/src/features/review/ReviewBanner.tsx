import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { Banner } from '../../components';
import { useFormatters } from '../../formatting';
import { useRootNavigation } from '../../navigation';
import { useReviewCount } from '../../sync';

export function ReviewBanner(): ReactElement | null {
  const navigation = useRootNavigation();
  const reviewCount = useReviewCount();
  const { formatCount } = useFormatters();

  if (reviewCount === 0) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={Inbox}
      message={`${formatCount(reviewCount, 'item needs', 'items need')} a quick look`}
      action={{ label: 'Review', onPress: () => navigation.navigate('Review') }}
    />
  );
}
