import { isPhysicalItem } from './physicalItems';

test.each([
  'Gift card',
  'Music subscription, 12 months',
  'Sea Stories (Kindle Edition)',
  'Laptop warranty',
  '3-Year Protection Plan for televisions',
  'Dishwasher installation',
  'Installation of a dishwasher',
  'Labor - 2 hours',
  'Labor - brake pads',
  'Remove my old washing machine',
  'Storage box (1 May 2026 - 31 May 2026)',
  'Warranty 3 years',
  'General admission',
  'Coffee beans',
  'Garantieverlängerung',
  'Carte cadeau',
])('"%s" is not physical', (name) => {
  expect(isPhysicalItem(name, 'shippedGoods')).toBe(false);
});

test.each([
  'Gift card holder',
  'Doorbell camera with 1 year subscription',
  'Refurbished 14 inch laptop 2 year warranty',
  'Porcelain dinner service',
  'Lifetime guarantee - steel frying pan',
  'eBook reader',
  'Coffee grinder',
  'Dog food bowl',
])('"%s" is physical', (name) => {
  expect(isPhysicalItem(name, 'shippedGoods')).toBe(true);
});

test('an unknown name is not physical in a likely service receipt', () => {
  expect(isPhysicalItem('Zephyrix', 'likelyServices')).toBe(false);
});

test.each(['Tour hoodie', 'Sony Zephyrix'])(
  '"%s" is physical in a likely service receipt',
  (name) => {
    expect(isPhysicalItem(name, 'likelyServices')).toBe(true);
  },
);

test.each(['Zephyrix (monthly)', 'Zephyrix, 1 year'])(
  '"%s" is not physical in an order that mentions no shipping',
  (name) => {
    expect(isPhysicalItem(name, 'unknown')).toBe(false);
  },
);

test('a name that only resembles a book title is not physical in a likely service receipt', () => {
  expect(isPhysicalItem('The Zephyrix', 'likelyServices')).toBe(false);
});
