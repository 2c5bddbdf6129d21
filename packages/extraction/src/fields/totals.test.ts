import { joinLines } from '../../test/fixtures';
import { readPlainText } from '../normalize/plainTextLines';
import { tokenizeLines } from '../tokens/tokenize';
import { findTotals } from './totals';

function readTotals(...texts) {
  return findTotals(tokenizeLines(readPlainText(joinLines(...texts)), 'USD'));
}

test('prefers the order total to a plain total', () => {
  expect(readTotals('Order total $30.00', 'Total $10.00').totalMinor).toBe(3_000);
});

test('uses the last of several plain totals', () => {
  expect(readTotals('Total $30.00', 'Total $10.00', 'Total $30.00').totalMinor).toBe(3_000);
});

test('uses a stated payment when no total is printed', () => {
  expect(readTotals('$30.00 was charged to your card.').totalMinor).toBe(3_000);
});

test('expects the total without its charges when no subtotal is printed', () => {
  const totals = readTotals('Shipping $5.00', 'Coupon -$3.00', 'Tax $2.00', 'Total $34.00');

  expect(totals.expectedSumsMinor[0]).toBe(3_000); // 34 - 5 + 3 - 2
});

test('counts a repeated charge once', () => {
  expect(readTotals('Tax $2.00', 'Total $32.00', 'Tax $2.00').expectedSumsMinor[0]).toBe(3_000);
});

test('does not take a negative card payment for a discount', () => {
  expect(readTotals('Total $30.00', 'Visa -$30.00').expectedSumsMinor).toEqual([3_000]);
});
