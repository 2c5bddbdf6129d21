import { readHtml } from '../normalize/htmlLines';
import { findMerchant } from './merchant';

function findName(sender, html = '') {
  return findMerchant({ sender, subject: '', lines: readHtml(html).lines })?.name;
}

test.each([
  'Larch Goods Customer Service',
  'Orders | Larch Goods',
  'Larch Goods via Square',
  'Mia from Larch Goods',
])('finds the shop in the sender name "%s"', (name) => {
  expect(findName({ name, address: '' })).toBe('Larch Goods');
});

test('uses the registered domain when the sender name is only a role', () => {
  expect(findName({ name: 'No Reply', address: 'a@mail.larch.co.uk' })).toBe('Larch.co.uk');
});

test('does not use the domain of a shop platform', () => {
  expect(findName({ name: '', address: 'a@shopifyemail.com' })).toBeUndefined();
});

test.each([
  ['a logo', '<img alt="Larch Goods logo">'],
  ['a sentence', 'Thank you for shopping at Larch Goods. We are packing your order.'],
  ['a signature', '<p>Welcome<p>The Larch Goods Team'],
  ['a copyright notice', '© 2020-2026 Larch Goods. All rights reserved.'],
])('reads the name from %s when there is no sender', (_, html) => {
  expect(findName(null, html)).toBe('Larch Goods');
});

test.each(['<p>Seller<p>Larch Goods', 'You paid $9.00 USD to Larch Goods'])(
  "returns a payment service's payee from %s",
  (html) => {
    expect(findName({ name: 'PayPal', address: '' }, html)).toBe('Larch Goods');
  },
);
