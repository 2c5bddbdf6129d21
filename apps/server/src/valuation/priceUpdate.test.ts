import { selectPriceUpdate } from './priceUpdate';

const TODAY = '2027-01-31';

const PRICED_LAPTOP = {
  name: 'Laptop',
  brand: null,
  marketPriceMinor: 60_000,
  marketPriceDate: '2027-01-25',
  marketPriceSource: 'price_file',
  marketPriceQuery: 'Laptop',
};

function selectUpdate(assetOverrides, priceOverrides = {}) {
  const price = { amountMinor: 60_000, date: TODAY, query: 'Laptop', isConverted: false };
  return selectPriceUpdate(
    { ...PRICED_LAPTOP, ...assetOverrides },
    { ...price, ...priceOverrides },
    TODAY,
  );
}

test('retains a user’s price that is 30 days old', () => {
  expect(selectUpdate({ marketPriceSource: 'user', marketPriceDate: '2027-01-01' })).toBeNull();
});

test('replaces a user’s price that is 31 days old', () => {
  const update = selectUpdate({ marketPriceSource: 'user', marketPriceDate: '2026-12-31' });

  expect(update).toMatchObject({ marketPriceSource: 'price_file', marketPriceDate: TODAY });
});

test('stores a changed amount at once', () => {
  expect(selectUpdate({}, { amountMinor: 59_999 })).toMatchObject({ marketPriceMinor: 59_999 });
});

test('ignores an equal amount that is 6 days newer', () => {
  expect(selectUpdate({ marketPriceDate: '2027-01-25' })).toBeNull();
});

test('renews the date of an equal amount that is 7 days newer', () => {
  expect(selectUpdate({ marketPriceDate: '2027-01-24' })).toMatchObject({ marketPriceDate: TODAY });
});

test('ignores a change of 1% in a converted amount', () => {
  expect(selectUpdate({}, { amountMinor: 60_600, isConverted: true })).toBeNull();
});

test('retains a price whose row has left the file', () => {
  expect(selectPriceUpdate(PRICED_LAPTOP, undefined, TODAY)).toBeNull();
});

test('retains the user’s price of a renamed asset', () => {
  const asset = { ...PRICED_LAPTOP, name: 'Work laptop', marketPriceSource: 'user' };

  expect(selectPriceUpdate(asset, undefined, TODAY)).toBeNull();
});

test('retains the unlisted price of a split or imported asset under its current name', () => {
  const asset = { ...PRICED_LAPTOP, marketPriceQuery: null };

  expect(selectPriceUpdate(asset, undefined, TODAY)).toEqual({
    marketPriceMinor: 60_000,
    marketPriceDate: '2027-01-25',
    marketPriceSource: 'price_file',
    marketPriceQuery: 'Laptop',
  });
});
