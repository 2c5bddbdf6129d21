import type { DemoOrder } from '../demoOrder';

export const PERSONAL_ORDERS: DemoOrder[] = [
  {
    merchant: 'Trek',
    source: 'photo',
    daysAgo: 610,
    room: 'Garage',
    items: [
      {
        name: 'Trek FX 3 Hybrid Bike',
        category: 'sports',
        unitPriceMinor: 104_999,
        brand: 'Trek',
        modelNumber: 'FX 3',
        serialNumber: 'WTU214C8830T',
      },
      { name: 'Bike Helmet', category: 'sports', unitPriceMinor: 8_999 },
    ],
  },
  {
    merchant: 'REI',
    source: 'gmail',
    daysAgo: 230,
    transactionId: 'A318274906',
    room: 'Garage',
    items: [
      { name: 'Half Dome 2-Person Tent', category: 'sports', unitPriceMinor: 32_900 },
      { name: 'Down Sleeping Bag', category: 'sports', unitPriceMinor: 19_900, quantity: 2 },
      { name: 'Thule Roof Cargo Box', category: 'vehicle', unitPriceMinor: 79_995 },
    ],
  },
  {
    merchant: 'Patagonia',
    source: 'forward',
    daysAgo: 85,
    transactionId: 'PAT-40918273',
    room: 'Hallway',
    items: [
      {
        name: 'Down Sweater Jacket',
        category: 'clothing',
        unitPriceMinor: 27_900,
        brand: 'Patagonia',
      },
    ],
  },
  {
    merchant: 'Zappos',
    source: 'gmail',
    daysAgo: 2,
    transactionId: '111-2058847-9931460',
    room: 'Hallway',
    items: [{ name: 'Hoka Running Shoes', category: 'clothing', unitPriceMinor: 15_000 }],
  },
  {
    merchant: 'Nordstrom',
    source: 'gmail',
    daysAgo: 400,
    transactionId: '918374620',
    room: 'Bedroom',
    items: [
      { name: 'Wool Overcoat', category: 'clothing', unitPriceMinor: 39_500 },
      { name: 'Dyson Supersonic Hair Dryer', category: 'beauty', unitPriceMinor: 42_999 },
    ],
  },
  {
    merchant: 'Galeries Lafayette',
    source: 'photo',
    daysAgo: 180,
    currency: 'EUR',
    room: 'Bedroom',
    items: [{ name: 'Leather Tote Bag', category: 'clothing', unitPriceMinor: 29_000 }],
  },
  {
    merchant: 'Alder Jewelers',
    source: 'manual',
    daysAgo: 930,
    room: 'Bedroom',
    items: [
      {
        name: '14k Gold Pendant Necklace',
        category: 'jewelry',
        unitPriceMinor: 68_000,
        manualValueMinor: 92_000,
        notes: 'The appraisal is in the filing cabinet.',
      },
      {
        name: 'Seiko Presage Watch',
        category: 'jewelry',
        unitPriceMinor: 42_500,
        brand: 'Seiko',
        modelNumber: 'SRPB43',
        serialNumber: '7N0418',
      },
    ],
  },
  {
    merchant: null,
    source: 'manual',
    daysAgo: 1095,
    room: 'Living room',
    items: [
      {
        name: 'Yamaha Acoustic Guitar',
        category: 'other',
        unitPriceMinor: 32_000,
        isPurchaseDateEstimated: true,
      },
    ],
  },
  {
    merchant: 'Bookshop.org',
    source: 'forward',
    daysAgo: 12,
    transactionId: 'R804417295',
    room: 'Kitchen',
    items: [
      { name: 'Salt, Fat, Acid, Heat', category: 'books', unitPriceMinor: 3_495 },
      { name: 'The Food Lab', category: 'books', unitPriceMinor: 5_115 },
    ],
  },
];
