import { findChargeKind, findSummaryKind } from './summaryLabel';

test.each([
  ['Subtotal (3 items):', 'subtotal'],
  ['Total before tax', 'subtotal'],
  ['Gesamtsumme (netto)', 'subtotal'],
  ['Total incl. VAT', 'total'],
  ['Montant total TTC', 'grandTotal'],
  ['Total savings', 'discount'],
  ['Shipping tax', 'tax'],
  ['Gastos de envío', 'shipping'],
])('classifies "%s" as %s', (label, expectedKind) => {
  expect(findSummaryKind(label)).toBe(expectedKind);
});

test('does not classify a name that starts with a label', () => {
  expect(findSummaryKind('Total Body Rowing Machine')).toBeUndefined();
});

test('recognizes a charge with unknown words', () => {
  expect(findChargeKind('Zephyrix shipping')).toBe('shipping');
});

test('recognizes a masked card number as a payment', () => {
  expect(findChargeKind('Zephyrix ****1234')).toBe('payment');
});

test('does not take a product for a charge', () => {
  expect(findChargeKind('Shipping label printer')).toBeUndefined();
});
