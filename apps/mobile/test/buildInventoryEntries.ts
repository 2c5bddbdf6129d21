import { buildAsset, buildPurchase } from '@inventory/core/test';
import { createEntryCache } from '../src/features/inventory/inventoryEntries';

const CONVERSION = {
  homeCurrency: 'USD',
  exchangeRates: { date: '2027-01-07', unitsPerEuro: { EUR: 1, USD: 2, JPY: 100 } },
};

/** Values each asset on 2027-01-08. Each argument holds the overrides of one asset and its `purchase`. */
export function buildInventoryEntries(...assetOverrides) {
  const purchaseById = new Map();
  const assets = assetOverrides.map(({ purchase: purchaseOverrides, ...overrides }) => {
    const purchase = buildPurchase(purchaseOverrides);
    purchaseById.set(purchase.id, purchase);
    return buildAsset({ ...overrides, purchaseId: purchase.id });
  });
  return createEntryCache('2027-01-08', CONVERSION).listEntries(assets, purchaseById);
}
