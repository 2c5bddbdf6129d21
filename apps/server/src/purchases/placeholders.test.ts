import { createIngestionUser, startIngestionServer } from '../../test/ingestion';

const FULL_COPY = { totalMinor: 15_000, items: [{ name: 'Lamp' }, { name: 'Rug' }] };

let server;
let user;

beforeAll(async () => {
  server = await startIngestionServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  user = await createIngestionUser(server);
  await user.ingestOrder({ totalMinor: 15_000, items: [] });
});

test('an order without items becomes one review card with its total', async () => {
  expect(await user.pullAssets()).toMatchObject([
    {
      name: 'Northwind order NW-1234567',
      unitPriceMinor: 15_000,
      status: 'pending_review',
      reviewReason: 'missing_items',
    },
  ]);
});

test('a copy with items replaces the card within the same purchase', async () => {
  const [{ purchaseId }] = await user.pullAssets();

  await user.ingestOrder(FULL_COPY);

  expect(await user.pullAssets()).toMatchObject([
    { name: 'Lamp', status: 'active', purchaseId },
    { name: 'Rug', status: 'active', purchaseId },
  ]);
});

test('a copy without items changes nothing', async () => {
  expect(await user.ingestOrder({ items: [] })).toEqual(['already_imported']);
});

test('an item in review is not replaced by a further copy', async () => {
  await user.ingestOrder({ items: [{ name: 'Chair', confidence: 0.4 }] });

  await user.ingestOrder(FULL_COPY);

  expect(await user.pullAssets()).toMatchObject([{ name: 'Chair' }]);
});

test('two copies in one batch replace the card once', async () => {
  expect(await user.ingestOrders([{}, {}])).toEqual(['added', 'already_imported']);
});

test('two parts of the order with item keys in one batch are both added', async () => {
  await user.ingestOrders([{ items: [{ itemKey: 'row-1' }] }, { items: [{ itemKey: 'row-2' }] }]);

  expect(await user.pullAssets()).toMatchObject([{ status: 'active' }, { status: 'active' }]);
});

test('the notes that the user wrote on the card pass to the first item', async () => {
  await user.mutateAllAssets({ type: 'updateAssets', changes: { notes: 'For the hall' } });

  await user.ingestOrder(FULL_COPY);

  expect(await user.pullAssets()).toMatchObject([{ notes: 'For the hall' }, { notes: null }]);
});

test('a copy with only digital items discards the card', async () => {
  await user.ingestOrder({ items: [{ isPhysical: false }] });

  expect(await user.pullAssets()).toMatchObject([{ status: 'discarded' }]);
});

test.each([
  ['accepted', { type: 'reviewAssets', decision: 'accept' }],
  ['discarded', { type: 'reviewAssets', decision: 'discard' }],
  ['deleted', { type: 'deleteAssets' }],
])('a card that the user has %s gets no items', async (_description, mutation) => {
  await user.mutateAllAssets(mutation);

  expect(await user.ingestOrder(FULL_COPY)).toEqual(['already_imported', 'already_imported']);
});
