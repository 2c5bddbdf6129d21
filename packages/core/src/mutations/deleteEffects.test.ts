import { buildAsset, buildAttachment, buildPurchase, buildSnapshot } from '../../test';
import { deleteAssets } from './deleteEffects';

const purchase = buildPurchase();
const firstAsset = buildAsset({ purchaseId: purchase.id });
const secondAsset = buildAsset({ purchaseId: purchase.id });
const snapshot = buildSnapshot({ assetId: firstAsset.id, date: '2026-06-01' });
const photo = buildAttachment({ kind: 'photo', parentId: firstAsset.id });
const receipt = buildAttachment({ kind: 'receipt', parentId: purchase.id });
const rows = {
  purchases: [purchase],
  assets: [firstAsset, secondAsset],
  snapshots: [snapshot],
  attachments: [photo, receipt],
};

test('deletes only the asset, its snapshots and its photos while the purchase has another asset', () => {
  expect(deleteAssets([firstAsset.id], rows).tombstones).toEqual({
    purchases: [],
    assets: [firstAsset.id],
    snapshots: [snapshot.id],
    attachments: [photo.id],
  });
});

test('deletes the purchase and its receipt with the last asset', () => {
  expect(deleteAssets([firstAsset.id, secondAsset.id], rows).tombstones).toMatchObject({
    purchases: [purchase.id],
    attachments: [photo.id, receipt.id],
  });
});
