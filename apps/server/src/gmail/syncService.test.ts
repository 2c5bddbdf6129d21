import { buildOrderEmail, waitUntil, waitUntilProcessed } from '../../test';
import {
  createMailbox,
  dispatchSyncsAfter,
  failRequests,
  LAMP_EMAIL,
  listFetchedMessageIds,
  signInGmailUser,
  stallMessageFetch,
  startGmailTestServer,
  TENT_EMAIL,
} from '../../test/gmail';
import { IN_THREAD_EXTRACTION } from '../../test/inThreadExtraction';
import { findConnection } from './connectionRepository';
import { MAX_GMAIL_MESSAGE_BYTES } from './google/gmailClient';
import { MAX_FETCH_ATTEMPT_COUNT } from './importMessage';
import { runDueStep } from './syncService';

const START_TIME = '2026-06-01T12:00:00.000Z';
const RATE_LIMIT = { status: 429, reason: 'rateLimitExceeded' };
const BACKEND_ERROR = { status: 500, reason: 'backendError' };

let server;
let user;
let mailbox;
let tentMessage;

beforeAll(async () => {
  server = await startGmailTestServer({ adapters: IN_THREAD_EXTRACTION });
});
afterAll(() => server.stop());
beforeEach(async () => {
  server.clock.setTime(START_TIME);
  user = await signInGmailUser(server);
  mailbox = await createMailbox(server);
  tentMessage = await mailbox.addMessage(TENT_EMAIL);
});
afterEach(() => user.disconnectMailbox());

function readConnection() {
  return findConnection({ database: server.database, userId: user.userId });
}

/** Ends each backoff until the sync has failed `failureCount` times in a row. */
function retryUntilFailureCount(failureCount) {
  return waitUntil(async () => {
    await dispatchSyncsAfter(server, { minutes: 15 });
    return (await readConnection()).failureCount >= failureCount;
  });
}

function retryUntilSynced() {
  return waitUntil(async () => {
    await dispatchSyncsAfter(server, { minutes: 15 });
    return (await readConnection()).lastSyncAt;
  });
}

describe('a rate limit', () => {
  test.each([
    RATE_LIMIT,
    { status: 403, reason: 'rateLimitExceeded' },
    { status: 403, reason: 'userRateLimitExceeded' },
    { status: 403, reason: 'dailyLimitExceeded' },
  ])('with $status $reason pauses the sync and is not a connection error', async (failure) => {
    failRequests(mailbox, failure, tentMessage.id);

    await user.connectMailbox(mailbox);
    await user.waitUntilPaused();

    expect(await user.pullGmail()).toMatchObject({ status: 'connected' });
  });

  test('doubles the backoff with each failure', async () => {
    failRequests(mailbox, RATE_LIMIT, tentMessage.id);
    await user.connectMailbox(mailbox);
    await user.waitUntilPaused();

    await dispatchSyncsAfter(server, { seconds: 1 });
    await waitUntil(async () => (await readConnection()).failureCount === 2);

    expect(await readConnection()).toMatchObject({ nextStepAt: '2026-06-01T12:00:03.000Z' });
  });

  test('is not retried before the time that Google names, even on request', async () => {
    const message = 'User-rate limit exceeded. Retry after 2026-06-01T12:15:00.000Z';
    failRequests(mailbox, { ...RATE_LIMIT, message }, tentMessage.id);
    await user.connectMailbox(mailbox);
    await user.waitUntilPaused();

    server.clock.advanceTime({ minutes: 14 });
    await user.sendRequest('POST', '/gmail/sync');
    await runDueStep(server.dependencies, user.userId);

    expect(listFetchedMessageIds(mailbox)).toHaveLength(1);
  });

  test('loses no message, however long it lasts', async () => {
    const endRateLimit = failRequests(mailbox, RATE_LIMIT, tentMessage.id);
    await user.connectMailbox(mailbox);
    await retryUntilFailureCount(MAX_FETCH_ATTEMPT_COUNT + 1);

    endRateLimit();
    await retryUntilSynced();

    expect(await user.pullAssetNames()).toEqual(['Camping Tent']);
  });
});

test('loses no message in a long outage of Gmail', async () => {
  failRequests(mailbox, BACKEND_ERROR, tentMessage.id);
  await user.connectMailbox(mailbox);
  await user.waitUntilPaused();
  const endOutage = failRequests(mailbox, BACKEND_ERROR);
  await retryUntilFailureCount(MAX_FETCH_ATTEMPT_COUNT + 1);

  endOutage();
  await retryUntilSynced();

  expect(await user.pullAssetNames()).toEqual(['Camping Tent']);
});

describe('the status becomes error', () => {
  beforeEach(() => user.importMailbox(mailbox));

  test('when the refresh token was revoked', async () => {
    mailbox.revokeTokens();

    await user.syncMailbox();

    expect(await user.pullGmail()).toMatchObject({ status: 'error' });
  });

  test.each(['insufficientPermissions', 'domainPolicy'])('on 403 %s', async (reason) => {
    failRequests(mailbox, { status: 403, reason });

    await user.syncMailbox();

    expect(await user.pullGmail()).toMatchObject({ status: 'error' });
  });
});

test('refreshes a refused access token once for the whole sync', async () => {
  await user.importMailbox(mailbox);
  await mailbox.addMessage(LAMP_EMAIL);
  mailbox.accessTokens.clear();

  await user.syncMailbox();

  expect(await user.pullAssetNames()).toEqual(['Camping Tent', 'Desk Lamp']);
  expect(mailbox.accessTokens.size).toBe(1);
});

describe('the import continues past a message', () => {
  async function listOutcomes() {
    return (await waitUntilProcessed(server, user)).map(({ outcome }) => outcome).sort();
  }

  test('that was deleted after the search', async () => {
    const message = await mailbox.addMessage(LAMP_EMAIL);
    const releaseFetch = stallMessageFetch(mailbox, message.id);
    await user.connectMailbox(mailbox);
    await waitUntil(() => listFetchedMessageIds(mailbox).includes(message.id));

    mailbox.deleteMessage(message.id);
    releaseFetch();

    expect(await listOutcomes()).toEqual(['items_added']);
  });

  test('that exceeds the size limit', async () => {
    const line = `${'x'.repeat(1023)}\n`;
    const footer = line.repeat(MAX_GMAIL_MESSAGE_BYTES / line.length);
    await mailbox.addMessage(buildOrderEmail({ footer }));

    await user.importMailbox(mailbox);

    expect(await listOutcomes()).toEqual(['failed', 'items_added']);
  });

  test('that Gmail never returns', async () => {
    const message = await mailbox.addMessage(LAMP_EMAIL);
    failRequests(mailbox, BACKEND_ERROR, message.id);

    await user.connectMailbox(mailbox);
    await retryUntilSynced();

    expect(await listOutcomes()).toEqual(['failed', 'items_added']);
  });
});
