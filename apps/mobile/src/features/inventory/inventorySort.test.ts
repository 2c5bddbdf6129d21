import { buildInventoryEntries } from '../../../test/buildInventoryEntries';
import { sortEntries } from './inventorySort';

function listSortedNames(sortOrder, ...assetOverrides) {
  const entries = buildInventoryEntries(...assetOverrides);
  return sortEntries(entries, sortOrder).map(({ asset }) => asset.name);
}

test.each([
  ['highest_value', ['Chairs', 'Bench']],
  ['lowest_value', ['Bench', 'Chairs']],
])('%s compares the value of the whole quantity', (sortOrder, expectedNames) => {
  const names = listSortedNames(
    sortOrder,
    { name: 'Bench', unitPriceMinor: 30_000 },
    { name: 'Chairs', unitPriceMinor: 10_000, quantity: 4 },
  );

  expect(names).toEqual(expectedNames);
});

test('compares values in the home currency', () => {
  const names = listSortedNames(
    'highest_value',
    { name: 'Kettle', unitPriceMinor: 5_000, currency: 'USD' },
    { name: 'Knife', unitPriceMinor: 4_000, currency: 'JPY' }, // 80.00 USD at 50 JPY per USD
  );

  expect(names).toEqual(['Knife', 'Kettle']);
});

test.each(['highest_value', 'lowest_value'])('%s puts a value with no rate last', (sortOrder) => {
  const names = listSortedNames(sortOrder, { name: 'Carpet', currency: 'KWD' }, { name: 'Tent' });

  expect(names).toEqual(['Tent', 'Carpet']);
});

test.each([
  ['newest', ['Tent', 'Drill']],
  ['oldest', ['Drill', 'Tent']],
])('%s compares purchase dates', (sortOrder, expectedNames) => {
  const names = listSortedNames(
    sortOrder,
    { name: 'Drill', purchaseDate: '2025-12-31' },
    { name: 'Tent', purchaseDate: '2026-01-01' },
  );

  expect(names).toEqual(expectedNames);
});

test('orders names ignoring case and accents', () => {
  const names = listSortedNames('name', { name: 'Fan' }, { name: 'Étagère' }, { name: 'drill' });

  expect(names).toEqual(['drill', 'Étagère', 'Fan']);
});

test('orders equal values by name', () => {
  expect(listSortedNames('highest_value', { name: 'Tent' }, { name: 'Drill' })).toEqual([
    'Drill',
    'Tent',
  ]);
});
