import { readPlainText } from '../normalize/plainTextLines';
import { resolveCurrency } from './currency';

function resolveText(text, hints) {
  return resolveCurrency(readPlainText(text), hints);
}

test.each([
  ['$5.00', 'CAD'],
  ['50 kr', 'NOK'],
  ['¥500', 'CNY'],
])('resolves %s to the home currency %s', (text, homeCurrency) => {
  expect(resolveText(text, { homeCurrency })).toBe(homeCurrency);
});

test('prefers a code in the document to the home currency', () => {
  expect(resolveText('$4.00\n$1.00\n$5.00 AUD', { homeCurrency: 'CAD' })).toBe('AUD');
});

test("prefers the sender's country to the home currency", () => {
  expect(resolveText('50 kr', { homeCurrency: 'NOK', senderAddress: 'a@shop.dk' })).toBe('DKK');
});

test("uses a symbol's most common currency when the home currency has another symbol", () => {
  expect(resolveText('$5.00', { homeCurrency: 'EUR' })).toBe('USD');
});

test('uses the home currency when no mark is printed', () => {
  expect(resolveText('Total 5.00', { homeCurrency: 'GBP' })).toBe('GBP');
});

test('ignores a code inside a product name', () => {
  expect(resolveText('CAD workstation $900.00', { homeCurrency: 'USD' })).toBe('USD');
});
