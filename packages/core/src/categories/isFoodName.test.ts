import { isFoodName } from './isFoodName';

test.each(['coffee beans', 'Apple juice', 'Caesar Salad', 'Bag of chips', 'Vollmilch'])(
  'recognizes "%s" as food',
  (name) => {
    expect(isFoodName(name)).toBe(true);
  },
);

test('recognizes the abbreviations on receipts', () => {
  expect(isFoodName('BNLS CHKN BRST')).toBe(true);
});

test.each(['coffee grinder', 'Apple iPhone', 'chocolate brown sofa', 'Cake stand', 'Soap mango'])(
  'rejects "%s", where food only modifies a product',
  (name) => {
    expect(isFoodName(name)).toBe(false);
  },
);

test.each(['dog food', 'Chicken jerky for dogs'])('rejects the pet food "%s"', (name) => {
  expect(isFoodName(name)).toBe(false);
});

test('accepts a noun that is also a color when it is the whole name', () => {
  expect(isFoodName('ORANGE')).toBe(true);
});

test('rejects a noun that is also a color after an unknown product', () => {
  expect(isFoodName('Zorblax 3000, Orange')).toBe(false);
});

test('rejects food that is the color of a product of a known brand', () => {
  expect(isFoodName('Herschel Novel, Salmon')).toBe(false);
});
