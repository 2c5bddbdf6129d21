import type { DemoOrder } from '../demoOrder';

export const HOUSEHOLD_ORDERS: DemoOrder[] = [
  {
    merchant: 'Article',
    source: 'gmail',
    daysAgo: 1060,
    transactionId: 'ART-2291847',
    room: 'Living room',
    items: [
      {
        name: 'Sven Leather Sofa',
        category: 'home',
        unitPriceMinor: 189_900,
        brand: 'Article',
        condition: 'good',
        replacementCostMinor: 209_900,
      },
      { name: 'Walnut Coffee Table', category: 'home', unitPriceMinor: 44_900 },
    ],
  },
  {
    merchant: 'IKEA',
    source: 'photo',
    daysAgo: 1040,
    room: 'Bedroom',
    items: [
      { name: 'MALM Bed Frame, Queen', category: 'home', unitPriceMinor: 34_900 },
      { name: 'HEMNES Nightstand', category: 'home', unitPriceMinor: 9_999, quantity: 2 },
      { name: 'HEMNES 8-Drawer Dresser', category: 'home', unitPriceMinor: 39_999 },
    ],
  },
  {
    merchant: 'West Elm',
    source: 'forward',
    daysAgo: 640,
    transactionId: '350418826471',
    room: 'Dining room',
    items: [
      { name: 'Oak Dining Table', category: 'home', unitPriceMinor: 89_900 },
      { name: 'Upholstered Dining Chair', category: 'home', unitPriceMinor: 17_900, quantity: 4 },
    ],
  },
  {
    merchant: 'Williams Sonoma',
    source: 'gmail',
    daysAgo: 280,
    transactionId: '060927714583',
    room: 'Kitchen',
    items: [
      {
        name: 'Breville Barista Express',
        category: 'home',
        unitPriceMinor: 69_995,
        brand: 'Breville',
        modelNumber: 'BES870XL',
        serialNumber: 'A1SKAA2214',
        warrantyDays: 730,
      },
      { name: 'Le Creuset Dutch Oven', category: 'home', unitPriceMinor: 41_995 },
    ],
  },
  {
    merchant: 'Amazon',
    source: 'file_import',
    daysAgo: 700,
    transactionId: '113-7710358-2249017',
    room: 'Kitchen',
    items: [
      { name: 'KitchenAid Stand Mixer', category: 'home', unitPriceMinor: 37_999 },
      { name: "Wüsthof Chef's Knife", category: 'home', unitPriceMinor: 17_000 },
    ],
  },
  {
    merchant: 'Dyson',
    source: 'forward',
    daysAgo: 150,
    transactionId: '7204418395',
    room: 'Hallway',
    items: [
      {
        name: 'Dyson V15 Detect Vacuum',
        category: 'home',
        unitPriceMinor: 64_999,
        brand: 'Dyson',
        modelNumber: 'V15',
        serialNumber: 'R4T-US-NHA2817A',
        warrantyDays: 730,
      },
    ],
  },
  {
    merchant: 'Herman Miller',
    source: 'gmail',
    daysAgo: 820,
    transactionId: 'HM10583726',
    room: 'Office',
    items: [
      { name: 'Aeron Chair', category: 'office', unitPriceMinor: 139_500, brand: 'Herman Miller' },
    ],
  },
  {
    merchant: 'Uplift Desk',
    source: 'forward',
    daysAgo: 815,
    transactionId: 'UD-771204',
    room: 'Office',
    items: [{ name: 'Bamboo Standing Desk', category: 'office', unitPriceMinor: 74_900 }],
  },
  {
    merchant: 'The Home Depot',
    source: 'photo',
    daysAgo: 480,
    room: 'Garage',
    items: [
      { name: 'DeWalt 20V Cordless Drill', category: 'home', unitPriceMinor: 15_900 },
      { name: 'Weber Spirit Gas Grill', category: 'home', unitPriceMinor: 54_900, room: 'Patio' },
    ],
  },
  {
    merchant: 'Rugs USA',
    source: 'gmail',
    daysAgo: 38,
    transactionId: 'RU-58204417',
    room: 'Living room',
    items: [{ name: 'Wool Area Rug, 8 x 10 ft', category: 'home', unitPriceMinor: 38_900 }],
  },
  {
    merchant: 'Chewy',
    source: 'gmail',
    daysAgo: 65,
    transactionId: '1583920476',
    room: 'Living room',
    items: [
      { name: 'Orthopedic Dog Bed', category: 'pets', unitPriceMinor: 8_999 },
      { name: 'Automatic Pet Feeder', category: 'pets', unitPriceMinor: 6_999, room: 'Kitchen' },
    ],
  },
];
