import { createFakePriceLookup } from '@inventory/fakes/fakePriceLookup';
import { findMarketPrices } from './marketPriceService';

const TODAY = '2027-01-31';

const rateTable = {
  getRates: () => ({ date: TODAY, unitsPerEuro: { EUR: 1, USD: 1.25, JPY: 160 } }),
};

async function findDollarPrice(...priceOverrides) {
  const defaultPrice = {
    query: 'Laptop',
    currency: 'USD',
    medianPriceMinor: 60_000,
    checkedAt: TODAY,
  };
  const priceLookup = createFakePriceLookup(
    priceOverrides.map((overrides) => ({ ...defaultPrice, ...overrides })),
  );
  const laptop = { name: 'Laptop', brand: null, currency: 'USD' };
  const [price] = await findMarketPrices({ priceLookup, rateTable }, [laptop], TODAY);
  return price?.amountMinor;
}

test('converts a price in another currency', async () => {
  // 64,000 JPY / 160 * 1.25 = 500 USD
  expect(await findDollarPrice({ currency: 'JPY', medianPriceMinor: 64_000 })).toBe(50_000);
});

test('skips a price in a currency that has no rate', async () => {
  expect(await findDollarPrice({ currency: 'GBP' })).toBeUndefined();
});

test('prefers a price in the requested currency to a newer converted one', async () => {
  expect(await findDollarPrice({ currency: 'EUR' }, { checkedAt: '2027-01-20' })).toBe(60_000);
});

test('prefers the newest price', async () => {
  expect(await findDollarPrice({ checkedAt: '2027-01-20' }, { medianPriceMinor: 55_000 })).toBe(
    55_000,
  );
});

test.each([
  ['31 days old', '2026-12-31'],
  ['dated next week', '2027-02-07'],
])('skips a price that is %s', async (_description, checkedAt) => {
  expect(await findDollarPrice({ checkedAt })).toBeUndefined();
});
