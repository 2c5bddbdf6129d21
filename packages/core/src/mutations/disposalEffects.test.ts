import { randomUUID } from 'node:crypto';
import { buildAsset, buildAttachment, buildSnapshot } from '../../test';
import { applyTestMutation, getRejection } from '../../test/applyTestMutation';

const asset = buildAsset({ quantity: 3, unitPriceMinor: 10_000, purchaseDate: '2026-01-08' });
const splitAssetId = randomUUID();
const disposal = { assetId: asset.id, quantity: 3, splitAssetId };
const sale = {
  ...disposal,
  type: 'sellAsset',
  saleTotal: { amountMinor: 15_000, currency: 'USD' },
  saleDate: '2027-01-08',
  buyerNote: null,
};
const removal = {
  ...disposal,
  type: 'removeAsset',
  removalReason: 'returned',
  removalDate: '2027-01-08',
};

describe('sellAsset', () => {
  test('marks the same row as sold when the whole quantity is sold', () => {
    const { upserts } = applyTestMutation(sale, { assets: [asset] });

    expect(upserts.assets).toMatchObject([
      { id: asset.id, status: 'sold', saleTotalMinor: 15_000 },
    ]);
  });

  test('splits the asset when part of the quantity is sold', () => {
    const { upserts } = applyTestMutation({ ...sale, quantity: 1 }, { assets: [asset] });

    expect(upserts.assets).toMatchObject([
      { id: asset.id, status: 'active', quantity: 2 },
      { id: splitAssetId, status: 'sold', quantity: 1 },
    ]);
  });

  test('links the split row to the same photo file', () => {
    const photo = buildAttachment({ parentId: asset.id });

    const { upserts } = applyTestMutation(
      { ...sale, quantity: 1 },
      { assets: [asset], attachments: [photo] },
    );

    expect(upserts.attachments).toMatchObject([{ parentId: splitAssetId, fileId: photo.fileId }]);
  });

  test('copies the value history to the split row', () => {
    const snapshots = [
      buildSnapshot({ assetId: asset.id, date: '2026-06-01', manualValueMinor: 500 }),
    ];

    const { upserts } = applyTestMutation({ ...sale, quantity: 1 }, { assets: [asset], snapshots });

    expect(upserts.snapshots).toMatchObject([
      { assetId: splitAssetId, date: '2026-06-01', manualValueMinor: 500 },
    ]);
  });

  test.each([
    ['quantity_exceeded', { quantity: 4 }],
    ['date_before_purchase', { saleDate: '2026-01-07' }],
    ['date_in_future', { saleDate: '2027-01-09' }],
    ['currency_mismatch', { saleTotal: { amountMinor: 15_000, currency: 'EUR' } }],
  ])('rejects with %s for %j', (code, overrides) => {
    expect(getRejection({ ...sale, ...overrides }, { assets: [asset] })).toMatchObject({ code });
  });

  test('rejects an asset that is already sold', () => {
    expect(getRejection(sale, { assets: [{ ...asset, status: 'sold' }] })).toMatchObject({
      code: 'asset_not_active',
    });
  });
});

describe('removeAsset', () => {
  test('stores the reason and the date', () => {
    const { upserts } = applyTestMutation(removal, { assets: [asset] });

    expect(upserts.assets).toMatchObject([
      { status: 'removed', removalReason: 'returned', removalDate: '2027-01-08' },
    ]);
  });

  test('activates the remainder of a possible return that was partly returned', () => {
    const assets = [{ ...asset, status: 'pending_review', reviewReason: 'possible_return' }];

    const { upserts } = applyTestMutation({ ...removal, quantity: 1 }, { assets });

    expect(upserts.assets).toMatchObject([
      { status: 'active', quantity: 2 },
      { status: 'removed', quantity: 1 },
    ]);
  });
});

describe('restoreAsset', () => {
  test.each([sale, removal])('undoes $type', (mutation) => {
    const { assets } = applyTestMutation(mutation, { assets: [asset] }).upserts;

    const { upserts } = applyTestMutation({ type: 'restoreAsset', assetId: asset.id }, { assets });

    expect(upserts.assets).toEqual([asset]);
  });

  test('does not activate an asset that is in review', () => {
    const assets = [{ ...asset, status: 'pending_review' }];

    expect(applyTestMutation({ type: 'restoreAsset', assetId: asset.id }, { assets })).toEqual({});
  });
});
