import type { DemoOrder } from '../demoOrder';

export const HISTORY_ORDERS: DemoOrder[] = [
  {
    merchant: 'Apple',
    source: 'gmail',
    daysAgo: 900,
    transactionId: 'W0937715208',
    items: [
      {
        name: 'iPhone 15 128GB',
        category: 'electronics',
        unitPriceMinor: 79_900,
        sale: { daysAgo: 104, totalMinor: 41_000 },
        buyerNote: 'Sold on Swappa',
      },
    ],
  },
  {
    merchant: 'LEGO',
    source: 'gmail',
    daysAgo: 980,
    transactionId: 'T482019374',
    items: [
      {
        name: 'LEGO Ideas Tree House',
        category: 'toys',
        unitPriceMinor: 24_999,
        sale: { daysAgo: 5, totalMinor: 33_500 },
        buyerNote: 'Unopened, sold to a collector',
      },
    ],
  },
  {
    merchant: 'Concept2',
    source: 'forward',
    daysAgo: 720,
    transactionId: 'C2-6620418',
    room: 'Garage',
    items: [
      {
        name: 'RowErg Rowing Machine',
        category: 'sports',
        unitPriceMinor: 99_000,
        sale: { daysAgo: 47, totalMinor: 75_000 },
      },
    ],
  },
  {
    merchant: 'Best Buy',
    source: 'gmail',
    daysAgo: 300,
    transactionId: 'BBY01-807102938846',
    items: [
      {
        name: 'Segway Electric Scooter',
        category: 'vehicle',
        unitPriceMinor: 59_999,
        serialNumber: 'N4GSD2417C0392',
        removal: { daysAgo: 21, reason: 'stolen' },
      },
    ],
  },
  {
    merchant: 'Everlane',
    source: 'gmail',
    daysAgo: 130,
    transactionId: 'EV-30918842',
    items: [
      {
        name: 'Leather Chelsea Boots',
        category: 'clothing',
        unitPriceMinor: 19_800,
        removal: { daysAgo: 118, reason: 'returned' },
      },
    ],
  },
];
