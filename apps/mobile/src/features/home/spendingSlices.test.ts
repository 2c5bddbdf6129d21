import { buildAsset } from '@inventory/core/test';
import { listSpendingSlices } from './spendingSlices';

function listSlices(priceByCategory) {
  const assets = Object.entries(priceByCategory).map(([category, unitPriceMinor]) =>
    buildAsset({ category, unitPriceMinor }),
  );
  return listSpendingSlices(assets, { homeCurrency: 'USD', exchangeRates: null });
}

test('gives each of five categories its own slice', () => {
  const slices = listSlices({ pets: 1, toys: 2, books: 3, home: 4, sports: 5 });

  expect(slices.map(({ label }) => label)).toEqual(['Sports', 'Home', 'Books', 'Toys', 'Pets']);
});

test('combines the two smallest of six categories', () => {
  const slices = listSlices({ pets: 1, toys: 2, books: 3, home: 4, sports: 5, office: 6 });

  expect(slices.slice(4)).toEqual([{ category: null, label: '2 more', amountMinor: 3 }]);
});

test('omits a category on which nothing was spent', () => {
  expect(listSlices({ pets: 0 })).toEqual([]);
});
