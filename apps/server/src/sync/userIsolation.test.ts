import { randomUUID } from 'node:crypto';
import { MUTATION_TYPES } from '@inventory/core';
import { buildCreatePurchase, buildMutation } from '@inventory/core/test';
import { findRowsContaining, startTestServer } from '../../test';

const [purchaseId, assetId, soldAssetId, fileId] = Array.from({ length: 4 }, () => randomUUID());
const assetIds = [assetId];
const money = { amountMinor: 100, currency: 'USD' };
const photoKey = { kind: 'photo', parentId: assetId, fileId };
const photo = { ...photoKey, contentType: 'image/jpeg' };
const disposal = { assetId, quantity: 1, splitAssetId: randomUUID() };
const sale = {
  ...disposal,
  type: 'sellAsset',
  saleTotal: money,
  saleDate: '2027-01-01',
  buyerNote: null,
};
const creation = buildCreatePurchase({
  purchase: { id: purchaseId },
  assets: [{ id: assetId }, { id: soldAssetId }],
  attachments: [photo],
});

/** These are rejected unless their row exists. */
const EDIT_INPUTS = [
  { type: 'updatePurchase', purchaseId, changes: { merchant: 'Changed' } },
  { type: 'updateAssets', assetIds, changes: { name: 'Changed' } },
  { type: 'reviewAssets', assetIds, decision: 'reopen' },
  sale,
  { type: 'removeAsset', ...disposal, removalReason: 'lost', removalDate: '2027-01-01' },
  { type: 'restoreAsset', assetId: soldAssetId },
  { type: 'recordMarketPrice', assetId, marketPrice: money },
  { type: 'addAttachment', attachment: { ...photo, fileId: randomUUID() } },
];
const ALL_INPUTS = [
  ...EDIT_INPUTS,
  { type: 'deleteAssets', assetIds },
  { type: 'deleteAttachment', attachment: photoKey },
  { type: 'updateSettings', changes: { appearance: 'dark' } },
  buildCreatePurchase({ purchase: { id: purchaseId }, assets: [{ id: assetId, name: 'Changed' }] }),
];

let server;
let owner;
let ownerRows;
let otherUser;

beforeAll(async () => {
  server = await startTestServer({ now: '2027-01-08T12:00:00.000Z' });
  owner = await server.signInUser();
  await owner.pushMutations(creation, buildMutation({ ...sale, assetId: soldAssetId }));
  ownerRows = await findRowsContaining(server.database, owner.userId);
});
beforeEach(async () => {
  otherUser = await server.signInUser();
});
afterAll(() => server.stop());

test('every mutation type has a case', () => {
  const types = ALL_INPUTS.map(({ type }) => type);

  expect(types.toSorted()).toEqual(MUTATION_TYPES.toSorted());
});

test.each(ALL_INPUTS)('$type without a session is refused with 401', async (input) => {
  const response = await server.sendRequest('POST', '/sync/push', {
    mutations: [buildMutation(input)],
  });

  expect(response.status).toBe(401);
});

test.each(EDIT_INPUTS)("$type does not find another user's row", async (input) => {
  const [result] = await otherUser.pushMutations(buildMutation(input));

  expect(result.rejection.code).toMatch(/^(asset|purchase)_not_found$/);
});

test.each(ALL_INPUTS)(
  "$type with another user's IDs changes none of that user's rows",
  async (input) => {
    await otherUser.pushMutations(buildMutation(input));

    expect(await findRowsContaining(server.database, owner.userId)).toEqual(ownerRows);
  },
);

test('applies a mutation whose ID another user has used', async () => {
  await otherUser.pushMutations({ ...buildCreatePurchase(), id: creation.id });

  expect((await otherUser.pullRows()).assets).toHaveLength(1);
});

test("a pull does not return another user's rows as dirty rows", async () => {
  const page = await otherUser.pullPage({
    dirtyRowIds: { assets: assetIds, purchases: [purchaseId] },
  });

  expect(page.upserts).toBeUndefined();
});
