import { buildAsset } from '../../test';
import { calculateInventoryTotals } from './inventoryTotals';

const conversion = {
  homeCurrency: 'USD',
  exchangeRates: { date: '2027-01-07', unitsPerEuro: { EUR: 1, USD: 1.25 } },
};

/** Jewelry holds its value, so the value of each asset equals its price. */
function calculateJewelryTotals(...assetOverrides) {
  const assets = assetOverrides.map((overrides) =>
    buildAsset({ category: 'jewelry', ...overrides }),
  );
  return calculateInventoryTotals(assets, '2027-01-08', conversion);
}

test('totals 2 at 1.00 and 5 at 5.00 as 27.00', () => {
  const totals = calculateJewelryTotals(
    { quantity: 2, unitPriceMinor: 100 },
    { quantity: 5, unitPriceMinor: 500 },
  );

  expect(totals).toMatchObject({ value: { amountMinor: 2_700 }, paid: { amountMinor: 2_700 } });
});

test.each(['sold', 'removed', 'pending_review', 'discarded'])('excludes a %s asset', (status) => {
  const totals = calculateJewelryTotals(
    { unitPriceMinor: 10_000, status },
    { unitPriceMinor: 5_000 },
  );

  expect(totals.value.amountMinor).toBe(5_000);
});

test('converts another currency and reports the date of the rates', () => {
  const totals = calculateJewelryTotals({ unitPriceMinor: 10_000, currency: 'EUR' });

  expect(totals.value).toMatchObject({ amountMinor: 12_500, rateDate: '2027-01-07' });
});

test('lists an amount without an exchange rate beside the total', () => {
  const totals = calculateJewelryTotals(
    { unitPriceMinor: 5_000 },
    { unitPriceMinor: 1_250, currency: 'KWD' },
  );

  expect(totals.value).toEqual({
    amountMinor: 5_000,
    currency: 'USD',
    unconverted: [{ amountMinor: 1_250, currency: 'KWD' }],
    rateDate: null,
  });
});
