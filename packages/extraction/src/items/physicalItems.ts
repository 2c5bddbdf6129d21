import { categorizeItem, isFoodName } from '@inventory/core';

import { compileLabels } from '../labels/labels';
import { countWords, createKey } from '../labels/phraseSet';

/**
 * What the document as a whole sells. With `likelyServices`, only a name that is a known product
 * counts as physical.
 */
export type OrderNature = 'shippedGoods' | 'unknown' | 'likelyServices' | 'services';

const DIGITAL_FORMATS = compileLabels('digitalFormat');
const NON_PHYSICAL_PRODUCTS = compileLabels('nonPhysicalProduct');
const SERVICE_NOUNS = compileLabels('serviceNoun');
const SERVICE_WORDS = compileLabels('serviceNoun', 'serviceWord');
const CONTAINERS = compileLabels('container');
const PREPOSITIONS = compileLabels('preposition');

/** In a longer name, a closing "2 year warranty" advertises a product and is not the product. */
const MAX_SERVICE_NAME_WORD_COUNT = 4;

/** Returns the words that say what the item is: "camera" for "Camera with 1 year subscription". */
function getHeadKey(name: string): string {
  const [firstPart = ''] = name.split(/, | \+ | \(/);
  return PREPOSITIONS.splitKey(createKey(firstPart))[0] ?? '';
}

/** Returns false for digital goods, gift cards, services, warranties, tickets and food. */
export function isPhysicalItem(name: string, orderNature: OrderNature): boolean {
  if (orderNature === 'services' || DIGITAL_FORMATS.matchesPart(createKey(name))) {
    return false;
  }
  const headKey = getHeadKey(name);
  const [, keyAfterProduct] = NON_PHYSICAL_PRODUCTS.splitKey(headKey);
  if (keyAfterProduct !== undefined) {
    return CONTAINERS.matchesStart(keyAfterProduct);
  }
  const isServiceName =
    SERVICE_NOUNS.matchesEnd(headKey) && countWords(headKey) <= MAX_SERVICE_NAME_WORD_COUNT;
  if (isServiceName || isFoodName(name)) {
    return false;
  }
  const hasServiceEvidence =
    orderNature === 'likelyServices' ||
    (orderNature === 'unknown' && SERVICE_WORDS.matchesPart(headKey));
  return !hasServiceEvidence || categorizeItem({ name }).isMatched;
}
