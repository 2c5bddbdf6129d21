import { normalizeText, type Asset } from '@inventory/core';

type Marketplace = { region: string; currency: string; domain: string };

const DEFAULT_MARKETPLACE = { region: 'US', currency: 'USD', domain: 'ebay.com' };

// The first marketplace of a currency is the default for that currency.
const MARKETPLACES: Marketplace[] = [
  DEFAULT_MARKETPLACE,
  { region: 'GB', currency: 'GBP', domain: 'ebay.co.uk' },
  { region: 'CA', currency: 'CAD', domain: 'ebay.ca' },
  { region: 'AU', currency: 'AUD', domain: 'ebay.com.au' },
  { region: 'CH', currency: 'CHF', domain: 'ebay.ch' },
  { region: 'PL', currency: 'PLN', domain: 'ebay.pl' },
  { region: 'DE', currency: 'EUR', domain: 'ebay.de' },
  { region: 'AT', currency: 'EUR', domain: 'ebay.at' },
  { region: 'ES', currency: 'EUR', domain: 'ebay.es' },
  { region: 'FR', currency: 'EUR', domain: 'ebay.fr' },
  { region: 'IE', currency: 'EUR', domain: 'ebay.ie' },
  { region: 'IT', currency: 'EUR', domain: 'ebay.it' },
  { region: 'NL', currency: 'EUR', domain: 'ebay.nl' },
];

// A listing must contain every word of the query, so a shop's full product title finds nothing.
const TITLE_SUFFIX_PATTERN = /(, | [-–|] | \().*/;
const MAX_QUERY_WORD_COUNT = 8;

type SearchableAsset = Pick<Asset, 'name' | 'brand' | 'modelNumber' | 'currency'>;

/** Prefers `currency`, in which the user records the price, and then the region of `locale`. */
function selectMarketplace(currency: string, locale: string): Marketplace {
  const subtags = locale.split('-');
  const regionalMarketplace = MARKETPLACES.find(({ region }) => subtags.includes(region));
  if (regionalMarketplace?.currency === currency) {
    return regionalMarketplace;
  }
  const currencyMarketplace = MARKETPLACES.find((marketplace) => marketplace.currency === currency);
  return currencyMarketplace ?? regionalMarketplace ?? DEFAULT_MARKETPLACE;
}

function createSearchQuery({ name, brand, modelNumber }: SearchableAsset): string {
  if (brand !== null && modelNumber !== null) {
    return `${brand} ${modelNumber}`;
  }
  const words = name.replace(TITLE_SUFFIX_PATTERN, '').split(' ');
  const shortName = words.slice(0, MAX_QUERY_WORD_COUNT).join(' ');
  const isBrandMissing = brand !== null && !normalizeText(shortName).includes(normalizeText(brand));
  return isBrandMissing ? `${brand} ${shortName}` : shortName;
}

export function createSoldListingsLink(
  asset: SearchableAsset,
  locale: string,
): { domain: string; url: string } {
  const { domain } = selectMarketplace(asset.currency, locale);
  const query = encodeURIComponent(createSearchQuery(asset));
  return { domain, url: `https://www.${domain}/sch/i.html?_nkw=${query}&LH_Sold=1&LH_Complete=1` };
}
