import type { DemoItem, DemoOrder } from '@inventory/dev-server/demo/demoOrder';

/** A 120-character name and a nine-digit price. */
export const OVERSIZED_ITEM: DemoItem = {
  name: 'Hand-built 1962 grand touring coupé with matching numbers, original leather interior, wire wheels and a full service log',
  category: 'vehicle',
  unitPriceMinor: 12_345_678_900,
};

export const OVERSIZED_ORDER: DemoOrder = {
  merchant: 'Northumberland Classic Motor Auctioneers',
  source: 'manual',
  daysAgo: 2,
  items: [OVERSIZED_ITEM],
};

/** One order in a currency that has an exchange rate, and one in a currency that has none. */
export const FOREIGN_CURRENCY_ORDERS: DemoOrder[] = [
  {
    merchant: 'Yodobashi',
    source: 'photo',
    daysAgo: 20,
    currency: 'JPY',
    items: [{ name: 'Nikon Z f body', category: 'electronics', unitPriceMinor: 269_280 }],
  },
  {
    merchant: 'Velo Zürich',
    source: 'manual',
    daysAgo: 45,
    currency: 'CHW',
    items: [{ name: 'Touring panniers', category: 'sports', unitPriceMinor: 18_900 }],
  },
];
