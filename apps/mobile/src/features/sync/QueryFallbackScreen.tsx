import type { ReactElement } from 'react';
import {
  ErrorState,
  LoadingState,
  NavigationHeader,
  Screen,
  SkeletonSummary,
} from '../../components';
import type { QueryResult } from '../../sync';

type QueryFallbackScreenProps = {
  title?: string;
  /** Follows "Loading" and "Can’t show", as in "your recap". */
  subject: string;
  query: QueryResult<unknown>;
  /** The screen starts with an amount and a chart, and so does its skeleton. */
  hasSummary?: boolean;
};

/** Replaces a screen whose rows are loading or have failed to load. */
export function QueryFallbackScreen({
  title,
  subject,
  query,
  hasSummary = false,
}: QueryFallbackScreenProps): ReactElement {
  return (
    <Screen header={<NavigationHeader title={title} />}>
      {query.status === 'error' ? (
        <ErrorState title={`Can’t show ${subject}`} onRetry={query.refetch} />
      ) : (
        <>
          {hasSummary && <SkeletonSummary />}
          <LoadingState accessibilityLabel={`Loading ${subject}`} />
        </>
      )}
    </Screen>
  );
}
