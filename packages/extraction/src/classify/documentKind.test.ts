import { readPlainText } from '../normalize/plainTextLines';
import { classifyDocument } from './documentKind';

function classifyBody(text) {
  return classifyDocument('Order 1042', readPlainText(text));
}

test.each([
  ['Thanks for your order', 'purchase'],
  ['Ihre Bestellbestätigung', 'purchase'],
  ['Confirmation de votre commande', 'purchase'],
  ['Hemos recibido tu pedido', 'purchase'],
  ['Grazie per il tuo ordine', 'purchase'],
  ['Bedankt voor je bestelling', 'purchase'],
  ['Your order has shipped and will arrive soon', 'other'],
  ['Votre commande a été expédiée', 'other'],
  ['How was your purchase?', 'other'],
  ['You left something in your cart', 'other'],
  ['Your receipt for a refund', 'reversal'],
  ['Deine Bestellung wurde storniert', 'reversal'],
  ['Spring arrivals', 'unknown'],
])('classifies the subject "%s" as %s', (subject, expectedKind) => {
  expect(classifyDocument(subject, [])).toBe(expectedKind);
});

test('ignores a product name quoted in the subject', () => {
  expect(classifyDocument('Ordered: "Cancelled Plans Mug"', [])).toBe('purchase');
});

test('ignores a shipment that is only promised', () => {
  expect(classifyBody('Thanks for your order. We will write when it has shipped.')).toBe(
    'purchase',
  );
});

test('prefers a shipment to the thanks before it', () => {
  expect(classifyBody('Thanks for your order.\nYour items have shipped.')).toBe('other');
});

test('classifies a message with a tracking number as other', () => {
  expect(classifyBody('Thanks for your order.\nTracking number: 1Z0042')).toBe('other');
});

test('ignores numbers and adverbs inside a statement', () => {
  expect(classifyBody('Your order LG-1042 is now on its way')).toBe('other');
});

test('does not read a cancel link as a cancellation', () => {
  expect(classifyBody('Thanks for your order\nOrder 1042 Cancel')).toBe('purchase');
});

test('finds a cancellation after a negated clause', () => {
  expect(classifyBody('We could not charge your card, so the order was cancelled.')).toBe(
    'reversal',
  );
});

test('ignores the steps of a progress indicator', () => {
  expect(classifyBody('Order placed\nOn its way\nDelivered')).toBe('purchase');
});

test('a leading condition applies to every clause of its sentence', () => {
  expect(classifyBody('Thanks for your order. Once packed, your order is on its way.')).toBe(
    'purchase',
  );
});

test('classifies a message that states nothing by its tracking button', () => {
  expect(classifyBody('Good things are coming\nTrack package')).toBe('other');
});

test.each([
  ['We have cancelled your order.\nDesk lamp $30.00', 'reversal'],
  ['Your order has shipped.\nTracking number: 1Z0042', 'other'],
  ['Desk lamp $30.00\nYour refund takes five days.', 'purchase'],
  ['How was your visit?\nDesk lamp $30.00', 'purchase'],
])('classifies %j below the subject "Your receipt" as %s', (text, expectedKind) => {
  expect(classifyDocument('Your receipt', readPlainText(text))).toBe(expectedKind);
});

test('a tracking button makes a stated purchase unknown', () => {
  expect(classifyBody('Thanks for your order\nTrack package')).toBe('unknown');
});

test('a headline that contradicts a one-word subject makes the message unknown', () => {
  expect(classifyDocument('Confirmation', readPlainText('You made a sale!'))).toBe('unknown');
});

test('ignores a shipping confirmation that a purchase announces', () => {
  expect(classifyBody('Thanks for your order. A shipping confirmation follows.')).toBe('purchase');
});

test('classifies a message that opens with "Shipping confirmation" as other', () => {
  expect(classifyBody('Shipping confirmation\nThanks for your order.')).toBe('other');
});

test.each(['An update on order 1042', 'Happy with it?'])(
  'the subject "%s" makes a stated purchase unknown',
  (subject) => {
    expect(classifyDocument(subject, readPlainText('Thanks for your order'))).toBe('unknown');
  },
);

test('classifies an update that states nothing as other', () => {
  expect(classifyDocument('Order status', readPlainText('Desk lamp $30.00'))).toBe('other');
});
