import { buildAsset, buildPurchase } from '@inventory/core/test';
import { createEntryCache } from './inventoryEntries';

const purchase = buildPurchase();
const purchaseById = new Map([[purchase.id, purchase]]);
const laptop = buildAsset({ name: 'Laptop', purchaseId: purchase.id });
const tent = buildAsset({ name: 'Tent' });

function createCache() {
  return createEntryCache('2027-01-08', { homeCurrency: 'USD', exchangeRates: null });
}

test.each(['pending_review', 'sold', 'removed', 'discarded'])('omits a %s asset', (status) => {
  expect(createCache().listEntries([buildAsset({ status })], purchaseById)).toEqual([]);
});

test('reuses the entry of an unchanged asset', () => {
  const { listEntries } = createCache();
  const [previousEntry] = listEntries([laptop, tent], purchaseById);

  const [entry] = listEntries([laptop, { ...tent, name: 'Big tent' }], new Map(purchaseById));

  expect(entry).toBe(previousEntry);
});

test('replaces the entry of an asset whose purchase changed', () => {
  const { listEntries } = createCache();
  listEntries([laptop], purchaseById);

  const [entry] = listEntries(
    [laptop],
    new Map([[purchase.id, { ...purchase, merchant: 'Fnac' }]]),
  );

  expect(entry.searchText).toContain('fnac');
});
