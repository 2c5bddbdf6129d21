import { REVIEW_ORDERS } from '@inventory/dev-server/demo/orders/reviewOrders';
import { FOREIGN_CURRENCY_ORDERS, OVERSIZED_ORDER } from '../edgeCaseOrders';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  { name: 'home', isMain: true, hasDemoInventory: true, expectedText: 'Where your money went' },
  {
    name: 'home-scrolled',
    isMain: true,
    hasDemoInventory: true,
    interact: ({ page }) =>
      page.getByText('Where your money went').evaluate((heading) => heading.scrollIntoView()),
  },
  {
    name: 'home-weekly-change',
    isMain: true,
    hasDemoInventory: true,
    taps: [/since last week$/],
    expectedText: 'New purchases',
  },
  {
    name: 'home-add-sheet',
    isMain: true,
    hasDemoInventory: true,
    async interact({ tapControl, waitForText }) {
      await waitForText('Where your money went');
      await tapControl(/^Add/);
    },
    expectedText: 'Add to your inventory',
  },
  { name: 'home-empty', isMain: true, expectedText: 'No items yet' },
  { name: 'home-review-only', orders: REVIEW_ORDERS, expectedText: 'need a quick look' },
  {
    name: 'home-one-item',
    orders: [
      {
        merchant: 'Apple',
        source: 'manual',
        daysAgo: 200,
        items: [{ name: 'MacBook Air', category: 'electronics', unitPriceMinor: 109_900 }],
      },
    ],
    expectedText: 'Recently added',
  },
  {
    name: 'home-currencies',
    orders: FOREIGN_CURRENCY_ORDERS,
    expectedText: 'Where your money went',
  },
  {
    name: 'home-oversized',
    isMain: true,
    orders: [OVERSIZED_ORDER],
    expectedText: 'Where your money went',
  },
  {
    name: 'home-first-sync',
    prepare: ({ stallRequests }) => stallRequests('/sync/pull'),
    expectedText: 'Getting your items',
  },
  {
    name: 'home-offline',
    hasDemoInventory: true,
    async interact({ waitForText, goOffline }) {
      await waitForText('Where your money went');
      await goOffline();
    },
    expectedText: 'You’re offline',
  },
  {
    name: 'home-loading',
    hasDemoInventory: true,
    async interact({ setDeviceState, launchApp }) {
      await setDeviceState({ stalledQueryPattern: 'document from assets' });
      await launchApp();
    },
    expectedText: 'Your things are worth',
  },
  {
    name: 'home-error',
    deviceState: { failingQueryPattern: 'document from assets' },
    expectedText: 'Can’t show your totals',
  },
];
