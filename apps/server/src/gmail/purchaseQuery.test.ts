import { matchesQuery } from '@inventory/fakes/google/searchQuery';
import { createPurchaseQuery } from './purchaseQuery';

function matchesPurchaseQuery(subject, labelIds = ['INBOX']) {
  return matchesQuery({ subject, labelIds, receivedAt: new Date() }, createPurchaseQuery(null));
}

test.each([
  'Your order has been received',
  'Ihre Bestellbestätigung',
  'Merci pour votre commande',
  'Confirmación de tu pedido',
  'Conferma dell’ordine',
  'Bedankt voor je bestelling',
  'Your refund is on its way',
])('matches the subject "%s"', (subject) => {
  expect(matchesPurchaseQuery(subject)).toBe(true);
});

test("matches any subject in Gmail's purchases category", () => {
  expect(matchesPurchaseQuery('Thank you, Sam', ['CATEGORY_PURCHASES'])).toBe(true);
});

test.each(['SENT', 'DRAFT'])('excludes a message with the label %s', (labelId) => {
  expect(matchesPurchaseQuery('Fwd: Your order', [labelId])).toBe(false);
});

test('gives the start of the period in epoch seconds', () => {
  expect(createPurchaseQuery('2026-01-01T00:00:00.500Z')).toMatch(/ after:1767225600$/);
});
