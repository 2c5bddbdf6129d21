import type { DemoItem, DemoOrder } from '@inventory/dev-server/demo/demoOrder';
import type { Scenario, ScenarioContext } from './scenario';

const LAPTOP: DemoItem = {
  name: 'MacBook Pro 14″',
  category: 'electronics',
  unitPriceMinor: 199_900,
  brand: 'Apple',
  serialNumber: 'C02XK1ZQJG5H',
  condition: 'like_new',
  warrantyDays: 1096,
  replacementCostMinor: 219_900,
  notes: 'Charger and box in the closet',
};

export function buildLaptopOrder(itemOverrides: Partial<DemoItem> = {}): DemoOrder {
  return {
    merchant: 'Apple',
    source: 'gmail',
    daysAgo: 365,
    transactionId: 'W1284906631',
    room: 'Study',
    items: [{ ...LAPTOP, ...itemOverrides }],
  };
}

/** A manual entry with a rough age, a quantity above 1 and no optional field. */
export const CHAIRS_ORDER: DemoOrder = {
  merchant: null,
  source: 'manual',
  daysAgo: 1826,
  items: [
    {
      name: 'Oak dining chair',
      category: 'home',
      unitPriceMinor: 14_900,
      quantity: 4,
      isPurchaseDateEstimated: true,
    },
  ],
};

/** Returns the steps that seed `order`, open the detail of its only item and then perform `taps`. */
export function openOnlyItem(
  order: DemoOrder,
  ...taps: (string | RegExp)[]
): Pick<Scenario, 'orders' | 'taps'> {
  const isInHistory = order.items.some(({ sale, removal }) => sale ?? removal);
  const itemNames = order.items.map(({ name }) => name);
  return { orders: [order], taps: [isInHistory ? 'History' : 'Inventory', ...itemNames, ...taps] };
}

export function scrollToText(text: string): (context: ScenarioContext) => Promise<void> {
  return ({ page }) =>
    page
      .getByText(text, { exact: true })
      .filter({ visible: true })
      .evaluate((element) => element.scrollIntoView());
}
