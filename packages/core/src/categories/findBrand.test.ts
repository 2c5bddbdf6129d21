import { findBrand } from './findBrand';

test.each([
  ['SONY WH-1000XM5', 'Sony'],
  ['black+decker drill', 'Black & Decker'],
  ['KARCHER K5', 'Kärcher'],
])('returns the display spelling of the brand in "%s"', (text, expectedBrand) => {
  expect(findBrand(text)).toBe(expectedBrand);
});

test('returns the first of several brands', () => {
  expect(findBrand('Anker charger for Samsung phones')).toBe('Anker');
});

test('returns null when a brand is only part of a word', () => {
  expect(findBrand('Pineapple slicer')).toBeNull();
});

test('finds a specialist brand', () => {
  expect(findBrand('playmobil farm')).toBe('Playmobil');
});
