import { extractFromText } from '@inventory/extraction';
import { jest } from '@jest/globals';
import {
  buildOrderEmail,
  createTestStorage,
  deliverEmail,
  findTablesContaining,
  startTcpProxy,
  startTestServer,
  waitUntil,
  waitUntilProcessed,
} from '../../test';
import { findRedisKeysContaining } from '../../test/redisScan';
import { ExtractionError } from '../extraction/extractionError';
import { parseMimeMessage } from '../extraction/mimeMessage';
import { MAX_ATTEMPT_COUNT } from '../inboundMessages/processInboundMessage';
import { isRedisConnected } from '../redis/redis';
import { forwardJob, forwardRecoveryJob } from './forwardingJobs';

const itemExtractor = { extractFromText: jest.fn() };

let storage;
let databaseProxy;
let redisProxy;
let server;
let user;

beforeAll(async () => {
  storage = await createTestStorage();
  databaseProxy = await startTcpProxy(storage.environment.DATABASE_URL);
  redisProxy = await startTcpProxy(storage.environment.REDIS_URL);
  server = await startTestServer({
    storage,
    now: '2027-01-08T12:00:00.000Z',
    environment: { DATABASE_URL: databaseProxy.url, REDIS_URL: redisProxy.url, LOG_LEVEL: 'debug' },
    adapters: { itemExtractor, messageParser: { parseMessage: parseMimeMessage } },
  });
});
afterAll(async () => {
  await server.stop();
  await databaseProxy.disconnect();
  await redisProxy.disconnect();
  await storage.remove();
});
beforeEach(async () => {
  itemExtractor.extractFromText.mockReset().mockImplementation(extractFromText);
  await server.database.deleteFrom('inboundMessages').execute();
  user = await server.signInUser();
});

function getMessage() {
  return server.database.selectFrom('inboundMessages').selectAll().executeTakeFirstOrThrow();
}

function waitUntilQueueIsEmpty() {
  const queue = server.dependencies.jobQueue.getQueue(forwardJob);
  return waitUntil(async () => (await queue.getJobCountByTypes('waiting', 'active')) === 0);
}

async function sendAndAttemptOnce(rawMessage = buildOrderEmail()) {
  await server.sendEmail(user.account.forwardingAddress, rawMessage);
  await waitUntilQueueIsEmpty();
}

async function runRecoveryAfter(duration) {
  server.clock.advanceTime(duration);
  await forwardRecoveryJob.run(server.dependencies);
  await waitUntilQueueIsEmpty();
}

test('a message over 1 MB is processed', async () => {
  const footer = `${'='.repeat(76)}\n`.repeat(15_000);

  const entry = await deliverEmail(server, user, buildOrderEmail({ footer }));

  expect(entry).toMatchObject({ outcome: 'items_added' });
});

describe.each([
  ['successful', 'items_added', extractFromText],
  ['failed', 'failed', () => Promise.reject(new ExtractionError('unreadable', 'Malformed'))],
])('after a %s import', (_description, outcome, extractionFunction) => {
  const marker = 'confidentialmarker';

  beforeEach(async () => {
    itemExtractor.extractFromText.mockImplementation(extractionFunction);
    await sendAndAttemptOnce(
      buildOrderEmail({ subject: `Order confirmation ${marker}`, footer: marker }),
    );
  });

  test('the encrypted body is erased', async () => {
    expect(await getMessage()).toMatchObject({ outcome, encryptedBody: null });
  });

  test('a marker from the subject and body is nowhere in PostgreSQL, Redis or the logs', async () => {
    expect(await findTablesContaining(server.database, marker)).toEqual([]);
    expect(await findRedisKeysContaining(server, marker)).toEqual([]);
    expect(server.logLines.join()).not.toContain(marker);
  });
});

describe('an infrastructure error', () => {
  test('is not retried before its delay has passed', async () => {
    itemExtractor.extractFromText.mockRejectedValueOnce(new Error('Thread exited'));
    await sendAndAttemptOnce();

    await runRecoveryAfter({ seconds: 4 });

    expect(await getMessage()).toMatchObject({ outcome: 'queued', attemptCount: 1 });
  });

  test('is retried after 5 seconds', async () => {
    itemExtractor.extractFromText.mockRejectedValueOnce(new Error('Thread exited'));
    await sendAndAttemptOnce();

    await runRecoveryAfter({ seconds: 5 });

    expect(await getMessage()).toMatchObject({ outcome: 'items_added', attemptCount: 2 });
  });

  test('that recurs on every attempt ends with a failed message and no body', async () => {
    itemExtractor.extractFromText.mockRejectedValue(new Error('Thread exited'));
    await sendAndAttemptOnce();

    for (let retryIndex = 0; retryIndex < MAX_ATTEMPT_COUNT; retryIndex += 1) {
      await runRecoveryAfter({ hours: 12 });
    }

    expect(await getMessage()).toMatchObject({ outcome: 'failed', encryptedBody: null });
  });
});

describe('a parser timeout', () => {
  const timeoutError = new ExtractionError('timeout', 'Timed out');

  test('is retried', async () => {
    itemExtractor.extractFromText.mockRejectedValueOnce(timeoutError);
    await sendAndAttemptOnce();

    await runRecoveryAfter({ seconds: 5 });

    expect(await getMessage()).toMatchObject({ outcome: 'items_added' });
  });

  test('fails the message on the third attempt', async () => {
    itemExtractor.extractFromText.mockRejectedValue(timeoutError);
    await sendAndAttemptOnce();

    await runRecoveryAfter({ seconds: 5 });
    await runRecoveryAfter({ seconds: 10 });

    expect(await getMessage()).toMatchObject({ outcome: 'failed', attemptCount: 3 });
  });
});

describe('outages', () => {
  test('a message is deferred with 451 while PostgreSQL is unreachable', async () => {
    await databaseProxy.disconnect();

    const delivery = server
      .sendEmail(user.account.forwardingAddress, buildOrderEmail())
      .finally(databaseProxy.reconnect);

    await expect(delivery).rejects.toMatchObject({ responseCode: 451 });
  });

  test('a message whose job exists but is in no queue is processed after a minute', async () => {
    const queue = server.dependencies.jobQueue.getQueue(forwardJob);
    await queue.pause();
    await server.sendEmail(user.account.forwardingAddress, buildOrderEmail());
    await server.dependencies.redis.del(queue.toKey('wait'), queue.toKey('paused'));
    await queue.resume();

    await runRecoveryAfter({ minutes: 1 });

    expect(await getMessage()).toMatchObject({ outcome: 'items_added' });
  });

  test('a message accepted while Redis is unreachable is processed by the recovery job', async () => {
    await redisProxy.disconnect();
    await server.sendEmail(user.account.forwardingAddress, buildOrderEmail());
    await redisProxy.reconnect();
    await waitUntil(() => isRedisConnected(server.dependencies.redis));

    await forwardRecoveryJob.run(server.dependencies);

    expect(await waitUntilProcessed(server, user)).toMatchObject([{ outcome: 'items_added' }]);
  });
});
