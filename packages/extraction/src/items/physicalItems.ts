import { categorizeItem, isFoodName } from '@inventory/core';

import { compileLabels } from '../labels/labels';
import { countWords, createKey, createPhraseSet } from '../labels/phraseSet';
import type { Line } from '../normalize/line';
import { SERVICE_MERCHANTS } from './serviceMerchants';

/**
 * What the document as a whole sells. With `likelyServices`, only a name that is a known product
 * counts as physical.
 */
export type OrderNature = 'goods' | 'likelyServices' | 'services';

export type OrderEvidence = { merchant: string | null; lines: Line[]; itemNames: string[] };

const DIGITAL_FORMATS = compileLabels('digitalFormat');
const NON_PHYSICAL_PRODUCTS = compileLabels('nonPhysicalProduct');
const SERVICE_WORDS = compileLabels('serviceWord');
const CONTAINERS = compileLabels('container');
const PREPOSITIONS = compileLabels('preposition');
const SERVICE_CONTEXT = compileLabels('serviceContext');
const PARCEL_CONTEXT = compileLabels('parcelContext');
const MERCHANT_SUFFIXES = createPhraseSet('com, co, uk, de, fr, es, it, nl, inc, ltd, store');

/** In a longer name, a closing "2 year warranty" advertises a product and is not the product. */
const MAX_SERVICE_NAME_WORD_COUNT = 4;

function isServiceMerchant(merchant: string): boolean {
  const key = createKey(merchant);
  return (
    SERVICE_MERCHANTS.matchesStart(key) &&
    MERCHANT_SUFFIXES.removePhrases(SERVICE_MERCHANTS.removePhrases(key)) === ''
  );
}

export function findOrderNature({ merchant, lines, itemNames }: OrderEvidence): OrderNature {
  if (isServiceMerchant(merchant ?? '')) {
    return 'services';
  }
  const isMostlyFood = itemNames.filter(isFoodName).length > itemNames.length / 2;
  const isServiceReceipt =
    lines.some(({ key }) => SERVICE_CONTEXT.matchesPart(key)) &&
    !lines.some(({ key }) => PARCEL_CONTEXT.matchesPart(key));
  return isMostlyFood || isServiceReceipt ? 'likelyServices' : 'goods';
}

/** Returns the words that say what the item is: "camera" for "Camera with 1 year subscription". */
function getHeadKey(name: string): string {
  const [firstPart = ''] = name.split(/, | \+ | \(/);
  return PREPOSITIONS.splitKey(createKey(firstPart))[0] ?? '';
}

/** Returns false for subscriptions, gift cards, downloads, services, warranties, tickets and food. */
export function isPhysicalItem(name: string, orderNature: OrderNature): boolean {
  if (orderNature === 'services' || DIGITAL_FORMATS.matchesPart(createKey(name))) {
    return false;
  }
  const headKey = getHeadKey(name);
  if (NON_PHYSICAL_PRODUCTS.matchesPart(headKey)) {
    return CONTAINERS.matchesEnd(headKey);
  }
  const isServiceName =
    SERVICE_WORDS.matchesEnd(headKey) && countWords(headKey) <= MAX_SERVICE_NAME_WORD_COUNT;
  if (isServiceName || isFoodName(name)) {
    return false;
  }
  const hasServiceEvidence = orderNature === 'likelyServices' || SERVICE_WORDS.matchesPart(headKey);
  return !hasServiceEvidence || categorizeItem({ name }).isMatched;
}
