import { buildAsset } from '@inventory/core/test';
import { createSoldListingsLink } from './soldListings';

function getSearchQuery(overrides) {
  const { url } = createSoldListingsLink(buildAsset(overrides), 'en-US');
  return new URL(url).searchParams.get('_nkw');
}

test('escapes the name in a search of sold listings', () => {
  const { url } = createSoldListingsLink(buildAsset({ name: 'B&O #2' }), 'en-US');

  expect(url).toBe('https://www.ebay.com/sch/i.html?_nkw=B%26O%20%232&LH_Sold=1&LH_Complete=1');
});

test.each([
  ['EUR', 'fr-FR', 'ebay.fr'],
  ['EUR', 'en-US', 'ebay.de'],
  ['GBP', 'de-DE', 'ebay.co.uk'],
  ['JPY', 'en-AU', 'ebay.com.au'],
  ['JPY', 'ja-JP', 'ebay.com'],
])('searches for an asset in %s on a device in %s on %s', (currency, locale, expectedDomain) => {
  expect(createSoldListingsLink(buildAsset({ currency }), locale).domain).toBe(expectedDomain);
});

test('searches by brand and model number when the asset has both', () => {
  expect(getSearchQuery({ brand: 'Sony', modelNumber: 'WH-1000XM5' })).toBe('Sony WH-1000XM5');
});

test('adds a brand that the name lacks', () => {
  expect(getSearchQuery({ name: 'Cordless drill', brand: 'Makita' })).toBe('Makita Cordless drill');
});

test('omits the feature list of a product title', () => {
  expect(getSearchQuery({ name: 'Anker 737 Power Bank, 24,000mAh, 3 ports' })).toBe(
    'Anker 737 Power Bank',
  );
});
