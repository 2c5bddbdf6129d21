import {
  buildEmail,
  buildOrderEmail,
  buildRefundEmail,
  deliverEmail,
  startTestServer,
} from '../../test';
import { emailActivityExpiryJob } from './emailActivityExpiryJob';

const START_TIME = '2027-01-08T12:00:00.000Z';

let server;
let user;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  server.clock.setTime(START_TIME);
  user = await server.signInUser();
});

async function requestEntries() {
  return (await user.sendRequest('GET', '/email-activity')).body.entries;
}

function insertQueuedGmailMessages(messageCount) {
  const messages = Array.from({ length: messageCount }, (_, index) => ({
    userId: user.userId,
    source: 'gmail',
    externalId: `message${index}`,
    gmailThreadId: `thread${index}`,
    gmailMailboxAddress: 'sam@example.test',
    receivedAt: START_TIME,
  }));
  return server.database.insertInto('inboundMessages').values(messages).execute();
}

async function expireActivityAfter(days) {
  server.clock.advanceTime({ days });
  await emailActivityExpiryJob.run(server.dependencies);
}

test('the entry of a refund is updated when its order arrives later', async () => {
  const { id } = await deliverEmail(server, user, buildRefundEmail());

  await deliverEmail(server, user, buildOrderEmail());

  expect(await requestEntries()).toContainEqual(
    expect.objectContaining({ id, outcome: 'possible_return', reviewItemCount: 1 }),
  );
});

test('an entry has the time, shop, sender domain and outcome of its message', async () => {
  await deliverEmail(server, user, buildOrderEmail());

  expect(await requestEntries()).toEqual([
    {
      id: expect.any(String),
      source: 'forward',
      receivedAt: START_TIME,
      merchant: 'Northwind',
      senderDomain: 'northwind.example',
      outcome: 'items_added',
      addedItemCount: 1,
      reviewItemCount: 0,
      gmailUrl: null,
    },
  ]);
});

test('the entry of a Gmail message links to its thread', async () => {
  await insertQueuedGmailMessages(1);

  expect(await requestEntries()).toMatchObject([{ gmailUrl: expect.stringMatching(/thread0$/) }]);
});

test('the newest entry is first', async () => {
  await deliverEmail(server, user, buildEmail({ from: 'news@older.example' }));
  server.clock.advanceTime({ minutes: 1 });
  await deliverEmail(server, user, buildEmail({ from: 'news@newer.example' }));

  expect(await requestEntries()).toMatchObject([
    { senderDomain: 'newer.example' },
    { senderDomain: 'older.example' },
  ]);
});

test('at most 200 entries are returned', async () => {
  await insertQueuedGmailMessages(201);

  expect(await requestEntries()).toHaveLength(200);
});

test("another user's messages are not listed", async () => {
  await deliverEmail(server, await server.signInUser(), buildEmail());

  expect(await requestEntries()).toEqual([]);
});

describe('expiry', () => {
  test.each([
    [30, 1],
    [31, 0],
  ])('after %d days, %d entry remains', async (days, entryCount) => {
    await deliverEmail(server, user, buildEmail());

    await expireActivityAfter(days);

    expect(await requestEntries()).toHaveLength(entryCount);
  });

  test('a queued message does not expire', async () => {
    await insertQueuedGmailMessages(1);

    await expireActivityAfter(31);

    expect(await requestEntries()).toHaveLength(1);
  });

  test('an order is still recognized after its entry has expired', async () => {
    await deliverEmail(server, user, buildOrderEmail());
    await expireActivityAfter(31);

    await deliverEmail(server, user, buildOrderEmail());

    expect(await requestEntries()).toMatchObject([{ outcome: 'already_imported' }]);
  });
});
