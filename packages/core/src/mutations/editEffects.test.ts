import { randomUUID } from 'node:crypto';
import { buildAsset, buildSnapshot } from '../../test';
import { applyTestMutation, getRejection } from '../../test/applyTestMutation';

const asset = buildAsset({ name: 'Laptop', category: 'electronics', currency: 'USD' });

function buildUpdate(changes) {
  return { type: 'updateAssets', assetIds: [asset.id], changes };
}

describe('updateAssets', () => {
  test('changes only the given fields', () => {
    const { upserts } = applyTestMutation(buildUpdate({ room: 'Study' }), { assets: [asset] });

    expect(upserts.assets).toEqual([{ ...asset, room: 'Study' }]);
  });

  test('rejects an edit of a deleted asset', () => {
    expect(getRejection(buildUpdate({ room: 'Study' }))).toMatchObject({ code: 'asset_not_found' });
  });

  test('updates the remaining assets when one of several was deleted', () => {
    const mutation = { ...buildUpdate({ room: 'Study' }), assetIds: [randomUUID(), asset.id] };

    expect(applyTestMutation(mutation, { assets: [asset] }).upserts.assets).toMatchObject([
      { id: asset.id },
    ]);
  });

  test('stores a changed category as a correction for the name', () => {
    const { upserts } = applyTestMutation(buildUpdate({ category: 'office' }), { assets: [asset] });

    expect(upserts.categoryCorrections).toEqual([{ id: 'laptop', category: 'office' }]);
  });

  test('records a snapshot when the manual value changes', () => {
    const { upserts } = applyTestMutation(buildUpdate({ manualValueMinor: 500, currency: 'USD' }), {
      assets: [asset],
    });

    expect(upserts.snapshots).toMatchObject([{ date: '2027-01-08', manualValueMinor: 500 }]);
  });

  test('replaces the latest snapshot when an offline edit is older than it', () => {
    const snapshots = [buildSnapshot({ assetId: asset.id, date: '2027-01-07' })];
    const mutation = {
      ...buildUpdate({ manualValueMinor: 500, currency: 'USD' }),
      localDate: '2027-01-02',
    };

    const { upserts } = applyTestMutation(mutation, { assets: [asset], snapshots });

    expect(upserts.snapshots).toMatchObject([{ date: '2027-01-07', manualValueMinor: 500 }]);
  });

  test('rejects a purchase date after the sale date', () => {
    const assets = [{ ...asset, status: 'sold', saleDate: '2026-06-01', saleTotalMinor: 1 }];

    expect(getRejection(buildUpdate({ purchaseDate: '2026-06-02' }), { assets })).toMatchObject({
      code: 'date_before_purchase',
    });
  });

  test('rejects an amount without a currency', () => {
    expect(getRejection(buildUpdate({ unitPriceMinor: 500 }), { assets: [asset] })).toMatchObject({
      code: 'invalid_field',
    });
  });

  test('rejects a currency change that would reinterpret a stored amount', () => {
    expect(
      getRejection(buildUpdate({ currency: 'JPY', manualValueMinor: 500 }), { assets: [asset] }),
    ).toMatchObject({ code: 'currency_mismatch' });
  });

  test('clears the market price when the currency changes', () => {
    const assets = [{ ...asset, marketPriceMinor: 60_000, marketPriceDate: '2027-01-01' }];

    const { upserts } = applyTestMutation(buildUpdate({ currency: 'JPY', unitPriceMinor: 500 }), {
      assets,
    });

    expect(upserts.assets).toMatchObject([{ marketPriceMinor: null, marketPriceDate: null }]);
  });

  test('deletes earlier snapshots when the currency changes', () => {
    const snapshot = buildSnapshot({
      assetId: asset.id,
      date: '2026-12-01',
      manualValueMinor: 60_000,
    });

    const { tombstones } = applyTestMutation(
      buildUpdate({ currency: 'JPY', unitPriceMinor: 500 }),
      { assets: [asset], snapshots: [snapshot] },
    );

    expect(tombstones.snapshots).toEqual([snapshot.id]);
  });
});

describe('recordMarketPrice', () => {
  function buildRecordMarketPrice(currency) {
    return {
      type: 'recordMarketPrice',
      assetId: asset.id,
      marketPrice: { amountMinor: 60_000, currency },
    };
  }

  test("stores the price as the user's, dated on the day of the edit", () => {
    const { upserts } = applyTestMutation(buildRecordMarketPrice('USD'), { assets: [asset] });

    expect(upserts.assets).toMatchObject([
      { marketPriceMinor: 60_000, marketPriceDate: '2027-01-08', marketPriceSource: 'user' },
    ]);
  });

  test("rejects a price in another currency than the asset's", () => {
    expect(getRejection(buildRecordMarketPrice('EUR'), { assets: [asset] })).toMatchObject({
      code: 'currency_mismatch',
    });
  });
});
