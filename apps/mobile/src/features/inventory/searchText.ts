import { normalizeText, type Asset, type Purchase } from '@inventory/core';

// Removed from both the query and the text, so that "wh1000" matches "WH-1000".
const IGNORED_PUNCTUATION_PATTERN = /[-'#,]/g;

function normalizeSearchText(text: string): string {
  return normalizeText(text).replace(IGNORED_PUNCTUATION_PATTERN, '');
}

/** Joins the searchable fields. A term contains no space, so it never matches across two fields. */
export function createSearchText(asset: Asset, purchase: Purchase | undefined): string {
  const fields = [
    asset.name,
    asset.notes,
    asset.brand,
    asset.modelNumber,
    asset.serialNumber,
    purchase?.merchant,
    purchase?.transactionId,
  ];
  return normalizeSearchText(fields.join(' '));
}

export function parseSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}
