import { readPlainText } from '../normalize/plainTextLines';
import { findOrderNature } from './orderNature';

test.each([
  ['a known ride service', 'services', 'Uber', ''],
  ['a shop whose name starts like a service', 'unknown', 'Bolt Depot', ''],
  ['a receipt with a tip', 'likelyServices', 'Larch', 'Tip $2.00'],
  ['one mention of a subscription', 'unknown', 'Larch', 'Manage your subscription'],
  ['an order with shipping', 'shippedGoods', 'Larch', 'Shipping $2.00'],
])('classifies %s as %s', (_, expectedNature, merchant, text) => {
  expect(findOrderNature(['Zephyrix'], { merchant, lines: readPlainText(text) })).toBe(
    expectedNature,
  );
});

test('an email whose subject names a service is likely for services', () => {
  const context = { merchant: null, lines: [], subject: 'Your booking is confirmed' };

  expect(findOrderNature(['Adult'], context)).toBe('likelyServices');
});

test.each([
  ['Zephyrix', 'likelyServices'],
  ['Desk lamp', 'unknown'],
])('classifies an email with a service and "%s" as %s', (name, expectedNature) => {
  const context = { merchant: null, lines: [], subject: 'Your receipt' };

  expect(findOrderNature(['Web hosting', name], context)).toBe(expectedNature);
});
