import { waitUntil } from '../../test';
import {
  createMailbox,
  LAMP_EMAIL,
  listFetchedMessageIds,
  signInGmailUser,
  stallMessageFetch,
  startGmailTestServer,
  TENT_EMAIL,
} from '../../test/gmail';
import { IN_THREAD_EXTRACTION } from '../../test/inThreadExtraction';
import { accountCleanupJob } from '../accounts/accountCleanupJob';
import { gmailRevocationJob } from './revocationJobs';
import { listRevocations } from './revocationRepository';
import { gmailSyncJob } from './syncJobs';

let server;
let user;
let mailbox;

beforeAll(async () => {
  server = await startGmailTestServer({ adapters: IN_THREAD_EXTRACTION });
});
afterAll(() => server.stop());
beforeEach(async () => {
  user = await signInGmailUser(server);
  mailbox = await createMailbox(server, [TENT_EMAIL]);
  await user.importMailbox(mailbox);
});

function waitUntilQueueIsEmpty(job) {
  const queue = server.dependencies.jobQueue.getQueue(job);
  return waitUntil(async () => (await queue.getJobCountByTypes('wait', 'active', 'delayed')) === 0);
}

/** Runs `operation`, and the jobs of `job` that it enqueues, while Google is down. */
async function runDuringOutage(job, operation) {
  server.google.setIsDown(true);
  await operation();
  await waitUntilQueueIsEmpty(job);
  server.google.setIsDown(false);
}

describe('disconnecting', () => {
  test('revokes the token', async () => {
    await user.disconnectMailbox();
    await waitUntilQueueIsEmpty(gmailRevocationJob);

    expect(mailbox.refreshTokens.size).toBe(0);
  });

  test('deletes a token that Google has already revoked', async () => {
    mailbox.revokeTokens();

    await user.disconnectMailbox();
    await waitUntilQueueIsEmpty(gmailRevocationJob);

    expect(await listRevocations(server.database)).toEqual([]);
  });

  test('retries the revocation after an outage of Google', async () => {
    await runDuringOutage(gmailRevocationJob, user.disconnectMailbox);

    await gmailRevocationJob.run(server.dependencies);

    expect(mailbox.refreshTokens.size).toBe(0);
  });

  test('stops a running import and retains the earlier assets', async () => {
    const message = await mailbox.addMessage(LAMP_EMAIL);
    const releaseFetch = stallMessageFetch(mailbox, message.id);
    await user.sendRequest('POST', '/gmail/sync');
    await waitUntil(() => listFetchedMessageIds(mailbox).includes(message.id));

    await user.disconnectMailbox();
    releaseFetch();
    await waitUntilQueueIsEmpty(gmailSyncJob);

    expect(await user.pullAssetNames()).toEqual(['Camping Tent']);
  });

  test('does not affect another user of the same mailbox', async () => {
    const otherUser = await signInGmailUser(server);
    await otherUser.importMailbox(mailbox);

    await user.disconnectMailbox();
    await waitUntilQueueIsEmpty(gmailRevocationJob);
    await mailbox.addMessage(LAMP_EMAIL);
    await otherUser.syncMailbox();

    expect(await otherUser.pullAssetNames()).toEqual(['Camping Tent', 'Desk Lamp']);
  });

  test('makes a sync request a conflict', async () => {
    await user.disconnectMailbox();

    expect(await user.sendRequest('POST', '/gmail/sync')).toMatchObject({ status: 409 });
  });
});

describe('deleting the account', () => {
  const deleteAccount = () => user.sendRequest('DELETE', '/account');

  test('revokes the token', async () => {
    await deleteAccount();
    await waitUntilQueueIsEmpty(accountCleanupJob);

    expect(mailbox.refreshTokens.size).toBe(0);
  });

  test('retries the revocation after an outage of Google', async () => {
    await runDuringOutage(accountCleanupJob, deleteAccount);

    await accountCleanupJob.run(server.dependencies);

    expect(mailbox.refreshTokens.size).toBe(0);
  });
});

describe('reconnecting the same mailbox', () => {
  test('imports the mail that arrived while the token was revoked', async () => {
    mailbox.revokeTokens();
    await mailbox.addMessage(LAMP_EMAIL);
    await user.syncMailbox();

    await user.importMailbox(mailbox);

    expect(await user.pullAssetNames()).toEqual(['Camping Tent', 'Desk Lamp']);
  });

  test('does not fetch a message again', async () => {
    await user.importMailbox(mailbox);

    expect(listFetchedMessageIds(mailbox)).toHaveLength(1);
  });

  test('does not revoke the previous token, which would end the new one', async () => {
    await user.importMailbox(mailbox);
    await waitUntilQueueIsEmpty(gmailRevocationJob);

    expect(mailbox.refreshTokens.size).toBe(2);
  });

  test('cancels a pending revocation', async () => {
    await runDuringOutage(gmailRevocationJob, user.disconnectMailbox);

    await user.importMailbox(mailbox);
    await gmailRevocationJob.run(server.dependencies);

    expect(mailbox.refreshTokens.size).toBe(2);
  });
});

describe('connecting a different mailbox', () => {
  beforeEach(async () => user.importMailbox(await createMailbox(server, [LAMP_EMAIL])));

  test('adds its orders to those of the previous mailbox', async () => {
    expect(await user.pullAssetNames()).toEqual(['Camping Tent', 'Desk Lamp']);
  });

  test('revokes the token of the previous mailbox', async () => {
    await waitUntilQueueIsEmpty(gmailRevocationJob);

    expect(mailbox.refreshTokens.size).toBe(0);
  });
});
