import type { ReactElement } from 'react';
import { ErrorState, LoadingState, NavigationHeader, Screen } from '../../components';
import type { QueryResult } from '../../sync';

type SpendingFallbackProps = { title: string; query: QueryResult<unknown> };

/** The loading and error states of both spending screens. */
export function SpendingFallback({ title, query }: SpendingFallbackProps): ReactElement {
  return (
    <Screen header={<NavigationHeader title={title} />}>
      {query.status === 'error' ? (
        <ErrorState title="Can’t show your spending" onRetry={query.refetch} />
      ) : (
        <LoadingState accessibilityLabel="Loading your spending" />
      )}
    </Screen>
  );
}
