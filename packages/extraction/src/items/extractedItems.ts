import { categorizeItem, findBrand, isProductName, type ExtractedItem } from '@inventory/core';

import { findOrderId } from '../fields/transactionId';
import { compileLabels } from '../labels/labels';
import { createKey, hasLetter } from '../labels/phraseSet';
import { findChargeKind, isSummaryWording } from '../labels/summaryLabel';
import type { Agreement, PricedItem, Reconciliation } from '../reconcile/reconcile';
import { findOrderNature, type OrderContext } from './orderNature';
import { isPhysicalItem, mayBeService } from './physicalItems';

type Assessment = Pick<ExtractedItem, 'confidence' | 'reviewReason'>;

type ItemDoubts = { hasCategory: boolean; isDoubtful: boolean };

const LOW_CONFIDENCE: Assessment = { confidence: 0.6, reviewReason: 'low_confidence' };
const ASSESSMENT_BY_AGREEMENT: Record<Agreement, Assessment> = {
  exact: { confidence: 0.95 },
  plausible: { confidence: 0.8 },
  unverified: LOW_CONFIDENCE,
  mismatch: { confidence: 0.4, reviewReason: 'total_mismatch' },
};
const MISSING_PRICE: Assessment = { confidence: 0.4, reviewReason: 'missing_price' };
const UNKNOWN_CATEGORY: Assessment = { confidence: 0.65, reviewReason: 'unknown_category' };

const PLACEHOLDER_WORDS = compileLabels('orderId', 'receiptId', 'payment', 'summaryQualifier');
const ORDER_WORDS = compileLabels('orderId', 'receiptId', 'payment');

/** Payment services list a whole order as one row, named "Order 1042" or "Purchase amount". */
function isOrderPlaceholder(name: string): boolean {
  const key = createKey(name);
  return (
    ORDER_WORDS.matchesPart(key) &&
    (!hasLetter(PLACEHOLDER_WORDS.removePhrases(key)) || findOrderId(name, '') !== null)
  );
}

function assessItem(
  item: PricedItem,
  agreement: Agreement,
  { hasCategory, isDoubtful }: ItemDoubts,
): Assessment {
  if (item.unitPriceMinor === null) {
    return MISSING_PRICE;
  }
  const assessment = ASSESSMENT_BY_AGREEMENT[agreement];
  if (assessment.reviewReason) {
    return assessment;
  }
  if (!hasCategory) {
    return UNKNOWN_CATEGORY;
  }
  return isDoubtful ? LOW_CONFIDENCE : assessment;
}

function isCharge({ name, isLikelyCharge }: PricedItem): boolean {
  return (
    findChargeKind(name) !== undefined ||
    isSummaryWording(name) ||
    (isLikelyCharge && !categorizeItem({ name }).isMatched)
  );
}

/** A brand later in a name is often not the maker, as in "Case for Apple iPad". */
export function findLeadingBrand(name: string): Pick<ExtractedItem, 'brand'> {
  const brand = findBrand(name);
  return brand !== null && createKey(name).startsWith(createKey(brand)) ? { brand } : {};
}

/** Gives each reconciled item its category and confidence, and decides whether it is physical. */
export function createExtractedItems(
  { items, agreement }: Reconciliation,
  context: OrderContext,
): ExtractedItem[] {
  const namedItems = items.filter(({ name }) => name !== '' && !isOrderPlaceholder(name));
  const itemNames = namedItems.map(({ name }) => name);
  const orderNature = findOrderNature(itemNames, context);
  // Unlike a till receipt, an email about goods mentions shipping or returns.
  const needsProductName = context.subject !== undefined && orderNature === 'unknown';
  return namedItems.map((item) => {
    const { name, unitPriceMinor, quantity } = item;
    const { category, isMatched } = categorizeItem({
      name,
      merchant: context.merchant ?? undefined,
    });
    const isDoubtful =
      item.isLikelyCharge ||
      !!item.isAmbiguous ||
      mayBeService(name, orderNature) ||
      (needsProductName && !isProductName(name));
    return {
      name,
      category,
      unitPriceMinor,
      quantity,
      ...findLeadingBrand(name),
      isPhysical: !isCharge(item) && isPhysicalItem(name, orderNature),
      ...assessItem(item, agreement, { hasCategory: isMatched, isDoubtful }),
    };
  });
}
