import type { DeviceServices, Unsubscribe } from '../device/deviceServices';
import type { Replica } from './replica';
import type { SyncEngine } from './syncEngine';

const POLL_INTERVAL_MS = 5_000;
const IMPORT_POLL_INTERVAL_MS = 2_000;
const INITIAL_BACKOFF_MS = 2_000;
const MAX_BACKOFF_MS = 60_000;

function calculateDelayMs(failureCount: number, isImportRunning: boolean): number {
  if (failureCount > 0) {
    return Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  }
  return isImportRunning ? IMPORT_POLL_INTERVAL_MS : POLL_INTERVAL_MS;
}

/**
 * Runs a sync now, after each edit, on entering the foreground, when connectivity changes, and on
 * an interval while the app is in the foreground.
 */
export function startSyncScheduler(
  { network, foreground }: Pick<DeviceServices, 'network' | 'foreground'>,
  replica: Replica,
  syncEngine: SyncEngine,
): Unsubscribe {
  let isForeground = true;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function startSync(): void {
    clearTimeout(timer);
    void syncEngine.runSync();
  }

  function scheduleNextSync(): void {
    clearTimeout(timer);
    if (isForeground) {
      const { failureCount } = syncEngine.stateStore.getState();
      const isImportRunning = replica.stateStore.getState().account.gmail.progress !== null;
      timer = setTimeout(startSync, calculateDelayMs(failureCount, isImportRunning));
    }
  }

  const unsubscribeFunctions = [
    syncEngine.stateStore.subscribe(scheduleNextSync),
    replica.stateStore.subscribe((state, previousState) => {
      if (state.unsentChangeCount > previousState.unsentChangeCount) {
        startSync();
      }
    }),
    foreground.subscribe((isNowForeground) => {
      isForeground = isNowForeground;
      if (isForeground) {
        startSync();
      } else {
        clearTimeout(timer);
      }
    }),
    // The monitor's first call starts the first sync. Its result can be wrong, so a sync is also
    // attempted when it reports no connection, and that sync's outcome sets the offline status.
    network.subscribe((isConnected) => {
      if (!isConnected) {
        syncEngine.abortSync();
      }
      startSync();
    }),
  ];

  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    clearTimeout(timer);
  };
}
