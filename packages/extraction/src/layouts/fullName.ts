import { findBrand, isFoodName, isProductName } from '@inventory/core';

import { compileLabels } from '../labels/labels';
import { countWords } from '../labels/phraseSet';
import { isCode, isInclusionNote, isKnownProductName, isVariant, type NameToken } from './itemName';

const DIGITAL_FORMATS = compileLabels('digitalFormat');

const MAX_BRAND_WORD_COUNT = 2;
const MAX_MODEL_WORD_COUNT = 4;

function isDescription(token: NameToken): boolean {
  const isDetail = isVariant(token) || isCode(token) || isInclusionNote(token);
  return !isDetail && isKnownProductName(token) && !isFoodName(token.name);
}

/** Matches a brand or series such as "BILLY", and a part number such as "AB 12 345". */
function needsDescription({ name }: NameToken): boolean {
  const isPartNumber = /\d/.test(name) && !/\p{Ll}/u.test(name) && !isProductName(name);
  return countWords(name) <= MAX_BRAND_WORD_COUNT || isPartNumber;
}

function isBrandAndModel(token: NameToken): boolean {
  const brand = countWords(token.name) <= MAX_MODEL_WORD_COUNT ? findBrand(token.name) : null;
  return brand !== null && token.name.startsWith(`${brand} `) && isDescription(token);
}

/**
 * Completes a title with its digital format, a short name such as "BILLY" with the description
 * below it, and a description with the brand and model above it.
 */
export function completeName(selected: NameToken, candidates: NameToken[]): string {
  const index = candidates.indexOf(selected);
  const [previous, next] = [candidates[index - 1], candidates[index + 1]];
  const format = candidates
    .slice(index + 1)
    .find(({ line }) => DIGITAL_FORMATS.matchesWhole(line.key));
  if (format) {
    return `${selected.name}, ${format.name}`;
  }
  if (next && needsDescription(selected) && isDescription(next)) {
    return `${selected.name} ${next.name}`;
  }
  const hasModelAbove = previous && isBrandAndModel(previous) && findBrand(selected.name) === null;
  return hasModelAbove ? `${previous.name} ${selected.name}` : selected.name;
}

/** Removes a leading unit price or barcode, enclosing quotes and remaining separators. */
export function cleanName(name: string): string {
  return name
    .replace(/^\(\p{Sc}[\d.,]+\) |^\d{8,14} /u, '')
    .replace(/^[\s•·*|:,–-]+|[\s•·*|:;,=@(–—-]+$/g, '')
    .replace(/^["“„]([^"“”]+)["“”]$/, '$1');
}
