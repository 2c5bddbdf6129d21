import { deliverEmail, startTestServer, waitUntil } from '../../test';
import {
  createGmailServerOptions,
  createMailbox,
  dispatchSyncsAfter,
  LAMP_EMAIL,
  listFetchedMessageIds,
  signInGmailUser,
  startGmailTestServer,
  TENT_EMAIL,
} from '../../test/gmail';
import { IN_THREAD_EXTRACTION } from '../../test/inThreadExtraction';
import { gmailSyncJob } from './syncJobs';

const NOW = '2026-06-01T12:00:00.000Z';

let server;
let worker;
let user;

// The worker is a separate server, so that each test can configure and restart it.
beforeAll(async () => {
  server = await startGmailTestServer({ now: NOW, environment: { ROLES: 'api,smtp' } });
});
afterAll(() => server.stop());
beforeEach(async () => {
  user = await signInGmailUser(server);
});
afterEach(async () => {
  await user.disconnectMailbox();
  await worker.stop();
});

async function startWorker(environment = {}) {
  const options = {
    now: NOW,
    storage: server.storage,
    adapters: IN_THREAD_EXTRACTION,
    environment: { ...environment, ROLES: 'worker' },
  };
  worker = await startTestServer(createGmailServerOptions(server.google, options));
}

describe('an import at 1 message per minute', () => {
  let mailbox;
  let delayedJob;

  beforeEach(async () => {
    await startWorker({ GMAIL_MESSAGES_PER_MINUTE: '1' });
    mailbox = await createMailbox(server, [TENT_EMAIL, LAMP_EMAIL]);
    await user.connectMailbox(mailbox);
    const queue = server.dependencies.jobQueue.getQueue(gmailSyncJob);
    delayedJob = await waitUntil(async () =>
      (await queue.getDelayed()).find(({ data }) => data.payload.userId === user.userId),
    );
  });

  test('waits a minute after the first message', () => {
    expect(delayedJob.opts.delay).toBe(60_000);
    expect(listFetchedMessageIds(mailbox)).toHaveLength(1);
  });

  test('resumes at the second message after a restart and the loss of Redis', async () => {
    await worker.stop();
    await server.storage.deleteRedisKeys();

    await startWorker();
    await dispatchSyncsAfter(worker, { seconds: 5 });
    await user.waitUntilSynced();

    expect(await user.pullAssetNames()).toEqual(['Camping Tent', 'Desk Lamp']);
    expect(listFetchedMessageIds(mailbox)).toHaveLength(2);
  });

  test('resumes when Redis has lost only the queue entry of its job', async () => {
    const { redis, jobQueue } = server.dependencies;
    await redis.del(jobQueue.getQueue(gmailSyncJob).toKey('delayed'));

    await dispatchSyncsAfter(worker, { seconds: 5 });
    await waitUntil(async () => (await user.pullAssetNames()).length > 1);

    expect(await user.pullAssetNames()).toEqual(['Camping Tent', 'Desk Lamp']);
  });
});

describe('an unpaced import of 300 messages', () => {
  let otherUser;

  beforeEach(async () => {
    await startWorker();
    otherUser = await signInGmailUser(server);
    const mailbox = await createMailbox(server, Array(300).fill(TENT_EMAIL));
    await user.connectMailbox(mailbox);
    await waitUntil(() => listFetchedMessageIds(mailbox).length > 0);
  });

  test("does not block another user's forward", async () => {
    await deliverEmail(server, otherUser, LAMP_EMAIL);

    expect(await otherUser.pullAssetNames()).toEqual(['Desk Lamp']);
    expect((await user.pullGmail()).progress.processedMessageCount).toBeLessThan(300);
  });

  test("does not block another user's import", async () => {
    await otherUser.importMailbox(await createMailbox(server, [LAMP_EMAIL]));

    expect(await otherUser.pullAssetNames()).toEqual(['Desk Lamp']);
    expect((await user.pullGmail()).progress.processedMessageCount).toBeLessThan(300);
  });
});
