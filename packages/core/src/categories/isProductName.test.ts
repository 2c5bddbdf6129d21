import { isProductName } from './isProductName';

test('accepts a name with a product noun', () => {
  expect(isProductName('Zephyrix kettle')).toBe(true);
});

test.each(['Checked bag', 'Main Street Garage', 'The Deluxe'])(
  'rejects "%s", which only suggests a category',
  (name) => {
    expect(isProductName(name)).toBe(false);
  },
);
