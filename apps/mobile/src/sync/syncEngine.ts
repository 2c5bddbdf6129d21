import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { ApiError, isUnreachableError, type ApiClient } from '../api';
import { pullNextPage } from './pullChanges';
import { pushNextBatch } from './pushMutations';
import type { Replica } from './replica';

/** `offline` means that the server was unreachable; `failed` is any other error. */
type SyncOutcome = 'synced' | 'offline' | 'failed';

type SyncEngineState = {
  /** Null until the first attempt after launch has ended. */
  lastOutcome: SyncOutcome | null;
  /** The number of attempts since the last successful one. */
  failureCount: number;
  /** From 0 to 1: the part of a pending first sync that has been pulled since launch. */
  firstSyncFraction: number;
};

export type SyncEngine = {
  stateStore: StoreApi<SyncEngineState>;
  /** Resolves when a sync that started after the call has ended. It never rejects. */
  runSync: () => Promise<SyncOutcome>;
  /** Ends the running sync, if there is one, with the outcome `offline`. */
  abortSync: () => void;
  /** Aborts the running sync, waits for it to end and refuses later ones. */
  stop: () => Promise<void>;
};

export function createSyncEngine(replica: Replica, apiClient: ApiClient): SyncEngine {
  const stateStore = createStore<SyncEngineState>(() => ({
    lastOutcome: null,
    failureCount: 0,
    firstSyncFraction: 0,
  }));
  const mutex = new Mutex();
  let queuedSync: Promise<SyncOutcome> | null = null;
  let abortController = new AbortController();
  let isStopped = false;
  let firstSyncRowCount = 0;
  // True at launch, because the server's configuration is part of the account and has no version,
  // and after a push, so that a rejected settings change is reverted.
  let isAccountDirty = true;

  function reportProgress(rowCount: number, remainingRowCount: number): void {
    const { isFirstSyncPending } = replica.stateStore.getState();
    firstSyncRowCount = isFirstSyncPending ? firstSyncRowCount + rowCount : 0;
    const totalRowCount = Math.max(firstSyncRowCount + remainingRowCount, 1);
    stateStore.setState({ firstSyncFraction: firstSyncRowCount / totalRowCount });
  }

  async function pushAndPull(signal: AbortSignal): Promise<void> {
    let isComplete = false;
    while (!isComplete) {
      while (await pushNextBatch(replica, apiClient, signal)) {
        isAccountDirty = true;
      }
      const page = await pullNextPage(replica, apiClient, { isAccountDirty, signal });
      if (page) {
        isAccountDirty = false;
        isComplete = page.isLastPage;
        reportProgress(page.rowCount, page.remainingRowCount);
      }
    }
  }

  async function attemptSync(): Promise<SyncOutcome> {
    abortController = new AbortController();
    try {
      await pushAndPull(abortController.signal);
      return 'synced';
    } catch (error) {
      if (!(error instanceof ApiError)) {
        console.error('Sync failed on the device', error);
      }
      return isUnreachableError(error) ? 'offline' : 'failed';
    }
  }

  function runSync(): Promise<SyncOutcome> {
    // Every call made during a running sync shares the one sync that follows it.
    queuedSync ??= mutex.runExclusive(async () => {
      queuedSync = null;
      const lastOutcome = isStopped ? 'failed' : await attemptSync();
      stateStore.setState(({ failureCount }) => ({
        lastOutcome,
        failureCount: lastOutcome === 'synced' ? 0 : failureCount + 1,
      }));
      return lastOutcome;
    });
    return queuedSync;
  }

  function abortSync(): void {
    abortController.abort();
  }

  async function stopEngine(): Promise<void> {
    isStopped = true;
    abortSync();
    await mutex.waitForUnlock();
  }

  return { stateStore, runSync, abortSync, stop: stopEngine };
}
