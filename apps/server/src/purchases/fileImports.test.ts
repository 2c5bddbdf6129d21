import { randomUUID } from 'node:crypto';
import { buildCreatePurchase } from '@inventory/core/test';
import { createIngestionUser, startIngestionServer } from '../../test/ingestion';

const IMPORT_ID = randomUUID();
const IMPORT_BATCH = { source: 'file_import', importId: IMPORT_ID };

let server;
let user;

beforeAll(async () => {
  server = await startIngestionServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  user = await createIngestionUser(server);
});

function importItems(...itemKeys) {
  return user.ingestOrder({ items: itemKeys.map((itemKey) => ({ itemKey })) }, IMPORT_BATCH);
}

describe('a preview', () => {
  test('returns the outcome of each item', async () => {
    await user.ingestOrder();

    const outcomes = await user.previewOrders([
      {},
      { transactionId: 'NW-7654321', items: [{}, { isPhysical: false }] },
    ]);

    expect(outcomes).toEqual(['already_imported', 'added', 'not_physical']);
  });

  test('stores nothing', async () => {
    await user.previewOrders([{}]);

    expect(await user.ingestOrder()).toEqual(['added']);
  });
});

describe('item keys', () => {
  test('a second file adds only the new items of an order', async () => {
    await importItems('row-1');

    expect(await importItems('row-1', 'row-2')).toEqual(['already_imported', 'added']);
  });

  test('a key that occurs twice in a batch is added once', async () => {
    expect(await importItems('row-1', 'row-1')).toEqual(['added', 'already_imported']);
  });

  test('an order that came by email is not added again', async () => {
    await user.ingestOrder();

    expect(await importItems('row-1')).toEqual(['already_imported']);
  });

  test('an imported order is not added again by email', async () => {
    await importItems('row-1');

    expect(await user.ingestOrder()).toEqual(['already_imported']);
  });

  test('a review card is retained when a file lists the card itself', async () => {
    await user.ingestOrder({ totalMinor: 15_000, items: [] });
    const [reviewCard] = await user.pullAssets();

    await importItems(reviewCard.id);

    expect(await user.pullAssets()).toEqual([reviewCard]);
  });

  describe("with the ID of one of the user's assets", () => {
    const assetId = randomUUID();

    beforeEach(() => user.pushMutations(buildCreatePurchase({ assets: [{ id: assetId }] })));

    test('the item is a duplicate', async () => {
      expect(await importItems(assetId)).toEqual(['already_imported']);
    });

    test('the item does not return after it was deleted', async () => {
      await user.mutateAllAssets({ type: 'deleteAssets' });

      expect(await importItems(assetId)).toEqual(['already_imported']);
    });
  });
});

describe('undo', () => {
  test('deletes only what the import added', async () => {
    await user.ingestOrder({ transactionId: 'NW-7654321', items: [{ name: 'Emailed lamp' }] });
    await importItems('row-1', 'row-2');

    await user.undoImport(IMPORT_ID);

    expect(await user.pullRows()).toMatchObject({
      purchases: [{ source: 'forward' }],
      assets: [{ name: 'Emailed lamp' }],
    });
  });

  test('allows the file to be imported again', async () => {
    await importItems('row-1');

    await user.undoImport(IMPORT_ID);

    expect(await importItems('row-1')).toEqual(['added']);
  });

  test('leaves a review card for an order whose email arrived after the import', async () => {
    await importItems('row-1');
    await user.ingestOrder();

    await user.undoImport(IMPORT_ID);

    expect(await user.pullAssets()).toMatchObject([{ reviewReason: 'missing_items' }]);
  });

  test("does not affect another user's import", async () => {
    await importItems('row-1');
    const otherUser = await createIngestionUser(server);

    await otherUser.undoImport(IMPORT_ID);

    expect(await user.pullAssets()).toHaveLength(1);
  });

  describe('of an import that supplied the items of an emailed order', () => {
    beforeEach(async () => {
      await user.ingestOrder({ totalMinor: 15_000, items: [] });
      await importItems('row-1', 'row-2');
      await user.undoImport(IMPORT_ID);
    });

    test('restores the review card', async () => {
      expect(await user.pullAssets()).toMatchObject([
        { reviewReason: 'missing_items', unitPriceMinor: 15_000 },
      ]);
    });

    test('lets the next import replace the card again', async () => {
      await importItems('row-1');

      expect(await user.pullAssets()).toMatchObject([{ name: 'Headphones', status: 'active' }]);
    });
  });
});
