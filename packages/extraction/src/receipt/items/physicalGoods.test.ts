import { extractRows } from '../../../test/receiptFixtures';

function listPhysicalNames(...rows: string[]) {
  const { items } = extractRows('LARCH GOODS', ...rows);
  return items.filter(({ isPhysical }) => isPhysical).map(({ name }) => name);
}

test('marks food, deposits and protection plans as not physical', () => {
  const names = listPhysicalNames(
    'DESK LAMP | 24.99',
    'PROTECTION PLAN | 4.00',
    'ORANGE JUICE | 2.00',
    'BOTTLE DEPOSIT | 0.10',
  );

  expect(names).toEqual(['Desk Lamp']);
});

test('treats an unknown name among groceries as food', () => {
  const names = listPhysicalNames(
    'BANANAS | 1.50',
    'WHOLE MILK | 3.00',
    'VRNT XLQ | 2.00',
    'KITCHEN FOIL | 3.00',
  );

  expect(names).toEqual(['Kitchen Foil']);
});

test('treats an unknown name among goods as physical', () => {
  expect(listPhysicalNames('DESK LAMP | 24.99', 'VRNT XLQ | 2.00')).toEqual([
    'Desk Lamp',
    'VRNT XLQ',
  ]);
});

test('treats an item with a food tax flag as food', () => {
  expect(listPhysicalNames('DESK LAMP | 24.99 T', 'VRNT XLQ | 2.00 F')).toEqual(['Desk Lamp']);
});

test('decides an unknown name by its department', () => {
  const names = listPhysicalNames('GROCERY', 'VRNT XLQ | 2.00', 'HOME', 'BRNT ZLQ | 2.00');

  expect(names).toEqual(['BRNT ZLQ']);
});

test('treats a food name as a product at a chain that sells no food', () => {
  const { items } = extractRows('OLD NAVY', 'SOCKS | 5.00', 'ESPRESSO | 39.00');

  expect(items[1]).toMatchObject({ name: 'Espresso', isPhysical: true });
});

test('treats a cheap snack as food at a chain that sells no food', () => {
  const { items } = extractRows('OLD NAVY', 'JEANS | 39.00', 'ORANGE JUICE | 2.00');

  expect(items[1]).toMatchObject({ name: 'Orange Juice', isPhysical: false });
});
