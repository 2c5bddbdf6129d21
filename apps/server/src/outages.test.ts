import { buildCreatePurchase } from '@inventory/core/test';
import {
  createTestStorage,
  findTablesContaining,
  startTcpProxy,
  startTestServer,
  waitUntil,
} from '../test';
import { isDatabaseOutageError } from './database/databaseErrors';
import { runUserTransaction } from './sync/userTransaction';

let storage;
let databaseProxy;
let redisProxy;
let server;
let user;

function startProxiedServer() {
  return startTestServer({
    storage,
    now: '2027-01-08T12:00:00.000Z',
    environment: {
      DATABASE_URL: databaseProxy.url,
      REDIS_URL: redisProxy.url,
      HOURLY_CODES_PER_EMAIL: '1',
    },
  });
}

beforeAll(async () => {
  storage = await createTestStorage();
});
beforeEach(async () => {
  databaseProxy = await startTcpProxy(storage.environment.DATABASE_URL);
  redisProxy = await startTcpProxy(storage.environment.REDIS_URL);
  server = await startProxiedServer();
  user = await server.signInUser();
});
afterEach(async () => {
  await server.stop();
  await databaseProxy.disconnect();
  await redisProxy.disconnect();
});
afterAll(() => storage.remove());

describe('a PostgreSQL outage', () => {
  test('answers a push with 503', async () => {
    await databaseProxy.disconnect();

    await expect(user.pushMutations(buildCreatePurchase())).rejects.toThrow('status=503');
  });

  test('fails the health check', async () => {
    await databaseProxy.disconnect();

    expect((await server.sendRequest('GET', '/health')).status).toBe(503);
  });

  test('is recognized when it begins during a transaction', async () => {
    const error = await runUserTransaction(
      server.database,
      user.userId,
      databaseProxy.disconnect,
    ).catch((reason) => reason);

    expect(isDatabaseOutageError(error)).toBe(true);
  });

  test('needs no restart when it ends', async () => {
    await databaseProxy.disconnect();
    await server.sendRequest('GET', '/health');

    await databaseProxy.reconnect();

    expect(await user.pushMutations(buildCreatePurchase())).toMatchObject([{ rejection: null }]);
  });
});

describe('a Redis outage', () => {
  beforeEach(() => redisProxy.disconnect());

  async function reconnectAndRunJob() {
    await redisProxy.reconnect();
    await waitUntil(async () => (await server.sendRequest('GET', '/health')).body.status === 'ok');
    await user.sendRequest('DELETE', '/account');
    return waitUntil(
      async () => (await findTablesContaining(server.database, user.userId)).length === 0,
    );
  }

  test('does not affect sync', async () => {
    await user.pushMutations(buildCreatePurchase());

    expect((await user.pullRows()).assets).toHaveLength(1);
  });

  test('does not disable rate limits', async () => {
    const { email } = await server.signInUser();

    await expect(server.signInUser({ email })).rejects.toThrow('rate_limited');
  });

  test('does not fail a request that enqueues a job', async () => {
    expect((await user.sendRequest('DELETE', '/account')).status).toBe(204);
  });

  test('leaves a queue usable that was first used during it', async () => {
    const otherUser = await server.signInUser();
    await otherUser.sendRequest('DELETE', '/account');

    expect(await reconnectAndRunJob()).toBe(true);
  });

  test('leaves a server usable that started during it', async () => {
    await server.stop();
    server = await startProxiedServer();
    user = await server.signInUser();

    expect(await reconnectAndRunJob()).toBe(true);
  });
});
