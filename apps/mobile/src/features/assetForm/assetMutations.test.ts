import { buildAsset, buildPurchase } from '@inventory/core/test';
import { createAddMutation, createEditMutations } from './assetMutations';

const IDS = { assetId: 'asset-id', purchaseId: 'purchase-id' };

/** Without overrides, the output equals the defaults of `buildAsset` and `buildPurchase`. */
function buildOutput(overrides = {}) {
  return {
    name: 'Laptop',
    category: 'electronics',
    isCategorySelected: false,
    unitPrice: 100_000,
    currency: 'USD',
    purchaseDate: '2026-01-08',
    isPurchaseDateEstimated: false,
    quantity: 1,
    merchant: 'Northside Hardware',
    transactionId: null,
    manualValue: null,
    room: null,
    brand: null,
    modelNumber: null,
    serialNumber: null,
    condition: null,
    warrantyEndDate: null,
    replacementCost: null,
    notes: null,
    ...overrides,
  };
}

function getChangesByType(outputOverrides, assetOverrides = {}) {
  const initialRows = { asset: buildAsset(assetOverrides), purchase: buildPurchase() };
  const mutations = createEditMutations(buildOutput(outputOverrides), initialRows);
  return Object.fromEntries(mutations.map(({ type, changes }) => [type, changes]));
}

describe('createEditMutations', () => {
  test('returns no mutation when nothing changed', () => {
    expect(getChangesByType({})).toEqual({});
  });

  test('sends only the changed field', () => {
    expect(getChangesByType({ room: 'Study' })).toEqual({ updateAssets: { room: 'Study' } });
  });

  test('sends the currency with a changed amount', () => {
    expect(getChangesByType({ unitPrice: 0 })).toEqual({
      updateAssets: { unitPriceMinor: 0, currency: 'USD' },
    });
  });

  test('sends no currency with a cleared amount', () => {
    expect(getChangesByType({ manualValue: null }, { manualValueMinor: 500 })).toEqual({
      updateAssets: { manualValueMinor: null },
    });
  });

  test('sends every amount with a changed currency', () => {
    const changes = getChangesByType(
      { currency: 'EUR', manualValue: 500 },
      { manualValueMinor: 500 },
    );

    expect(changes.updateAssets).toEqual({
      currency: 'EUR',
      unitPriceMinor: 100_000,
      manualValueMinor: 500,
      replacementCostMinor: null,
    });
  });

  test('sends isPurchaseDateEstimated with a changed date', () => {
    expect(getChangesByType({ purchaseDate: '2025-03-14' })).toEqual({
      updateAssets: { purchaseDate: '2025-03-14', isPurchaseDateEstimated: false },
    });
  });

  test('writes a changed merchant to the purchase', () => {
    expect(getChangesByType({ merchant: 'REI' })).toEqual({ updatePurchase: { merchant: 'REI' } });
  });
});

describe('createAddMutation', () => {
  test.each([true, false])(
    'sets isCategoryCorrected when isCategorySelected is %s',
    (isSelected) => {
      const { assets } = createAddMutation(buildOutput({ isCategorySelected: isSelected }), IDS);

      expect(assets[0].isCategoryCorrected).toBe(isSelected);
    },
  );

  test('stores a rough age as an estimated date', () => {
    const output = buildOutput({ purchaseDate: '2022-01-08', isPurchaseDateEstimated: true });

    expect(createAddMutation(output, IDS)).toMatchObject({
      purchase: { orderDate: '2022-01-08' },
      assets: [{ isPurchaseDateEstimated: true }],
    });
  });
});
