import { createIngestionUser, startIngestionServer } from '../../test/ingestion';

const ORDER = { items: [{ name: 'Brass table lamp' }, { name: 'Wool rug' }] };
const ACTIVE = { status: 'active' };
const POSSIBLE_RETURN = { status: 'pending_review', reviewReason: 'possible_return' };

let server;
let user;

beforeAll(async () => {
  server = await startIngestionServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  user = await createIngestionUser(server);
});

async function ingestOrderFirst(order, reversal) {
  await user.ingestOrder(order);
  await user.ingestReversal(reversal);
}

async function ingestReversalFirst(order, reversal) {
  await user.ingestReversal(reversal);
  await user.ingestOrder(order);
}

describe.each([
  ['after', ingestOrderFirst],
  ['before', ingestReversalFirst],
])('a reversal that is processed %s its order', (_sequence, ingestBoth) => {
  test('sends every item to review when it names none', async () => {
    await ingestBoth(ORDER, { items: [] });

    expect(await user.pullAssets()).toMatchObject([POSSIBLE_RETURN, POSSIBLE_RETURN]);
  });

  test.each(['Brass Table Lamp', 'Brass tab...'])(
    'affects only the item named %s',
    async (name) => {
      await ingestBoth(ORDER, { items: [{ name }] });

      expect(await user.pullAssets()).toMatchObject([POSSIBLE_RETURN, ACTIVE]);
    },
  );

  test('prefers an equal name to a longer one', async () => {
    const order = { items: [{ name: 'Tent' }, { name: 'Tent pegs' }] };

    await ingestBoth(order, { items: [{ name: 'Tent' }] });

    expect(await user.pullAssets()).toMatchObject([POSSIBLE_RETURN, ACTIVE]);
  });

  test('affects nothing when it names only a skipped item', async () => {
    const order = { items: [{ name: 'Laptop' }, { name: 'Warranty', isPhysical: false }] };

    await ingestBoth(order, { items: [{ name: 'Warranty' }] });

    expect(await user.pullAssets()).toMatchObject([ACTIVE]);
  });

  test('sends every item to review when none of its names is in the order', async () => {
    await ingestBoth(ORDER, { items: [{ name: 'Returned goods' }] });

    expect(await user.pullAssets()).toMatchObject([POSSIBLE_RETURN, POSSIBLE_RETURN]);
  });

  test('matches a short ID although its date is later', async () => {
    await ingestBoth(
      { transactionId: '1001', orderDate: '2026-03-02' },
      { transactionId: '1001', orderDate: '2026-04-02' },
    );

    expect(await user.pullAssets()).toMatchObject([POSSIBLE_RETURN]);
  });

  test('does not match the same short ID from years before', async () => {
    await ingestBoth(
      { transactionId: '1001', orderDate: '2021-03-02' },
      { transactionId: '1001', orderDate: '2026-04-02' },
    );

    expect(await user.pullAssets()).toMatchObject([ACTIVE]);
  });

  test.each(['NW-7654321', null])('affects nothing with the ID %s', async (transactionId) => {
    await ingestBoth({ transactionId: 'NW-1234567' }, { transactionId });

    expect(await user.pullAssets()).toMatchObject([ACTIVE]);
  });
});

test('a reversal finds an item that the user has renamed', async () => {
  await user.ingestOrder({ items: [{ name: 'Lamp', quantity: 2 }, { name: 'Rug' }] });
  await user.mutateAllAssets({ type: 'updateAssets', changes: { name: 'Renamed' } });

  await user.ingestReversal({ items: [{ name: 'Lamp' }] });

  const assetsInReview = (await user.pullAssets()).filter(({ status }) => status !== 'active');
  expect(assetsInReview).toMatchObject([{ name: 'Renamed', quantity: 2 }]);
});

test('a reversal does not change a sold item', async () => {
  const details = { status: 'sold', saleTotalMinor: 5000, saleDate: '2026-03-05' };

  await ingestOrderFirst({ items: [{ details }] }, {});

  expect(await user.pullAssets()).toMatchObject([{ status: 'sold' }]);
});

describe('after the user has answered that the item was kept', () => {
  beforeEach(async () => {
    await ingestOrderFirst({}, { totalMinor: 500 });
    await user.mutateAllAssets({ type: 'reviewAssets', decision: 'accept' });
  });

  test('a copy of the reversal does not ask again', async () => {
    await user.ingestReversal({ totalMinor: 500 });

    expect(await user.pullAssets()).toMatchObject([ACTIVE]);
  });

  test('a copy of the order does not ask again', async () => {
    await user.ingestOrder();

    expect(await user.pullAssets()).toMatchObject([ACTIVE]);
  });

  test('a refund of another amount asks again', async () => {
    await user.ingestReversal({ totalMinor: 11_500 });

    expect(await user.pullAssets()).toMatchObject([POSSIBLE_RETURN]);
  });
});
