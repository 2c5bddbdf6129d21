import { randomUUID } from 'node:crypto';
import { buildCreatePurchase, buildMutation } from '@inventory/core/test';
import { startTestServer } from '../../test';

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

let server;
let owner;
let ownerRows;
let otherUser;

beforeAll(async () => {
  server = await startTestServer({ now: '2027-01-08T12:00:00.000Z' });
  owner = await server.signInUser();
  await owner.pushMutations(creation, buildMutation({ ...sale, assetId: soldAssetId }));
  ownerRows = await owner.pullRows();
});
beforeEach(async () => {
  otherUser = await server.signInUser();
});
afterAll(() => server.stop());

test.each([
  { type: 'updatePurchase', purchaseId, changes: { merchant: 'Changed' } },
  { type: 'updateAssets', assetIds, changes: { name: 'Changed' } },
  { type: 'reviewAssets', assetIds, decision: 'reopen' },
  sale,
  { type: 'removeAsset', ...disposal, removalReason: 'lost', removalDate: '2027-01-01' },
  { type: 'restoreAsset', assetId: soldAssetId },
  { type: 'recordMarketPrice', assetId, marketPrice: money },
  { type: 'addAttachment', attachment: { ...photo, fileId: randomUUID() } },
])("$type does not find another user's row", async (input) => {
  const [result] = await otherUser.pushMutations(buildMutation(input));

  expect(result.rejection.code).toMatch(/^(asset|purchase)_not_found$/);
});

test.each([
  { type: 'deleteAssets', assetIds },
  { type: 'deleteAttachment', attachment: photoKey },
  buildCreatePurchase({ purchase: { id: purchaseId }, assets: [{ id: assetId, name: 'Changed' }] }),
])("$type with another user's IDs leaves that user's rows unchanged", async (input) => {
  await otherUser.pushMutations(buildMutation(input));

  expect(await owner.pullRows()).toEqual(ownerRows);
});

test("updateSettings leaves another user's settings unchanged", async () => {
  await otherUser.pushMutations(
    buildMutation({ type: 'updateSettings', changes: { appearance: 'dark' } }),
  );

  expect((await owner.pullAccount()).settings.appearance).toBe('system');
});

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
