import { randomUUID } from 'node:crypto';
import { buildCreatePurchase, buildMutation } from '@inventory/core/test';
import { sendRawMessage } from '@inventory/fakes/sendRawMessage';
import {
  buildOrderEmail,
  createTestUser,
  startTestServer,
  waitUntil,
  waitUntilProcessed,
} from '../test';
import { uploadAttachment } from '../test/files';
import { runWithIngestionBlocked } from '../test/ingestionLock';
import { IN_THREAD_EXTRACTION } from '../test/inThreadExtraction';
import { forkTestServer } from '../test/serverProcess';
import { forwardJob } from './forwarding/forwardingJobs';

const ORDER_IDS = Array.from({ length: 10 }, (_unused, index) => `NW-${1_000_000 + index}`);

function buildSaleOfOne(assetId) {
  return buildMutation({
    type: 'sellAsset',
    assetId,
    quantity: 1,
    splitAssetId: randomUUID(),
    saleTotal: { amountMinor: 100, currency: 'USD' },
    saleDate: '2026-02-01',
    buyerNote: null,
  });
}

describe.each([1, 2])('with every role in %d processes', (processCount) => {
  let server;
  let serverProcess;
  /** Always two. When `processCount` is 1, both are the same server. */
  let endpoints;
  let clients;

  beforeAll(async () => {
    server = await startTestServer({
      // More connections than blocked jobs, so that the receiver still has one.
      environment: { DATABASE_POOL_SIZE: '10' },
      adapters: IN_THREAD_EXTRACTION,
    });
    if (processCount === 2) {
      serverProcess = await forkTestServer(server.storage, { DATABASE_POOL_SIZE: '10' });
    }
    endpoints = [server, serverProcess ?? server];
  });
  beforeEach(async () => {
    const user = await server.signInUser();
    clients = endpoints.map(({ url }) => createTestUser(url, user));
  });
  afterAll(async () => {
    await serverProcess?.kill();
    await server.stop();
  });

  function sendOrderToEachEndpoint(transactionId) {
    const { forwardingAddress } = clients[0].account;
    return endpoints.map(({ smtpPort }) =>
      sendRawMessage(smtpPort, forwardingAddress, buildOrderEmail({ transactionId })),
    );
  }

  function waitUntilEveryWorkerIsBusy() {
    const startedMessagesQuery = server.database
      .selectFrom('inboundMessages')
      .select('id')
      .where('attemptCount', '>', 0);
    const jobCount = processCount * forwardJob.concurrency;
    return waitUntil(async () => (await startedMessagesQuery.execute()).length >= jobCount);
  }

  test('concurrent copies of an order are one purchase', async () => {
    await runWithIngestionBlocked(server.database, async () => {
      await Promise.all(ORDER_IDS.flatMap(sendOrderToEachEndpoint));
      await waitUntilEveryWorkerIsBusy();
    });
    await waitUntilProcessed(server, clients[0]);

    const { purchases } = await clients[1].pullRows();
    expect(purchases.map(({ transactionId }) => transactionId).sort()).toEqual(ORDER_IDS);
  });

  test('concurrent mutations and their retries each apply once', async () => {
    const assetId = randomUUID();
    await clients[0].pushMutations(
      buildCreatePurchase({ assets: [{ id: assetId, quantity: 20 }] }),
    );
    const sales = Array.from({ length: 5 }, () => buildSaleOfOne(assetId));

    await Promise.all(sales.flatMap((sale) => clients.map((client) => client.pushMutations(sale))));

    const { assets } = await clients[1].pullRows();
    expect(assets.map(({ quantity }) => quantity).sort()).toEqual([1, 1, 1, 1, 1, 15]);
  });

  test('a cursor from one endpoint is valid at the other', async () => {
    await clients[0].pushMutations(buildCreatePurchase({ assets: [{ name: 'Tent' }] }));
    const { cursor } = await clients[0].pullPage();
    await clients[0].pushMutations(buildCreatePurchase({ assets: [{ name: 'Lamp' }] }));

    const { upserts } = await clients[1].pullPage({ cursor });

    expect(upserts.assets).toMatchObject([{ name: 'Lamp' }]);
  });

  test('a file uploaded to one endpoint is served by the other', async () => {
    const { path } = await uploadAttachment(clients[0]);

    expect((await clients[1].sendRequest('GET', `${path}/original`)).status).toBe(200);
  });

  test('a session revoked at one endpoint is refused by the other', async () => {
    await clients[1].pullPage();

    await clients[0].sendRequest('DELETE', '/sessions/current');

    await expect(clients[1].pullPage()).rejects.toThrow('status=401');
  });
});
