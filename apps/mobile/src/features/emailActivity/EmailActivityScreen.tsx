import CloudOff from 'lucide-react-native/icons/cloud-off';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { getApiErrorMessage } from '../../api';
import { EmptyState, ErrorState, LoadingState, NavigationHeader, Screen } from '../../components';
import { useIsOffline } from '../../sync';
import { CopyAddressButton } from '../forwarding/CopyAddressButton';
import { EmailActivityList } from './EmailActivityList';
import { useEmailActivity } from './useEmailActivity';

type NoEntriesStateProps = { query: ReturnType<typeof useEmailActivity> };

function NoEntriesState({ query }: NoEntriesStateProps): ReactElement {
  const isOffline = useIsOffline();

  if (isOffline) {
    return (
      <EmptyState
        icon={CloudOff}
        tone="neutral"
        title="Needs connection"
        message="Your emails are still being read. They’ll show up here when you’re back online."
      />
    );
  }
  if (query.status === 'pending') {
    return <LoadingState accessibilityLabel="Loading your email activity" />;
  }
  if (query.status === 'error') {
    return (
      <ErrorState
        title="Can’t show your email activity"
        message={getApiErrorMessage(query.error)}
        onRetry={query.refetch}
      />
    );
  }
  return (
    <EmptyState
      icon={Inbox}
      title="No recent emails"
      message="Forward an order confirmation, and you’ll see here what became of it."
    >
      <CopyAddressButton label="Copy forwarding address" variant="tonal" />
    </EmptyState>
  );
}

export function EmailActivityScreen(): ReactElement {
  const query = useEmailActivity();
  const isOffline = useIsOffline();
  const entries = query.data?.entries ?? [];
  const errorMessage = query.error && getApiErrorMessage(query.error);

  return (
    <Screen
      header={<NavigationHeader title="Recent email activity" />}
      isScrollable={entries.length === 0}
    >
      {entries.length === 0 ? (
        <NoEntriesState query={query} />
      ) : (
        <EmailActivityList
          entries={entries}
          notice={isOffline ? 'Needs connection to update' : errorMessage}
          onRefresh={query.refetch}
        />
      )}
    </Screen>
  );
}
