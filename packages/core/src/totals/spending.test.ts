import { buildAsset } from '../../test';
import { groupSpending } from './spending';

function sumByCategory(...assetOverrides) {
  const assets = assetOverrides.map((overrides) => buildAsset(overrides));
  const groups = groupSpending(assets, (asset) => asset.category, {
    homeCurrency: 'USD',
    exchangeRates: null,
  });
  return groups.map(({ key, total }) => [key, total.amountMinor]);
}

test('orders groups by price times quantity, largest first', () => {
  const sums = sumByCategory(
    { category: 'books', unitPriceMinor: 2_000 },
    { category: 'toys', quantity: 5, unitPriceMinor: 500 },
  );

  expect(sums).toEqual([
    ['toys', 2_500],
    ['books', 2_000],
  ]);
});

test.each([{ status: 'sold' }, { status: 'removed', removalReason: 'stolen' }])(
  'counts an asset with %o',
  (overrides) => {
    expect(sumByCategory({ category: 'toys', unitPriceMinor: 500, ...overrides })).toEqual([
      ['toys', 500],
    ]);
  },
);

test.each([
  { status: 'removed', removalReason: 'returned' },
  { status: 'pending_review' },
  { status: 'discarded' },
])('excludes an asset with %o', (overrides) => {
  expect(sumByCategory(overrides)).toEqual([]);
});
