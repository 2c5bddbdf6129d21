import type { ReactElement } from 'react';
import { ErrorState, Screen } from '../../components';

export function RecoveryScreen({ onRetry }: { onRetry: () => unknown }): ReactElement {
  return (
    <Screen>
      <ErrorState
        title="Something went wrong"
        message="Everything you saved is still there. If this keeps happening, close the app and open it again."
        onRetry={onRetry}
      />
    </Screen>
  );
}
