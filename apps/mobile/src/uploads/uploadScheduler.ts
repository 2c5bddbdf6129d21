import type { Unsubscribe } from '../device/deviceServices';
import type { Replica, ReplicaState } from '../sync/replica';
import type { SyncEngine } from '../sync/syncEngine';
import type { Uploader } from './uploader';

const INITIAL_BACKOFF_MS = 4_000;
const MAX_BACKOFF_MS = 300_000;

/** Runs the uploader after each successful sync that leaves it something to do, with backoff. */
export function startUploadScheduler(
  replica: Replica,
  syncEngine: SyncEngine,
  uploader: Uploader,
): Unsubscribe {
  let handledState: ReplicaState | null = null;
  let isRunning = false;
  let failureCount = 0;
  let nextRunTimeMs = 0;

  async function runUploads(): Promise<void> {
    const state = replica.stateStore.getState();
    if (isRunning || state === handledState || performance.now() < nextRunTimeMs) {
      return;
    }
    isRunning = true;
    const outcomes = await uploader.runUploads();
    isRunning = false;

    if (outcomes.includes('failed')) {
      const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS);
      nextRunTimeMs = performance.now() + backoffMs;
      failureCount += 1;
    } else {
      handledState = state;
      failureCount = 0;
    }
    if (outcomes.includes('uploaded')) {
      // Pulls `isUploaded`.
      await syncEngine.runSync();
    }
  }

  return syncEngine.stateStore.subscribe(({ lastOutcome }) => {
    if (lastOutcome === 'synced') {
      void runUploads();
    } else {
      // The outage explains any failure, so uploads resume with the next successful sync.
      nextRunTimeMs = 0;
    }
  });
}
