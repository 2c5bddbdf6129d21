import { createIngestionUser, startIngestionServer } from '../../test/ingestion';

let server;
let user;

beforeAll(async () => {
  server = await startIngestionServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  user = await createIngestionUser(server);
});

describe('status', () => {
  test('an item with a confidence of 0.7 is active', async () => {
    await user.ingestOrder({ items: [{ confidence: 0.7 }] });

    expect(await user.pullAssets()).toMatchObject([{ status: 'active', reviewReason: null }]);
  });

  test.each([
    ['a confidence below 0.7', 'low_confidence', { items: [{ confidence: 0.69 }] }],
    [
      'its own reason',
      'total_mismatch',
      { items: [{ confidence: 0.4, reviewReason: 'total_mismatch' }] },
    ],
    ['no price', 'missing_price', { items: [{ unitPriceMinor: null }] }],
    ['a negative price', 'missing_price', { items: [{ unitPriceMinor: -500 }] }],
    ['a price over the maximum', 'missing_price', { items: [{ unitPriceMinor: 1e15 }] }],
    ['no date', 'missing_date', { orderDate: null }],
    ['a date in the future', 'missing_date', { orderDate: '2027-01-10' }],
    ['a date before 1900', 'missing_date', { orderDate: '0026-03-02' }],
    ['a date that does not exist', 'missing_date', { orderDate: '2026-02-30' }],
    ['a quantity of 0', 'low_confidence', { items: [{ quantity: 0 }] }],
  ])('an item with %s goes to review as %s', async (_description, reviewReason, order) => {
    await user.ingestOrder(order);

    expect(await user.pullAssets()).toMatchObject([{ status: 'pending_review', reviewReason }]);
  });

  test('an order dated tomorrow, by a shop in another time zone, is active', async () => {
    await user.ingestOrder({ orderDate: '2027-01-09' });

    expect(await user.pullAssets()).toMatchObject([{ status: 'active' }]);
  });
});

describe('skipped items', () => {
  const batch = { minimumItemPrice: { amountMinor: 2000, currency: 'USD' } };

  test('an item that is not physical is skipped', async () => {
    await user.ingestOrder({ items: [{ name: 'Gift card', isPhysical: false }, { name: 'Lamp' }] });

    expect(await user.pullAssets()).toMatchObject([{ name: 'Lamp' }]);
  });

  test('an order with only skipped items creates no purchase', async () => {
    await user.ingestOrder({ items: [{ isPhysical: false }] });

    expect(await user.pullPurchases()).toEqual([]);
  });

  test.each([
    [1999, 'USD', 'below_minimum_price'],
    [2000, 'USD', 'added'],
    [999, 'EUR', 'below_minimum_price'], // 19.98 USD
    [1000, 'EUR', 'added'], // 20.00 USD
    [1, 'KWD', 'added'], // no exchange rate
    [null, 'USD', 'added'],
  ])(
    'with a minimum of 2000 USD, a price of %s %s is %s',
    async (unitPriceMinor, currency, outcome) => {
      expect(await user.ingestOrder({ currency, items: [{ unitPriceMinor }] }, batch)).toEqual([
        outcome,
      ]);
    },
  );

  test('a skipped order is added when it arrives again without the minimum', async () => {
    const order = { items: [{ unitPriceMinor: 500 }] };
    await user.ingestOrder(order, batch);

    expect(await user.ingestOrder(order)).toEqual(['added']);
  });
});

describe('category corrections', () => {
  beforeEach(async () => {
    const categoryCorrections = [{ id: 'yoga wheel', category: 'sports' }];
    await server.writeRows(user.userId, { upserts: { categoryCorrections } });
  });

  test('a correction applies to a later item with the same name', async () => {
    await user.ingestOrder({ items: [{ name: 'YOGA  Wheel', category: 'vehicle' }] });

    expect(await user.pullAssets()).toMatchObject([{ category: 'sports' }]);
  });

  test('a correction makes the review of an unknown category unnecessary', async () => {
    const item = { name: 'Yoga wheel', confidence: 0.65, reviewReason: 'unknown_category' };

    await user.ingestOrder({ items: [item] });

    expect(await user.pullAssets()).toMatchObject([{ status: 'active' }]);
  });

  test('a category that a file states takes precedence over a correction', async () => {
    await user.ingestOrder({ items: [{ name: 'Yoga wheel', details: { category: 'toys' } }] });

    expect(await user.pullAssets()).toMatchObject([{ category: 'toys' }]);
  });
});

describe('values that cannot be stored as they are', () => {
  test('a name over 120 characters is shortened, with the full name in the notes', async () => {
    const name = `${'Waterproof '.repeat(11)}tent`;

    await user.ingestOrder({ items: [{ name }] });

    expect(await user.pullAssets()).toMatchObject([
      { name: `${'Waterproof '.repeat(9)}Waterproof…`, notes: name },
    ]);
  });

  test('NUL and lone surrogates are removed from text', async () => {
    await user.ingestOrder({ merchant: 'North\0wind', items: [{ name: 'La\0mp\ud83d' }] });

    expect(await user.pullRows()).toMatchObject({
      purchases: [{ merchant: 'Northwind' }],
      assets: [{ name: 'Lamp' }],
    });
  });

  test('a quantity over 999 goes to review, with the original in the notes', async () => {
    await user.ingestOrder({ items: [{ quantity: 5000 }] });

    expect(await user.pullAssets()).toMatchObject([
      { quantity: 999, status: 'pending_review', notes: 'Quantity on the order: 5000' },
    ]);
  });

  test('a total over the maximum is dropped', async () => {
    await user.ingestOrder({ totalMinor: 1e20 });

    expect(await user.pullPurchases()).toMatchObject([{ totalMinor: null }]);
  });
});

describe('details from a file', () => {
  const sale = { status: 'sold', saleTotalMinor: 5000, saleDate: '2026-06-01' };

  test('are stored on the asset', async () => {
    const details = { ...sale, room: 'Study', serialNumber: 'SN-1', notes: 'Boxed' };

    await user.ingestOrder({ items: [{ details }] });

    expect(await user.pullAssets()).toMatchObject([details]);
  });

  test('a sale of an item with no price moves to the notes of its review card', async () => {
    await user.ingestOrder({ items: [{ unitPriceMinor: null, details: sale }] });

    expect(await user.pullAssets()).toMatchObject([
      { status: 'pending_review', saleDate: null, notes: 'Listed as sold on 2026-06-01' },
    ]);
  });

  test('an item stated to be in review gets a reason', async () => {
    await user.ingestOrder({ items: [{ details: { status: 'pending_review' } }] });

    expect(await user.pullAssets()).toMatchObject([{ reviewReason: 'low_confidence' }]);
  });

  test('a manual value gets a snapshot', async () => {
    await user.ingestOrder({ items: [{ details: { manualValueMinor: 9000 } }] });

    const { snapshots } = await user.pullRows();
    expect(snapshots).toMatchObject([{ date: '2027-01-08', manualValueMinor: 9000 }]);
  });
});
