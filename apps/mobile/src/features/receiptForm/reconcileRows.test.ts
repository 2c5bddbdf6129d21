import { EMPTY_ROW } from './receiptRows';
import { reconcileRows } from './reconcileRows';

// 2 * 1500 + 400 = 3400
const ROWS = [
  { ...EMPTY_ROW, quantity: 2, unitPrice: { amountMinor: 1500, currency: 'JPY' } },
  { ...EMPTY_ROW, isIncluded: false, unitPrice: { amountMinor: 400, currency: 'JPY' } },
];

function reconcileWithPrintedAmounts(printedAmounts, currency = 'JPY') {
  const result = { currency: 'JPY', subtotalMinor: null, totalMinor: null, ...printedAmounts };
  return reconcileRows(ROWS, currency, result);
}

test('counts excluded rows, because they are on the receipt', () => {
  expect(reconcileWithPrintedAmounts({ subtotalMinor: 3400 })).toMatchObject({
    differenceMinor: 0,
  });
});

test('matches the total when the prices include tax', () => {
  const reconciliation = reconcileWithPrintedAmounts({ subtotalMinor: 3091, totalMinor: 3400 });

  expect(reconciliation).toMatchObject({ printedField: 'total', differenceMinor: 0 });
});

test('reports the difference from the subtotal when neither amount matches', () => {
  const reconciliation = reconcileWithPrintedAmounts({ subtotalMinor: 4000, totalMinor: 4400 });

  expect(reconciliation).toMatchObject({ printedField: 'subtotal', differenceMinor: -600 });
});

test('retains the printed numbers when the currency is corrected', () => {
  expect(reconcileWithPrintedAmounts({ totalMinor: 3400 }, 'CNY')).toMatchObject({
    printedAmount: { amountMinor: 340_000, currency: 'CNY' },
    differenceMinor: 0,
  });
});

test('has no result when no amount was read', () => {
  expect(reconcileWithPrintedAmounts({})).toBeUndefined();
});
