import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { Banner } from '../../components';
import { useFormatters } from '../../formatting';
import { useRejectedMutations, useSyncNow, useSyncStatus } from '../../sync';
import { RefusedUploadBanner } from '../attachments/RefusedUploadBanner';
import { describeRejection } from './describeRejection';

function ConnectionBanner(): ReactElement | null {
  const { isOffline, hasFailed, unsentChangeCount } = useSyncStatus();
  const { formatCount } = useFormatters();
  const syncNow = useSyncNow();
  const changes = unsentChangeCount > 0 ? formatCount(unsentChangeCount, 'change') : 'Changes';

  if (isOffline) {
    return <Banner icon={CloudOff} message={`You’re offline. ${changes} will sync later.`} />;
  }
  if (hasFailed) {
    return (
      <Banner
        tone="warning"
        icon={CloudAlert}
        message={`Can’t sync right now. ${changes} will sync later.`}
        action={{ label: 'Retry', onPress: () => void syncNow() }}
      />
    );
  }
  return null;
}

/** Shows the oldest rejection only, so that many of them never fill the screen. */
function RejectionBanner(): ReactElement | null {
  const { rejectedMutations, dismissRejection } = useRejectedMutations();
  const [rejectedMutation] = rejectedMutations;

  if (!rejectedMutation) {
    return null;
  }
  const position = rejectedMutations.length > 1 ? ` (1 of ${rejectedMutations.length})` : '';
  return (
    <Banner
      tone="negative"
      icon={CircleAlert}
      message={`${describeRejection(rejectedMutation)}${position}`}
      action={{
        label: 'Dismiss',
        onPress: () => void dismissRejection(rejectedMutation.mutation.id),
      }}
    />
  );
}

/** Renders up to three banners with no wrapper, so the parent's `gap` separates them. */
export function SyncBanners(): ReactElement {
  return (
    <>
      <ConnectionBanner />
      <RejectionBanner />
      <RefusedUploadBanner />
    </>
  );
}
