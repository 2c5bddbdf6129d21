import { randomUUID } from 'node:crypto';
import { buildAsset, buildAttachment, buildPurchase, buildSnapshot } from '@inventory/core/test';
import fc from 'fast-check';
import { sql } from 'kysely';
import { mergePages, startTestServer } from '../../test';
import { runUserTransaction } from './userTransaction';
import { writeRowChanges } from './writeRowChanges';

let server;
let user;

beforeAll(async () => {
  server = await startTestServer({ environment: { PULL_PAGE_SIZE: '2' } });
});
beforeEach(async () => {
  user = await server.signInUser();
});
afterAll(() => server.stop());

/** Writes the purchases in one version, and returns their IDs in pull order. */
async function writePurchases(purchaseCount) {
  const purchases = Array.from({ length: purchaseCount }, () => buildPurchase());
  await server.writeRows(user.userId, { upserts: { purchases } });
  return purchases.map(({ id }) => id).sort();
}

function deletePurchases(...purchaseIds) {
  return server.writeRows(user.userId, { tombstones: { purchases: purchaseIds } });
}

test('returns a row of every table as it was written', async () => {
  const purchase = buildPurchase();
  const asset = buildAsset({ purchaseId: purchase.id, confidence: 0.7 });
  const rows = {
    purchases: [purchase],
    assets: [asset],
    snapshots: [buildSnapshot({ assetId: asset.id, date: '2026-02-01', manualValueMinor: 500 })],
    attachments: [buildAttachment({ parentId: asset.id })],
    categoryCorrections: [{ id: 'гвозди: "50"', category: 'home' }],
    recaps: [{ id: '2026-02-02', weekStart: '2026-02-02', change: { totalChangeMinor: -5 } }],
  };

  await server.writeRows(user.userId, { upserts: rows });

  expect(await user.pullRows()).toEqual(rows);
});

test('returns only the cursor when nothing is new', async () => {
  await writePurchases(1);
  const { cursor, exchangeRates } = await user.pullPage();

  const page = await user.pullPage({ cursor, exchangeRatesDate: exchangeRates.date });

  expect(page).toEqual({ cursor, isReset: false, remainingRowCount: 0 });
});

test('returns only the rows written after the cursor', async () => {
  await writePurchases(1);
  const { cursor } = await user.pullPage();
  const [id] = await writePurchases(1);

  expect((await user.pullPage({ cursor })).upserts).toEqual({ purchases: [buildPurchase({ id })] });
});

test('returns a tombstone for a row deleted after the cursor', async () => {
  const [id] = await writePurchases(1);
  const { cursor } = await user.pullPage();
  await deletePurchases(id);

  expect((await user.pullPage({ cursor })).tombstones).toEqual({ purchases: [id] });
});

test('returns a write that was uncommitted during the previous pull', async () => {
  const purchases = [buildPurchase()];
  const { cursor } = await runUserTransaction(server.database, user.userId, async (transaction) => {
    await writeRowChanges(transaction, { upserts: { purchases } });
    return user.pullPage();
  });

  expect((await user.pullPage({ cursor })).upserts).toEqual({ purchases });
});

describe('paging', () => {
  test('counts the remaining rows of a version that spans pages', async () => {
    await writePurchases(5);

    const pages = await user.pullPages();

    expect(pages.map(({ remainingRowCount }) => remainingRowCount)).toEqual([3, 1, 0]);
  });

  test('omits earlier deletions from every page of a first sync', async () => {
    const [id] = await writePurchases(4);
    await deletePurchases(id);

    const pages = await user.pullPages();

    expect(pages.map(({ tombstones }) => tombstones)).toEqual([undefined, undefined]);
  });

  test('returns a tombstone for a row deleted between the pages of a first sync', async () => {
    const [id] = await writePurchases(3);
    const { cursor } = await user.pullPage();
    await deletePurchases(id);

    expect((await user.pullPage({ cursor })).tombstones).toEqual({ purchases: [id] });
  });

  test('converges when rows are written, deleted and recreated between pages', async () => {
    const step = fc.record({
      ids: fc.subarray(['', 'a', 'B', 'a:b', 'é', '椅子']),
      category: fc.constantFrom('home', 'toys', null),
    });
    const property = fc.asyncProperty(
      fc.array(step, { minLength: 3, maxLength: 8 }),
      async (steps) => {
        const { userId, pullPage, pullPages, pullRows } = await server.signInUser();
        const pages = [];
        for (const { ids, category } of steps) {
          const upserts = { categoryCorrections: ids.map((id) => ({ id, category })) };
          await server.writeRows(
            userId,
            category ? { upserts } : { tombstones: { categoryCorrections: ids } },
          );
          pages.push(await pullPage({ cursor: pages.at(-1)?.cursor ?? null }));
        }
        pages.push(...(await pullPages(pages.at(-1).cursor)));

        const expectedRows = (await pullRows()).categoryCorrections;
        expect(new Set(mergePages(pages).categoryCorrections)).toEqual(new Set(expectedRows));
      },
    );

    await fc.assert(property, { seed: 1, numRuns: 15 });
  });

  test.each(['malformed', '0:assets:not-a-uuid'])('refuses the cursor rowId %s', async (rowId) => {
    const { cursor } = await user.pullPage();

    await expect(user.pullPage({ cursor: { ...cursor, rowId } })).rejects.toThrow('status=400');
  });
});

describe('dirty state', () => {
  test('returns a dirty row that has not changed', async () => {
    const [id] = await writePurchases(1);
    const { cursor } = await user.pullPage();

    const page = await user.pullPage({ cursor, dirtyRowIds: { purchases: [id] } });

    expect(page.upserts).toEqual({ purchases: [buildPurchase({ id })] });
  });

  test('returns a tombstone for a dirty row that does not exist', async () => {
    const dirtyRowIds = { assets: [randomUUID(), 'not-a-uuid'], categoryCorrections: ['a\0b'] };

    expect((await user.pullPage({ dirtyRowIds })).tombstones).toEqual(dirtyRowIds);
  });

  test('returns a dirty account that has not changed', async () => {
    const { cursor } = await user.pullPage();

    expect((await user.pullPage({ cursor, isAccountDirty: true })).account).toEqual(user.account);
  });
});

describe('after a restore', () => {
  test('restarts when the epoch was renewed', async () => {
    const [id] = await writePurchases(1);
    const { cursor } = await user.pullPage();

    await sql`UPDATE users SET sync_epoch = DEFAULT`.execute(server.database);

    expect(await user.pullPage({ cursor })).toMatchObject({
      isReset: true,
      upserts: { purchases: [{ id }] },
    });
  });

  test('restarts when the cursor is ahead of the server', async () => {
    const { cursor } = await user.pullPage();

    const page = await user.pullPage({
      cursor: { ...cursor, syncVersion: cursor.syncVersion + 1 },
    });

    expect(page.isReset).toBe(true);
  });
});
