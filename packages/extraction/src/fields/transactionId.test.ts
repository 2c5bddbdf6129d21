import { findTransactionId } from './transactionId';

test.each([
  ['Order #LG-1042 confirmed', 'LG-1042'],
  ['Your order number is 1042.', '1042'],
  ['Order received - LG1042', 'LG1042'],
  ['Order No.1042', '1042'],
  ['Order number: 77', '77'],
  ['Bestellnr. 302-1111111-2222222', '302-1111111-2222222'],
  ['Commande n°9AB12', '9AB12'],
  ['Order: KXQWRTZPL placed today', 'KXQWRTZPL'],
  ['Thanks for shopping with us (#1042)', '1042'],
])('finds the ID in "%s"', (text, expectedId) => {
  expect(findTransactionId([text])).toBe(expectedId);
});

test.each(['Order 1 of 2', 'Order 2026-05-03', 'Your order: CONFIRMED', 'Invoice 120.00'])(
  'finds no ID in "%s"',
  (text) => {
    expect(findTransactionId([text])).toBeNull();
  },
);

test('finds an ID on the line after its label', () => {
  expect(findTransactionId(['Order number', '1042'])).toBe('1042');
});

test("prefers a shop's order number to its invoice number", () => {
  expect(findTransactionId(['Invoice 9001', 'Order 1042'])).toBe('1042');
});

test("prefers a payment service's transaction number", () => {
  expect(findTransactionId(['Order 1042', 'Transaction ID: 7XK55'], true)).toBe('7XK55');
});

test('does not take an exclamation for the label of the next line', () => {
  expect(findTransactionId(['Thanks for your order!', '24/7 support', 'Order #1042'])).toBe('1042');
});

test.each([
  ['#a7Bc', 'a7Bc'],
  ['ID: x1042', 'x1042'],
])('finds an unlabelled ID on the line "%s"', (text, expectedId) => {
  expect(findTransactionId(['Receipt', text])).toBe(expectedId);
});
