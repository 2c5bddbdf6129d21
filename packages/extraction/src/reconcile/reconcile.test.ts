import { reconcileItems } from './reconcile';

function buildRow(name, quantity, amountsMinor, discountMinor = 0) {
  const prices = amountsMinor.map((amountMinor) => ({ amountMinor, basis: null }));
  return { name, quantity, prices, discountMinor };
}

function buildTotals({ subtotalMinor = null, totalMinor = null }) {
  const expectedSumsMinor = [subtotalMinor, totalMinor].filter((amount) => amount !== null);
  return { subtotalMinor, totalMinor, isCheckedOut: true, expectedSumsMinor };
}

function listUnitPrices(rows, totals) {
  return reconcileItems([rows], buildTotals(totals)).items.map((item) => item.unitPriceMinor);
}

test('reads an amount as a unit price when the subtotal is its multiple', () => {
  expect(listUnitPrices([buildRow('Mug', 2, [900])], { subtotalMinor: 1_800 })).toEqual([900]);
});

test('reads an amount as a line total when the subtotal equals it', () => {
  expect(listUnitPrices([buildRow('Mug', 2, [900])], { subtotalMinor: 900 })).toEqual([450]);
});

test.each([[[900, 700]], [[700, 900]]])('selects the price paid from %j', (amountsMinor) => {
  expect(listUnitPrices([buildRow('Mug', 1, amountsMinor)], { subtotalMinor: 700 })).toEqual([700]);
});

test('subtracts a line discount that the price does not include', () => {
  expect(listUnitPrices([buildRow('Mug', 1, [900], 200)], { subtotalMinor: 700 })).toEqual([700]);
});

test('does not subtract a line discount that the price includes', () => {
  expect(listUnitPrices([buildRow('Mug', 1, [700], 200)], { subtotalMinor: 700 })).toEqual([700]);
});

test('leaves out advertised rows around the rows that add up', () => {
  const rows = [
    buildRow('Banner', null, [5_000]),
    buildRow('Mug', 1, [900]),
    buildRow('Vase', null, [400]),
  ];

  expect(listUnitPrices(rows, { subtotalMinor: 900 })).toEqual([900]);
});

test('never leaves out a row with a quantity to reach the subtotal', () => {
  const rows = [buildRow('Mug', 1, [900]), buildRow('Vase', 1, [400])];

  expect(listUnitPrices(rows, { subtotalMinor: 900 })).toEqual([900, 400]);
});

test('returns no items when rows without quantities cost far more than the order', () => {
  expect(listUnitPrices([buildRow('Television', null, [50_000])], { totalMinor: 900 })).toEqual([]);
});

test.each([
  ['exact', { subtotalMinor: 1_000 }],
  ['plausible', { totalMinor: 1_080 }],
  ['mismatch', { subtotalMinor: 1_080 }],
  ['mismatch', { totalMinor: 2_000 }],
  ['unverified', {}],
])('reports %s for an item of 1000 against %j', (expectedAgreement, totals) => {
  const { agreement } = reconcileItems([[buildRow('Mug', 1, [1_000])]], buildTotals(totals));

  expect(agreement).toBe(expectedAgreement);
});
