import { findBrand, isFoodName, isProductName } from '@inventory/core';

import { findDate } from '../dates/dates';
import { compileLabels } from '../labels/labels';
import { countWords, createKey } from '../labels/phraseSet';

/**
 * What the document as a whole sells. With `likelyServices`, only a name with a known product or
 * brand counts as physical.
 */
export type OrderNature = 'shippedGoods' | 'unknown' | 'likelyServices' | 'services';

const DIGITAL_FORMATS = compileLabels('digitalFormat');
const NON_PHYSICAL_PRODUCTS = compileLabels('nonPhysicalProduct');
const SERVICE_NOUNS = compileLabels('serviceNoun');
const SERVICE_WORDS = compileLabels('serviceNoun', 'serviceWord');
const AMBIGUOUS_SERVICE_WORDS = compileLabels('serviceWord');
const SERVICE_REQUESTS = compileLabels('serviceRequest');
const CONTAINERS = compileLabels('container');
const DURATION_UNITS = compileLabels('durationUnit');
const PREPOSITIONS = compileLabels('preposition');

/** In a longer name, a closing "2 year warranty" advertises a product and is not the product. */
const MAX_SERVICE_NAME_WORD_COUNT = 4;

/** Returns the words that say what the item is: "camera" for "Camera with 1 year subscription". */
function getHeadKey(name: string): string {
  const [firstPart = ''] = name.split(/, | \+ | \(/);
  return PREPOSITIONS.splitKey(createKey(firstPart))[0] ?? '';
}

function removeDuration(key: string): string {
  return DURATION_UNITS.removePhrases(key).replace(/ \d+$/, '');
}

/** Matches "Laptop warranty", "Warranty 3 years", "Labor - 2 hours" and "Installation of oven". */
function isServiceName(name: string): boolean {
  // In "Lifetime guarantee - steel pan", the words before the dash advertise a product.
  const hasSlogan = / - |: /.test(name) && isProductName(name);
  const [firstPart = ''] = name.split(hasSlogan ? /(?<=^\S+)(?: -|:) | of / : / - |: | of /);
  const headKey = getHeadKey(firstPart);
  return (
    SERVICE_NOUNS.matchesEnd(removeDuration(headKey)) &&
    countWords(headKey) <= MAX_SERVICE_NAME_WORD_COUNT
  );
}

/** Matches "Team plan", "Team (monthly)" and "Team, 1 year". */
function hasServiceWording(name: string): boolean {
  const key = createKey(name);
  return (
    SERVICE_WORDS.matchesPart(getHeadKey(name)) ||
    SERVICE_WORDS.matchesEnd(key) ||
    DURATION_UNITS.matchesEnd(key)
  );
}

/** Matches "Storage (1 May 2026 - 31 May 2026)". */
function hasBillingPeriod(name: string): boolean {
  const hints = { referenceDate: null, isMonthFirst: false };
  return name.split(/ [-–] /).filter((part) => findDate(part, hints)).length > 1;
}

function hasDigitalFormat(name: string): boolean {
  const [, keyAfterFormat] = DIGITAL_FORMATS.splitKey(createKey(name));
  return keyAfterFormat !== undefined && !CONTAINERS.matchesStart(keyAfterFormat);
}

/** Returns false for digital goods, gift cards, services, warranties, tickets and food. */
export function isPhysicalItem(name: string, orderNature: OrderNature): boolean {
  if (orderNature === 'services' || hasDigitalFormat(name) || hasBillingPeriod(name)) {
    return false;
  }
  const headKey = getHeadKey(name);
  const [, keyAfterProduct] = NON_PHYSICAL_PRODUCTS.splitKey(headKey);
  if (keyAfterProduct !== undefined) {
    return CONTAINERS.matchesStart(keyAfterProduct);
  }
  if (isServiceName(name) || SERVICE_REQUESTS.matchesStart(headKey) || isFoodName(name)) {
    return false;
  }
  const hasServiceEvidence =
    orderNature === 'likelyServices' || (orderNature === 'unknown' && hasServiceWording(name));
  return !hasServiceEvidence || isProductName(name) || findBrand(name) !== null;
}

/** Returns true when only the user can tell whether "Camera (annual)" is physical. */
export function mayBeService(name: string, orderNature: OrderNature): boolean {
  return (
    orderNature === 'likelyServices' ||
    SERVICE_NOUNS.matchesPart(getHeadKey(name)) ||
    AMBIGUOUS_SERVICE_WORDS.matchesEnd(getHeadKey(name)) ||
    AMBIGUOUS_SERVICE_WORDS.matchesEnd(removeDuration(createKey(name)))
  );
}
