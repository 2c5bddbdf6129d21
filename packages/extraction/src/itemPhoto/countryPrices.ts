const CURRENCY_BY_COUNTRY_INITIAL: Record<string, string> = {
  U: 'USD',
  C: 'CAD',
  A: 'AUD',
  N: 'NZD',
};

// The last letter of "CAN" is in small print at a cover's edge, and is often misread.
const COUNTRY = String.raw`\(?(?:in )?\b(?<country>U\.?S\.?A?|Canada|CANADA|Can|CA[A-Z]|CDN|AUS?|NZ)\b\.?\)?`;
const DOLLARS = String.raw`\$ ?(?<digits>\d+\.\d\d)`;
const COUNTRY_FIRST_PATTERN = new RegExp(`${COUNTRY}:? ?${DOLLARS}`, 'g');
const COUNTRY_LAST_PATTERN = new RegExp(`${DOLLARS} ?${COUNTRY}`, 'g');

/** Rewrites a book's "$18.00 US $24.00 CAN" or "U.S. $18.00 Canada $24.00" with currency codes. */
export function normalizeCountryPrices(text: string): string {
  const countryFirstMatches = [...text.matchAll(COUNTRY_FIRST_PATTERN)];
  const countryLastMatches = [...text.matchAll(COUNTRY_LAST_PATTERN)];
  // A country between two prices matches both patterns, so the pattern with more matches applies.
  const matches =
    countryFirstMatches.length > countryLastMatches.length
      ? countryFirstMatches
      : countryLastMatches;
  return matches.reduce((result, { 0: printedPrice, groups }) => {
    const { country = '', digits = '' } = groups ?? {};
    const currency = CURRENCY_BY_COUNTRY_INITIAL[country.charAt(0)] ?? '';
    return result.replace(printedPrice, `${currency} ${digits};`);
  }, text);
}
