import {
  buildEmail,
  buildForwardedOrderEmail,
  buildOrderEmail,
  deliverEmail,
  findTablesContaining,
  waitUntil,
  waitUntilProcessed,
} from '../../test';
import {
  createMailbox,
  dispatchSyncsAfter,
  LAMP_EMAIL,
  listFetchedMessageIds,
  signInGmailUser,
  stallMessageFetch,
  startGmailTestServer,
  TENT_EMAIL,
} from '../../test/gmail';
import { IN_THREAD_EXTRACTION } from '../../test/inThreadExtraction';
import { findRedisKeysContaining } from '../../test/redisScan';
import { emailActivityExpiryJob } from '../inboundMessages/emailActivityExpiryJob';

const MS_PER_DAY = 86_400_000;

let server;
let user;
let mailbox;

beforeAll(async () => {
  server = await startGmailTestServer({ adapters: IN_THREAD_EXTRACTION });
});
afterAll(() => server.stop());
beforeEach(async () => {
  user = await signInGmailUser(server);
  mailbox = await createMailbox(server);
});

describe('the first import', () => {
  test('never fetches a message outside the purchase query', async () => {
    await mailbox.addMessage(buildEmail({ subject: 'Your test results' }));
    const order = await mailbox.addMessage(TENT_EMAIL);

    await user.importMailbox(mailbox);

    expect(listFetchedMessageIds(mailbox)).toEqual([order.id]);
  });

  test.each([
    ['one_year', 1],
    ['three_years', 3],
    ['everything', 4],
  ])('covers the period %s', async (importPeriod, expectedMessageCount) => {
    for (const ageDays of [360, 370, 1090, 1100]) {
      const receivedAt = new Date(Date.now() - ageDays * MS_PER_DAY);
      await mailbox.addMessage(TENT_EMAIL, { receivedAt });
    }

    await user.importMailbox(mailbox, { importPeriod });

    expect(listFetchedMessageIds(mailbox)).toHaveLength(expectedMessageCount);
  });

  test('stores two different orders with the same subject as two purchases', async () => {
    await mailbox.addMessage(TENT_EMAIL, { threadId: 'shared' });
    await mailbox.addMessage(LAMP_EMAIL, { threadId: 'shared' });

    await user.importMailbox(mailbox);

    expect((await user.pullRows()).purchases).toHaveLength(2);
  });

  test('lists a processed message above the queued ones in the email activity', async () => {
    const olderMessage = await mailbox.addMessage(LAMP_EMAIL);
    await mailbox.addMessage(TENT_EMAIL);
    const releaseFetch = stallMessageFetch(mailbox, olderMessage.id);

    await user.connectMailbox(mailbox);
    await waitUntil(() => listFetchedMessageIds(mailbox).length === 2);
    const { body } = await user.sendRequest('GET', '/email-activity');
    releaseFetch();

    expect(body.entries).toMatchObject([{ outcome: 'items_added' }, { outcome: 'queued' }]);
  });

  describe('of a message that arrived 100 days ago', () => {
    const receivedAt = new Date(Date.now() - 100 * MS_PER_DAY);

    beforeEach(async () => {
      await mailbox.addMessage(TENT_EMAIL, { receivedAt });
      await user.importMailbox(mailbox);
    });

    test('lists its arrival time in the email activity', async () => {
      const { body } = await user.sendRequest('GET', '/email-activity');

      expect(body.entries).toMatchObject([{ receivedAt: receivedAt.toISOString() }]);
    });

    test('counts the retention of its entry from the import', async () => {
      await emailActivityExpiryJob.run(server.dependencies);

      const { body } = await user.sendRequest('GET', '/email-activity');
      expect(body.entries).toHaveLength(1);
    });
  });

  test('reports its progress over every page of the search', async () => {
    await Promise.all(Array.from({ length: 500 }, () => mailbox.addMessage(LAMP_EMAIL)));
    const secondNewestMessage = await mailbox.addMessage(LAMP_EMAIL);
    await mailbox.addMessage(TENT_EMAIL);
    const releaseFetch = stallMessageFetch(mailbox, secondNewestMessage.id);

    await user.connectMailbox(mailbox);
    await waitUntil(() => listFetchedMessageIds(mailbox).length === 2);
    const { progress } = await user.pullGmail();
    await user.disconnectMailbox();
    releaseFetch();

    expect(progress).toEqual({
      processedMessageCount: 1,
      totalMessageCount: 502,
      addedItemCount: 1,
      isPaused: false,
    });
  });
});

describe('a later sync', () => {
  beforeEach(async () => {
    await mailbox.addMessage(TENT_EMAIL);
    await user.importMailbox(mailbox);
    mailbox.requests.length = 0;
  });

  test('only reads the history when no message arrived', async () => {
    await user.syncMailbox();

    expect(mailbox.requests).toEqual([{ method: 'history.list' }]);
  });

  test('fetches only the new messages that match the purchase query', async () => {
    await mailbox.addMessage(buildEmail({ subject: 'Your test results' }));
    const order = await mailbox.addMessage(LAMP_EMAIL);

    await user.syncMailbox();

    expect(listFetchedMessageIds(mailbox)).toEqual([order.id]);
  });

  test('finds a new order after the history ID has expired', async () => {
    await mailbox.addMessage(LAMP_EMAIL);
    mailbox.expireHistory();

    await user.syncMailbox();

    expect(await user.pullAssetNames()).toEqual(['Camping Tent', 'Desk Lamp']);
  });

  test('starts by itself after 15 minutes', async () => {
    const { lastSyncAt } = await user.pullGmail();
    await mailbox.addMessage(LAMP_EMAIL);

    await dispatchSyncsAfter(server, { minutes: 15 });
    await waitUntil(async () => (await user.pullGmail()).lastSyncAt > lastSyncAt);

    expect(await user.pullAssetNames()).toEqual(['Camping Tent', 'Desk Lamp']);
  });
});

describe('an order that arrives by Gmail and by forward is one purchase with a Gmail link', () => {
  const expectedPurchases = [{ gmailUrl: expect.stringMatching(/\/thread1$/) }];
  const forwardOrder = () => deliverEmail(server, user, buildForwardedOrderEmail());

  beforeEach(() => mailbox.addMessage(buildOrderEmail(), { threadId: 'thread1' }));

  test('when Gmail is first', async () => {
    await user.importMailbox(mailbox);
    await forwardOrder();

    expect((await user.pullRows()).purchases).toMatchObject(expectedPurchases);
  });

  test('when the forward is first', async () => {
    await forwardOrder();
    await user.importMailbox(mailbox);

    expect((await user.pullRows()).purchases).toMatchObject(expectedPurchases);
  });

  test('when both arrive at the same time', async () => {
    const [message] = mailbox.searchMessages('');
    const releaseFetch = stallMessageFetch(mailbox, message.id);
    await user.connectMailbox(mailbox);
    await waitUntil(() => listFetchedMessageIds(mailbox).length === 1);

    await server.sendEmail(user.account.forwardingAddress, buildForwardedOrderEmail());
    releaseFetch();
    await waitUntilProcessed(server, user);

    expect((await user.pullRows()).purchases).toMatchObject(expectedPurchases);
  });
});

test.each([
  ['items_added', buildOrderEmail({ subject: 'Order body-marker', footer: 'body-marker' })],
  ['not_purchase', buildEmail({ subject: 'Order body-marker', body: 'body-marker' })],
  ['failed', '\0body-marker'],
])('retains no text of a message with the outcome %s', async (outcome, rawMessage) => {
  await mailbox.addMessage(rawMessage, { labelIds: ['CATEGORY_PURCHASES'] });

  await user.importMailbox(mailbox);

  expect(await waitUntilProcessed(server, user)).toMatchObject([{ outcome }]);
  expect(await findTablesContaining(server.database, 'body-marker')).toEqual([]);
  expect(await findRedisKeysContaining(server, 'body-marker')).toEqual([]);
  expect(server.logLines.join('')).not.toContain('body-marker');
});
