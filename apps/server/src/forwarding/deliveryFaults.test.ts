import { sendRawMessage } from '@inventory/fakes/sendRawMessage';
import { jest } from '@jest/globals';
import pLimit from 'p-limit';
import { buildOrderEmail, startTcpProxy, startTestServer, waitUntil } from '../../test';
import { runWithIngestionBlocked, waitUntilIngestionIsBlocked } from '../../test/ingestionLock';
import { IN_THREAD_EXTRACTION } from '../../test/inThreadExtraction';
import { forkTestServer } from '../../test/serverProcess';

const RECOVERY_TIMEOUT_MS = 90_000;
const SENDER_COUNT = 20;
const ORDER_IDS = Array.from({ length: 200 }, (_unused, index) => `NW-${1_000_000 + index}`);

jest.setTimeout(2 * RECOVERY_TIMEOUT_MS);

const cleanupSteps = [];
let apiServer;
let user;

beforeAll(async () => {
  apiServer = await startTestServer({ environment: { ROLES: 'api' } });
});
beforeEach(async () => {
  user = await apiServer.signInUser();
});
afterEach(async () => {
  for (const runStep of cleanupSteps.splice(0).reverse()) {
    await runStep();
  }
  await apiServer.storage.deleteRedisKeys();
});
afterAll(() => apiServer.stop());

async function startRole(role, environment = {}) {
  const server = await startTestServer({
    storage: apiServer.storage,
    environment: { ROLES: role, SCHEDULER_ENABLED: 'true', ...environment },
    adapters: IN_THREAD_EXTRACTION,
  });
  cleanupSteps.push(server.stop);
  return server;
}

async function forkRole(role) {
  const serverProcess = await forkTestServer(apiServer.storage, { ROLES: role });
  cleanupSteps.push(serverProcess.kill);
  return serverProcess;
}

/** Resolves to `transactionId` if the receiver did not answer 250, and otherwise to null. */
function sendOrder({ smtpPort }, transactionId) {
  const rawMessage = buildOrderEmail({ transactionId });
  return sendRawMessage(smtpPort, user.account.forwardingAddress, rawMessage).then(
    () => null,
    () => transactionId,
  );
}

/**
 * Sends every order, and calls `injectFault` when most are queued, one has an uncommitted purchase
 * and the last ones are in an SMTP session. Returns the IDs of those that did not get 250.
 */
function sendOrdersWithFault(receiver, injectFault) {
  const limitSenders = pLimit(SENDER_COUNT);
  return runWithIngestionBlocked(apiServer.database, async () => {
    const startDeliveries = (orderIds) =>
      orderIds.map((id) => limitSenders(sendOrder, receiver, id));
    const firstResults = await Promise.all(startDeliveries(ORDER_IDS.slice(0, -SENDER_COUNT)));
    await waitUntilIngestionIsBlocked(apiServer.database);
    const lastDeliveries = startDeliveries(ORDER_IDS.slice(-SENDER_COUNT));
    await Promise.race(lastDeliveries);
    await injectFault();
    return [...firstResults, ...(await Promise.all(lastDeliveries))].filter(Boolean);
  });
}

/** A sending mail server repeats each message that did not get 250. */
async function resendOrders(receiver, orderIds) {
  await Promise.all(orderIds.map((id) => sendOrder(receiver, id)));
}

/** Only advances the clock of `worker` past the retry delays. Its own schedule does the recovery. */
function waitUntilRecovered(worker) {
  const queuedMessagesQuery = apiServer.database
    .selectFrom('inboundMessages')
    .select('id')
    .where('outcome', '=', 'queued')
    .limit(1);
  return waitUntil(async () => {
    worker.clock.advanceTime({ minutes: 1 });
    return (await queuedMessagesQuery.execute()).length === 0;
  }, RECOVERY_TIMEOUT_MS);
}

/** Each order has one item, so a duplicated purchase or asset repeats its ID. */
async function listImportedOrderIds() {
  const { purchases, assets } = await user.pullRows();
  return assets
    .map(({ purchaseId }) => purchases.find(({ id }) => id === purchaseId).transactionId)
    .sort();
}

describe('each of 200 messages in flight becomes exactly one purchase', () => {
  test('when the worker process is killed', async () => {
    const receiver = await startRole('smtp');
    const workerProcess = await forkRole('worker');

    await sendOrdersWithFault(receiver, workerProcess.kill);
    await waitUntilRecovered(await startRole('worker'));

    expect(await listImportedOrderIds()).toEqual(ORDER_IDS);
  });

  test('when the receiver process is killed', async () => {
    const worker = await startRole('worker');
    const receiverProcess = await forkRole('smtp');

    const refusedIds = await sendOrdersWithFault(receiverProcess, receiverProcess.kill);
    await resendOrders(await startRole('smtp'), refusedIds);
    await waitUntilRecovered(worker);

    expect(await listImportedOrderIds()).toEqual(ORDER_IDS);
  });

  test('when Redis loses its keys', async () => {
    const worker = await startRole('worker');

    await sendOrdersWithFault(await startRole('smtp'), apiServer.storage.deleteRedisKeys);
    await waitUntilRecovered(worker);

    expect(await listImportedOrderIds()).toEqual(ORDER_IDS);
  });

  test.each([
    ['Redis', 'REDIS_URL'],
    ['PostgreSQL', 'DATABASE_URL'],
  ])('when every connection to %s is closed', async (_serviceName, variableName) => {
    const proxy = await startTcpProxy(apiServer.storage.environment[variableName]);
    cleanupSteps.push(proxy.disconnect);
    const receiver = await startRole('smtp', { [variableName]: proxy.url });
    const worker = await startRole('worker', { [variableName]: proxy.url });

    const refusedIds = await sendOrdersWithFault(receiver, proxy.disconnect);
    await proxy.reconnect();
    await resendOrders(receiver, refusedIds);
    await waitUntilRecovered(worker);

    expect(await listImportedOrderIds()).toEqual(ORDER_IDS);
  });
});
