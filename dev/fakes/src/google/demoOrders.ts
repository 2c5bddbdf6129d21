import type { ShopOrder } from './demoEmails';

export const SHIPPED_ORDER: ShopOrder = {
  shop: 'Brightwire',
  orderNumber: 'BW-7730415',
  items: [
    { name: 'Dell UltraSharp 27" 4K Monitor', unitPriceMinor: 57_999 },
    { name: 'Logitech MX Keys S Keyboard', unitPriceMinor: 10_999 },
  ],
};

export const REFUNDED_ORDER: ShopOrder = {
  shop: 'Fernhill Outfitters',
  orderNumber: 'FH-5520981',
  items: [{ name: 'Salomon X Ultra 4 Hiking Boots', unitPriceMinor: 16_500 }],
};

export const PAYPAL_ORDER: ShopOrder = {
  shop: 'Second Street Music',
  orderNumber: 'SSM-204417',
  items: [{ name: 'Yamaha FG830 Acoustic Guitar', unitPriceMinor: 33_999 }],
};

/** The orders whose confirmation is their only email. */
export const OTHER_ORDERS: (ShopOrder & { ageDays: number })[] = [
  {
    ageDays: 12,
    shop: 'Copper Kettle',
    orderNumber: 'CK-3381742',
    items: [
      { name: 'Breville Bambino Plus Espresso Machine', unitPriceMinor: 49_995 },
      { name: 'Baratza Encore Coffee Grinder', unitPriceMinor: 14_995 },
    ],
  },
  {
    ageDays: 58,
    shop: 'Alder Home',
    orderNumber: 'AH-9014476',
    items: [
      { name: 'Solid Oak Dining Table', unitPriceMinor: 89_900 },
      { name: 'Spindle Back Dining Chair', unitPriceMinor: 12_900, quantity: 4 },
    ],
  },
  {
    ageDays: 96,
    shop: 'Lumen Camera',
    orderNumber: 'LC-6602318',
    items: [
      { name: 'Fujifilm X-T5 Mirrorless Camera', unitPriceMinor: 169_900 },
      { name: '3-Year Protection Plan', unitPriceMinor: 14_900 },
    ],
  },
  {
    ageDays: 171,
    shop: 'Ironside Hardware',
    orderNumber: 'IH-4478120',
    items: [{ name: 'Makita 18V Cordless Circular Saw', unitPriceMinor: 19_900 }],
  },
  {
    ageDays: 240,
    shop: 'Fernhill Outfitters',
    orderNumber: 'FH-4917733',
    items: [
      { name: 'Big Agnes Copper Spur 2-Person Tent', unitPriceMinor: 54_995 },
      { name: 'Marmot Sawtooth Sleeping Bag', unitPriceMinor: 27_900, quantity: 2 },
    ],
  },
  {
    ageDays: 520,
    shop: 'Brightwire',
    orderNumber: 'BW-5108264',
    items: [{ name: 'Sonos Beam Soundbar', unitPriceMinor: 44_900 }],
  },
  {
    ageDays: 860,
    shop: 'Alder Home',
    orderNumber: 'AH-6230951',
    items: [{ name: 'Hand-Knotted Wool Rug', unitPriceMinor: 64_000 }],
  },
  {
    ageDays: 1700,
    shop: 'Spoke Cycles',
    orderNumber: 'SC-1174502',
    items: [{ name: 'Brompton C Line Folding Bike', unitPriceMinor: 159_500 }],
  },
];
