import { buildCreatePurchase } from '@inventory/core/test';
import { buildAccount } from '../../test/buildAccount';
import { openTestReplica } from '../../test/replicaAccess';
import { ApiError } from '../api';
import { createSyncEngine } from './syncEngine';
import { startSyncScheduler } from './syncScheduler';

const EMPTY_PAGE = { cursor: null, isReset: false, remainingRowCount: 0 };

/** `requestTimesMs` records when each request was sent, relative to the start. */
async function startScheduler({ account = buildAccount(), isServerReachable = true } = {}) {
  const client = await openTestReplica({ account });
  const requestTimesMs = [];
  async function requestJson() {
    requestTimesMs.push(Date.now());
    if (!isServerReachable) {
      throw new ApiError({ code: 'network_error', message: 'Stubbed failure' });
    }
    return EMPTY_PAGE;
  }
  const syncEngine = createSyncEngine(client.replica, { requestJson });
  const stopScheduler = startSyncScheduler(client.device.services, client.replica, syncEngine);
  await jest.advanceTimersByTimeAsync(0);
  return { ...client, requestTimesMs, stopScheduler };
}

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
});

afterEach(() => {
  jest.useRealTimers();
});

test('syncs at the start and then every 5 seconds', async () => {
  const { requestTimesMs } = await startScheduler();

  await jest.advanceTimersByTimeAsync(11_000);

  expect(requestTimesMs).toEqual([0, 5_000, 10_000]);
});

test('syncs every 2 seconds during a Gmail import', async () => {
  const progress = { processedMessageCount: 1, totalMessageCount: 9, addedItemCount: 0 };
  const { requestTimesMs } = await startScheduler({
    account: buildAccount({ gmail: { progress } }),
  });

  await jest.advanceTimersByTimeAsync(5_000);

  expect(requestTimesMs).toEqual([0, 2_000, 4_000]);
});

test('doubles the delay after each failure, up to 60 seconds', async () => {
  const { requestTimesMs } = await startScheduler({ isServerReachable: false });

  await jest.advanceTimersByTimeAsync(190_000);

  expect(requestTimesMs).toEqual([0, 2_000, 6_000, 14_000, 30_000, 62_000, 122_000, 182_000]);
});

test('syncs immediately after an edit', async () => {
  const { requestTimesMs, commitMutations } = await startScheduler({ isServerReachable: false });
  await jest.advanceTimersByTimeAsync(500);

  await commitMutations(buildCreatePurchase());
  await jest.advanceTimersByTimeAsync(0);

  expect(requestTimesMs).toEqual([0, 500]);
});

test('syncs immediately on reconnecting', async () => {
  const { requestTimesMs, device } = await startScheduler();
  await jest.advanceTimersByTimeAsync(500);

  device.goOnline();
  await jest.advanceTimersByTimeAsync(0);

  expect(requestTimesMs).toEqual([0, 500]);
});

test('suspends syncing from the background until the foreground', async () => {
  const { requestTimesMs, device } = await startScheduler();

  device.enterBackground();
  await jest.advanceTimersByTimeAsync(61_000);
  device.enterForeground();
  await jest.advanceTimersByTimeAsync(0);

  expect(requestTimesMs).toEqual([0, 61_000]);
});

test('does not sync after it was stopped', async () => {
  const { requestTimesMs, stopScheduler } = await startScheduler();

  stopScheduler();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(requestTimesMs).toEqual([0]);
});
