import type { Appearance } from '@inventory/core';
import { useCallback, useSyncExternalStore } from 'react';
import type { SessionState } from './sessionManager';

/** Returns the appearance setting of the signed-in user, and `system` when there is none. */
export function useAppearance(sessionState: SessionState): Appearance {
  const store = sessionState.status === 'signedIn' ? sessionState.session.replica.stateStore : null;
  const subscribeToStore = useCallback(
    (listener: () => void) => store?.subscribe(listener) ?? (() => undefined),
    [store],
  );
  const getAppearance = (): Appearance => store?.getState().account.settings.appearance ?? 'system';
  return useSyncExternalStore(subscribeToStore, getAppearance);
}
