import { groupBy, MAX_QUANTITY, type ExtractedItem } from '@inventory/core';

import { createExtractedItems } from '../../items/extractedItems';
import type { OrderContext } from '../../items/orderNature';
import { createKey } from '../../labels/phraseSet';
import type { PricedItem } from '../../reconcile/reconcile';
import { capitalizeName } from '../capitalization';
import { correctCapitals, createShapeKey } from '../spelling';
import { markPhysicalGoods } from './physicalGoods';
import type { ReceiptItems } from './receiptItems';

const ILLEGIBLE_NAME = 'Unnamed item';
/** Punctuation or a tax flag, which is read as "x" when it is attached to a name in capitals. */
const NAME_SUFFIX_PATTERN = /(?<=\p{Lu}{3})x$| <\w>|[ .,:;*+-]+$/gu;

function cleanName(name: string): string {
  return capitalizeName(correctCapitals(name.replace(NAME_SUFFIX_PATTERN, '')));
}

/** A till prints one row for each scan, and OCR can read the rows differently. */
function mergeRepeatedItems(items: PricedItem[]): PricedItem[] {
  const groups = groupBy(items, ({ name, unitPriceMinor }) =>
    [createShapeKey(createKey(name)), unitPriceMinor].join(),
  );
  return [...groups.values()].map((group) =>
    group.reduce((merged, { quantity }) => ({
      ...merged,
      quantity: Math.min(merged.quantity + quantity, MAX_QUANTITY),
    })),
  );
}

/** Gives the items readable names and categories, and marks food and charges as not physical. */
export function createInventoryItems(
  { items, agreement, foodMarkByName }: ReceiptItems,
  context: OrderContext,
): ExtractedItem[] {
  // An amount without a name is an item only if the total includes it.
  const defaultName = agreement === 'exact' && items.length > 1 ? ILLEGIBLE_NAME : '';
  const namedItems = items.map((item) => ({ ...item, name: cleanName(item.name) || defaultName }));
  const markByCleanName = new Map(
    [...foodMarkByName].map(([name, mark]) => [cleanName(name), mark]),
  );
  const extractedItems = createExtractedItems(
    { items: mergeRepeatedItems(namedItems), agreement },
    context,
  );
  return markPhysicalGoods(
    extractedItems.map((item) => ({ item, foodMark: markByCleanName.get(item.name) ?? 'none' })),
    context,
  );
}
