import type { DemoOrder } from '../demoOrder';

export const REVIEW_ORDERS: DemoOrder[] = [
  {
    merchant: 'Etsy',
    source: 'forward',
    daysAgo: 1,
    transactionId: '3418806257',
    items: [
      {
        name: 'Stoneware Serving Bowl',
        category: 'home',
        unitPriceMinor: null,
        confidence: 0.5,
        reviewReason: 'missing_price',
      },
    ],
  },
  {
    merchant: 'Amazon',
    source: 'gmail',
    daysAgo: 3,
    transactionId: '112-9051736-4408219',
    items: [
      {
        name: 'Anker USB-C Charger, 65W',
        category: 'electronics',
        unitPriceMinor: 3_999,
        confidence: 0.6,
        reviewReason: 'total_mismatch',
      },
    ],
  },
  {
    merchant: 'Fellow',
    source: 'gmail',
    daysAgo: 6,
    transactionId: 'FP-204817',
    items: [
      {
        name: 'Stagg EKG Pro',
        category: 'other',
        unitPriceMinor: 19_500,
        confidence: 0.65,
        reviewReason: 'unknown_category',
      },
    ],
  },
];
