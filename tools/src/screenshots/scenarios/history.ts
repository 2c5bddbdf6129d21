import type { DemoOrder } from '@inventory/dev-server/demo/demoOrder';
import { FOREIGN_CURRENCY_ORDERS, OVERSIZED_ORDER } from '../edgeCaseOrders';
import type { Scenario } from '../scenario';
import { buildLaptopOrder } from '../singleItemScenario';

function sellAtDoublePrice(order: DemoOrder): DemoOrder {
  const items = order.items.map((item) => ({
    ...item,
    sale: { daysAgo: 1, totalMinor: 2 * (item.unitPriceMinor ?? 0) },
  }));
  return { ...order, items };
}

export const scenarios: Scenario[] = [
  {
    name: 'history-list',
    isMain: true,
    hasDemoInventory: true,
    taps: ['History'],
    expectedText: 'Total from',
  },
  { name: 'history-empty', isMain: true, taps: ['History'], expectedText: 'Nothing sold yet' },
  {
    name: 'history-currencies',
    orders: [buildLaptopOrder(), ...FOREIGN_CURRENCY_ORDERS].map(sellAtDoublePrice),
    taps: ['History'],
    expectedText: 'Total from',
  },
  {
    name: 'history-oversized',
    isMain: true,
    orders: [sellAtDoublePrice(OVERSIZED_ORDER)],
    taps: ['History'],
    expectedText: 'Total from',
  },
  {
    name: 'history-offline',
    hasDemoInventory: true,
    taps: ['History'],
    interact: ({ goOffline }) => goOffline(),
    expectedText: 'You’re offline',
  },
  {
    name: 'history-loading',
    deviceState: { stalledQueryPattern: 'document from assets' },
    taps: ['History'],
  },
  {
    name: 'history-error',
    deviceState: { failingQueryPattern: 'document from assets' },
    taps: ['History'],
    expectedText: 'Can’t show your history',
  },
];
