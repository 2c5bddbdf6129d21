import type { MutationInput } from '@inventory/core';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { deleteRejectedMutation, type RejectedMutation } from '../database/rejectionRepository';
import { useDeviceServices } from '../device/DeviceServicesContext';
import { useUserSession } from '../session/sessionContexts';
import { commitMutations } from './commitMutations';
import type { SyncEngine } from './syncEngine';

export type CommitMutations = (inputs: MutationInput | readonly MutationInput[]) => Promise<void>;

type SyncStatus = {
  /** The last sync could not reach the server. */
  isOffline: boolean;
  /** The last sync failed for another reason. */
  hasFailed: boolean;
  unsentChangeCount: number;
};

type RejectedMutations = {
  rejectedMutations: readonly RejectedMutation[];
  dismissRejection: (mutationId: string) => Promise<void>;
};

/**
 * Returns a function that saves one or several edits atomically. It resolves when they are stored
 * on the device, and rejects with a ValidationError when one violates a product rule.
 */
export function useCommitMutations(): CommitMutations {
  const services = useDeviceServices();
  const { replica } = useUserSession();
  return useCallback(
    (inputs) => commitMutations(services, replica, [inputs].flat()),
    [services, replica],
  );
}

export function useIsOffline(): boolean {
  const { syncEngine } = useUserSession();
  return useStore(syncEngine.stateStore, ({ lastOutcome }) => lastOutcome === 'offline');
}

/** Changes twice per edit, so it belongs in a small component and not in a list screen. */
export function useSyncStatus(): SyncStatus {
  const { replica, syncEngine } = useUserSession();
  return {
    isOffline: useIsOffline(),
    hasFailed: useStore(syncEngine.stateStore, (state) => state.lastOutcome === 'failed'),
    unsentChangeCount: useStore(replica.stateStore, (state) => state.unsentChangeCount),
  };
}

/** While true, the tables are incomplete, so an empty one does not mean an empty account. */
export function useIsFirstSyncPending(): boolean {
  return useStore(useUserSession().replica.stateStore, (state) => state.isFirstSyncPending);
}

/** Returns the progress of the first sync, from 0 to 1. */
export function useFirstSyncFraction(): number {
  return useStore(useUserSession().syncEngine.stateStore, (state) => state.firstSyncFraction);
}

export function useSyncNow(): SyncEngine['runSync'] {
  return useUserSession().syncEngine.runSync;
}

export function useRejectedMutations(): RejectedMutations {
  const { replica } = useUserSession();
  return {
    rejectedMutations: useStore(replica.stateStore, (state) => state.rejectedMutations),
    dismissRejection: (mutationId) =>
      replica.runTransaction(async (connection) => {
        await deleteRejectedMutation(connection, mutationId);
        return [];
      }),
  };
}
