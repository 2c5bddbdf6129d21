import { createStore } from 'zustand/vanilla';
import { startUploadScheduler } from './uploadScheduler';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startScheduler(outcomes) {
  const runUploads = jest.fn().mockResolvedValue(outcomes);
  const syncStore = createStore(() => ({}));
  startUploadScheduler(
    { stateStore: createStore(() => ({})) },
    { stateStore: syncStore },
    { runUploads },
  );

  /** Ends one sync per second. */
  async function finishSyncs(...syncOutcomes) {
    for (const lastOutcome of syncOutcomes) {
      syncStore.setState({ lastOutcome });
      await jest.advanceTimersByTimeAsync(1_000);
    }
  }

  return { runUploads, finishSyncs };
}

test('does not run again while the replica is unchanged', async () => {
  const { runUploads, finishSyncs } = startScheduler([]);

  await finishSyncs('synced', 'synced');

  expect(runUploads).toHaveBeenCalledTimes(1);
});

test('doubles the delay after each failed run', async () => {
  const { runUploads, finishSyncs } = startScheduler(['failed']);

  await finishSyncs(...Array(28).fill('synced'));

  expect(runUploads).toHaveBeenCalledTimes(3); // At 0, 4 and 12 s. The next is due at 28 s.
});

test('retries at once after an outage', async () => {
  const { runUploads, finishSyncs } = startScheduler(['failed']);

  await finishSyncs('synced', 'offline', 'synced');

  expect(runUploads).toHaveBeenCalledTimes(2);
});
