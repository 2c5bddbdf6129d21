import type { PurchaseSource } from '@inventory/core';
import type { DemoItem, DemoOrder } from '@inventory/dev-server/demo/demoOrder';
import { REVIEW_ORDERS } from '@inventory/dev-server/demo/orders/reviewOrders';
import { OVERSIZED_ITEM, OVERSIZED_ORDER } from '../edgeCaseOrders';
import { openWithFailingQuery, retryWithStalledQuery } from '../queryFaults';
import type { Scenario } from '../scenario';

const REVIEW_TAPS = ['Inventory', 'Review'];

function createOrder(merchant: string, source: PurchaseSource, item: DemoItem): DemoOrder {
  return { merchant, source, daysAgo: 12, items: [item] };
}

// With the demo inventory, these two lists cover every review reason.
const QUESTION_ORDERS = [
  createOrder('Zappos', 'gmail', {
    name: 'Chelsea boots',
    category: 'clothing',
    unitPriceMinor: 20_995,
    reviewReason: 'possible_return',
  }),
  createOrder('REI', 'gmail', { name: 'Floor pump', category: 'sports', unitPriceMinor: 5_400 }),
  createOrder('PayPal', 'gmail', {
    name: 'Bike floor pump',
    category: 'sports',
    unitPriceMinor: 5_400,
    reviewReason: 'possible_duplicate',
  }),
  createOrder('Amazon', 'forward', {
    name: 'Amazon order',
    category: 'other',
    unitPriceMinor: 8_742,
    reviewReason: 'missing_items',
  }),
];
const UNCERTAIN_ORDERS: DemoOrder[] = [
  createOrder('Uniqlo', 'file_import', {
    name: 'Merino crew socks',
    category: 'clothing',
    quantity: 3,
    unitPriceMinor: 1_490,
    purchaseDate: null,
    reviewReason: 'missing_date',
  }),
  {
    ...OVERSIZED_ORDER,
    source: 'forward',
    items: [{ ...OVERSIZED_ITEM, reviewReason: 'low_confidence' }],
  },
];

export const scenarios: Scenario[] = [
  {
    name: 'review',
    isMain: true,
    hasDemoInventory: true,
    taps: REVIEW_TAPS,
    expectedText: 'Add price',
  },
  {
    name: 'review-questions',
    isMain: true,
    orders: QUESTION_ORDERS,
    taps: REVIEW_TAPS,
    expectedText: 'Did you return this?',
  },
  {
    name: 'review-oversized',
    isMain: true,
    orders: UNCERTAIN_ORDERS,
    taps: REVIEW_TAPS,
    expectedText: 'Check the name and price',
  },
  {
    name: 'review-accept-all',
    isMain: true,
    hasDemoInventory: true,
    orders: QUESTION_ORDERS,
    taps: [...REVIEW_TAPS, 'Accept all'],
    expectedText: 'Left for you to check',
  },
  {
    name: 'review-discard-all',
    hasDemoInventory: true,
    taps: [...REVIEW_TAPS, 'Discard all'],
    expectedText: 'Discard 3 items?',
  },
  {
    name: 'review-form',
    hasDemoInventory: true,
    taps: [...REVIEW_TAPS, /^Add price/],
    expectedText: 'Price each',
  },
  {
    name: 'review-done',
    hasDemoInventory: true,
    taps: [...REVIEW_TAPS, 'Discard all', 'Discard 3'],
    expectedText: 'All done',
  },
  {
    name: 'review-offline',
    hasDemoInventory: true,
    taps: REVIEW_TAPS,
    interact: ({ goOffline }) => goOffline(),
    expectedText: 'You’re offline',
  },
  {
    name: 'review-error',
    orders: REVIEW_ORDERS,
    interact: (context) => openWithFailingQuery(context, 'Review'),
    expectedText: 'Can’t show the items to review',
  },
  {
    name: 'review-loading',
    orders: REVIEW_ORDERS,
    async interact(context) {
      await openWithFailingQuery(context, 'Review');
      await retryWithStalledQuery(context);
    },
  },
];
