import { FOREIGN_CURRENCY_ORDERS, OVERSIZED_ORDER } from '../edgeCaseOrders';
import { openWithFailingQuery, retryWithStalledQuery } from '../queryFaults';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'spending',
    isMain: true,
    hasDemoInventory: true,
    taps: ['See all'],
    expectedText: 'By category',
  },
  { name: 'spending-by-shop', hasDemoInventory: true, taps: ['See all', 'All time', 'By shop'] },
  { name: 'spending-by-month', hasDemoInventory: true, taps: ['See all', '3 months', 'By month'] },
  {
    name: 'spending-items',
    hasDemoInventory: true,
    taps: ['See all', 'All time', 'Electronics'],
    expectedText: 'so far',
  },
  {
    name: 'spending-currencies',
    orders: FOREIGN_CURRENCY_ORDERS,
    taps: ['See all'],
    expectedText: 'By category',
  },
  {
    name: 'spending-oversized',
    isMain: true,
    orders: [OVERSIZED_ORDER],
    taps: ['See all', 'By shop'],
  },
  {
    name: 'spending-empty',
    orders: [{ ...OVERSIZED_ORDER, daysAgo: 200 }],
    taps: ['See all', '3 months'],
    expectedText: 'Nothing spent',
  },
  {
    name: 'spending-offline',
    hasDemoInventory: true,
    taps: ['See all'],
    interact: ({ goOffline }) => goOffline(),
    expectedText: 'You’re offline',
  },
  {
    name: 'spending-error',
    hasDemoInventory: true,
    interact: (context) => openWithFailingQuery(context, 'See all'),
    expectedText: 'Can’t show your spending',
  },
  {
    name: 'spending-loading',
    hasDemoInventory: true,
    async interact(context) {
      await openWithFailingQuery(context, 'See all');
      await retryWithStalledQuery(context);
    },
  },
];
