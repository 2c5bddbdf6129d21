import { buildCreatePurchase, buildMutation } from '@inventory/core/test';
import { createIngestionUser, startIngestionServer } from '../../test/ingestion';

const GMAIL_BATCH = {
  source: 'gmail',
  gmailLink: { gmailMailboxAddress: 'sam@example.test', gmailThreadId: 'thread1' },
};
const DATED_SHORT_ID = { transactionId: '1001', orderDate: '2026-03-02' };
const NO_ID = { transactionId: null, items: [{ name: 'Lamp' }, { name: 'Rug' }] };

let server;
let user;

beforeAll(async () => {
  server = await startIngestionServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  user = await createIngestionUser(server);
});

describe('order keys', () => {
  test.each([
    ['the same ID and other items', {}, { items: [{ name: 'Headph...' }] }],
    ['the same long ID and another date', {}, { orderDate: '2026-03-20' }],
    ['another spelling of the merchant', { merchant: 'Amazon.de' }, { merchant: 'Amazon' }],
    ['another spelling of the ID', { transactionId: 'AB-12' }, { transactionId: '#ab12' }],
    [
      'the same short ID a day later',
      DATED_SHORT_ID,
      { ...DATED_SHORT_ID, orderDate: '2026-03-03' },
    ],
    ['the same short ID and no date', DATED_SHORT_ID, { ...DATED_SHORT_ID, orderDate: null }],
    [
      'the same short ID and the missing date',
      { ...DATED_SHORT_ID, orderDate: null },
      DATED_SHORT_ID,
    ],
    ['no ID and the same content', NO_ID, { ...NO_ID, items: NO_ID.items.toReversed() }],
  ])('a second order with %s is a copy', async (_description, firstOrder, secondOrder) => {
    await user.ingestOrder(firstOrder);
    await user.ingestOrder(secondOrder);

    expect(await user.pullPurchases()).toHaveLength(1);
  });

  test.each([
    ['another ID', {}, { transactionId: 'NW-7654321' }],
    ['another merchant', {}, { merchant: 'Contoso' }],
    [
      'the same short ID a year earlier',
      DATED_SHORT_ID,
      { ...DATED_SHORT_ID, orderDate: '2025-03-02' },
    ],
    ['no ID and other items', NO_ID, { ...NO_ID, items: [{ name: 'Lamp' }] }],
    ['no ID and another date', NO_ID, { ...NO_ID, orderDate: '2026-04-01' }],
  ])('a second order with %s is a new purchase', async (_description, firstOrder, secondOrder) => {
    await user.ingestOrder(firstOrder);
    await user.ingestOrder(secondOrder);

    expect(await user.pullPurchases()).toHaveLength(2);
  });

  test('a copy within one batch is not added', async () => {
    expect(await user.ingestOrders([{}, {}])).toEqual(['added', 'already_imported']);
  });

  test('copies that arrive concurrently are one purchase', async () => {
    await Promise.all([user.ingestOrder(), user.ingestOrder({}, GMAIL_BATCH), user.ingestOrder()]);

    expect(await user.pullPurchases()).toHaveLength(1);
  });

  test("another user's order is not a copy", async () => {
    const otherUser = await createIngestionUser(server);
    await otherUser.ingestOrder();

    expect(await user.ingestOrder()).toEqual(['added']);
  });

  test('a deleted item does not return with a copy', async () => {
    await user.ingestOrder();
    await user.mutateAllAssets({ type: 'deleteAssets' });

    await user.ingestOrder({}, GMAIL_BATCH);

    expect(await user.pullAssets()).toEqual([]);
  });

  test('a copy is recognized after the user has edited the merchant and the ID', async () => {
    await user.ingestOrder();
    const [{ id: purchaseId }] = await user.pullPurchases();
    const changes = { merchant: 'Corner shop', transactionId: 'Mine' };
    await user.pushMutations(buildMutation({ type: 'updatePurchase', purchaseId, changes }));

    await user.ingestOrder();

    expect(await user.pullPurchases()).toMatchObject([changes]);
  });
});

describe('the Gmail link', () => {
  const gmailUrl = expect.stringMatching(/thread1$/);

  test('is set on a purchase from Gmail', async () => {
    await user.ingestOrder({}, GMAIL_BATCH);

    expect(await user.pullPurchases()).toMatchObject([{ source: 'gmail', gmailUrl }]);
  });

  test('reaches a phone that has already synced the forwarded copy', async () => {
    await user.ingestOrder();
    const { cursor } = await user.pullPage();

    await user.ingestOrder({}, GMAIL_BATCH);

    const { upserts } = await user.pullPage({ cursor });
    expect(upserts.purchases).toMatchObject([{ source: 'forward', gmailUrl }]);
  });

  test('is not replaced by that of a later copy', async () => {
    await user.ingestOrder({}, GMAIL_BATCH);

    const gmailLink = { ...GMAIL_BATCH.gmailLink, gmailThreadId: 'thread2' };
    await user.ingestOrder({}, { source: 'gmail', gmailLink });

    expect(await user.pullPurchases()).toMatchObject([{ gmailUrl }]);
  });
});

describe('possible duplicates', () => {
  const shopOrder = { totalMinor: 12_000, orderDate: '2026-03-02' };
  const payment = { ...shopOrder, transactionId: '8PP12345AB', items: [{ name: 'Paid item' }] };

  async function getPaidItem() {
    return (await user.pullAssets()).find(({ name }) => name === 'Paid item');
  }

  test.each(['2026-02-27', '2026-03-05'])(
    'the same total under another ID on %s goes to review',
    async (orderDate) => {
      await user.ingestOrder(shopOrder);
      await user.ingestOrder({ ...payment, orderDate });

      expect(await user.pullAssets()).toMatchObject([
        { name: 'Headphones', status: 'active' },
        { name: 'Paid item', status: 'pending_review', reviewReason: 'possible_duplicate' },
      ]);
    },
  );

  test.each([{ orderDate: '2026-03-06' }, { totalMinor: 12_001 }, { currency: 'EUR' }])(
    'an order that differs by %j is active',
    async (difference) => {
      await user.ingestOrder(shopOrder);
      await user.ingestOrder({ ...payment, ...difference });

      expect(await getPaidItem()).toMatchObject({ status: 'active' });
    },
  );

  test('two orders of one document with the same total are active', async () => {
    await user.ingestOrders([shopOrder, payment]);

    expect(await getPaidItem()).toMatchObject({ status: 'active' });
  });

  test('the total of a photographed receipt counts too', async () => {
    await user.pushMutations(buildCreatePurchase({ purchase: { ...shopOrder, source: 'photo' } }));

    await user.ingestOrder(payment);

    expect(await getPaidItem()).toMatchObject({ reviewReason: 'possible_duplicate' });
  });
});
