import { isFoodName } from '@inventory/core';

import { compileLabels } from '../labels/labels';
import { createKey, createPhraseSet, type PhraseSet } from '../labels/phraseSet';
import type { Line } from '../normalize/line';
import { isPhysicalItem, type OrderNature } from './physicalItems';
import { SERVICE_MERCHANTS } from './serviceMerchants';

export type OrderContext = { merchant: string | null; lines: Line[] };

const SERVICE_CONTEXT = compileLabels('serviceContext');
const PARCEL_CONTEXT = compileLabels('parcelContext');
const MERCHANT_SUFFIXES = createPhraseSet('com, co, uk, de, fr, es, it, nl, inc, ltd, store');

function isServiceMerchant(merchant: string): boolean {
  const key = createKey(merchant);
  return (
    SERVICE_MERCHANTS.matchesStart(key) &&
    MERCHANT_SUFFIXES.removePhrases(SERVICE_MERCHANTS.removePhrases(key)) === ''
  );
}

function countMentions(lines: Line[], phrases: PhraseSet): number {
  return lines.filter(({ key }) => phrases.matchesPart(key)).length;
}

export function findOrderNature(
  itemNames: string[],
  { merchant, lines }: OrderContext,
): OrderNature {
  if (isServiceMerchant(merchant ?? '')) {
    return 'services';
  }
  const parcelMentionCount = countMentions(lines, PARCEL_CONTEXT);
  if (countMentions(lines, SERVICE_CONTEXT) > parcelMentionCount) {
    return 'likelyServices';
  }
  if (parcelMentionCount > 0) {
    return 'shippedGoods';
  }
  const nonPhysicalCount = itemNames.filter((name) => !isPhysicalItem(name, 'unknown')).length;
  return nonPhysicalCount > itemNames.length / 2 || isFoodName(merchant ?? '')
    ? 'likelyServices'
    : 'unknown';
}
