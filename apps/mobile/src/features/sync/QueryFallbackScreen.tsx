import type { ReactElement } from 'react';
import { ErrorState, LoadingState, NavigationHeader, Screen } from '../../components';
import type { QueryResult } from '../../sync';

type QueryFallbackScreenProps = {
  title?: string;
  /** Follows "Loading" and "Can’t show", as in "your recap". */
  subject: string;
  query: QueryResult<unknown>;
};

/** Replaces a screen whose rows are loading or have failed to load. */
export function QueryFallbackScreen({
  title,
  subject,
  query,
}: QueryFallbackScreenProps): ReactElement {
  return (
    <Screen header={<NavigationHeader title={title} />}>
      {query.status === 'error' ? (
        <ErrorState title={`Can’t show ${subject}`} onRetry={query.refetch} />
      ) : (
        <LoadingState accessibilityLabel={`Loading ${subject}`} />
      )}
    </Screen>
  );
}
