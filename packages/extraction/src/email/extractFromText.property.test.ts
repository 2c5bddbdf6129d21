import {
  isCalendarDate,
  isCurrencyCode,
  MAX_QUANTITY,
  REVIEW_CONFIDENCE_THRESHOLD,
} from '@inventory/core';
import fc from 'fast-check';

import { buildTable, extractEmail, extractItemTuples } from '../../test/fixtures';

const PARAMETERS = { seed: 20_260_512, numRuns: 200 };
const NESTING_DEPTH = 20_000;

const FRAGMENTS = [
  ...[
    '<table>',
    '<tr>',
    '<td>',
    '</td>',
    '</table>',
    '<br>',
    '<sup>',
    '<del>',
    '<img alt="a">',
    '<style>',
  ],
  ...['Order #', 'Total', 'Subtotal', 'Qty:', 'From:', 'Subject:', 'Desk lamp', '31/02/2026'],
  ...['$', '€', '-', '×', '0', '2', '9.99', '1,299', '...', '\n', '\n', ' ', '\0', '\ud800'],
];
const arbitraryText = fc
  .array(
    fc.oneof(
      { arbitrary: fc.constantFrom(...FRAGMENTS), weight: 9 },
      fc.string({ unit: 'binary' }),
    ),
    { maxLength: 150, size: 'max' },
  )
  .map((fragments) => fragments.join(''));

function expectValidItem({ name, quantity, unitPriceMinor, confidence, reviewReason }) {
  expect(name).toMatch(/^[^\p{Cc}\p{Cs}]+$/u);
  expect(quantity).toBeGreaterThanOrEqual(1);
  expect(quantity).toBeLessThanOrEqual(MAX_QUANTITY);
  expect(String(unitPriceMinor)).toMatch(/^(\d+|null)$/);
  expect(reviewReason !== undefined).toBe(confidence < REVIEW_CONFIDENCE_THRESHOLD);
}

test.each(['text', 'html'])('returns valid results for arbitrary %s', (partName) => {
  const property = fc.property(arbitraryText, (body) => {
    const results = extractEmail({ sender: null, [partName]: body });

    expect(results.length).toBeGreaterThan(0);
    for (const { currency, orderDate, items } of results) {
      expect(isCurrencyCode(currency)).toBe(true);
      expect(orderDate === null || isCalendarDate(orderDate)).toBe(true);
      items.forEach(expectValidItem);
    }
  });

  fc.assert(property, PARAMETERS);
});

test('reads an order inside deeply nested elements', () => {
  const openingTags = fc.array(
    fc.constantFrom('<div>', '<span>', '<b>', '<table><tr><td>', '<ul><li>'),
    { minLength: 1, maxLength: 3 },
  );
  const order = buildTable(['Desk lamp', '$30.00'], ['Total', '$30.00']);
  const property = fc.property(openingTags, (tags) => {
    const html = tags.join('').repeat(NESTING_DEPTH) + order;

    expect(extractItemTuples({ html })).toEqual([['Desk lamp', 1, 3_000]]);
  });

  fc.assert(property, { ...PARAMETERS, numRuns: 4 });
});

test('returns no purchase for a long repetition of one fragment', () => {
  const fragments = fc.constantFrom(' ', ' \n', '1', '1,', '>', '(', 'a@', '<style>{', '<!--', '&');
  const property = fc.property(fragments, (fragment) => {
    const body = fragment.repeat(50_000);

    expect(extractEmail({ subject: body, text: body, html: body })).toMatchObject([
      { isPurchase: false },
    ]);
  });

  fc.assert(property, { ...PARAMETERS, numRuns: 20 });
});

test('recovers unit prices whether a shop prints unit prices or line totals', () => {
  const arbitraryItems = fc.array(
    fc.tuple(fc.integer({ min: 1, max: 9 }), fc.integer({ min: 100, max: 99_999 })),
    { minLength: 1 },
  );
  const formatPrice = (amountMinor) => `$${(amountMinor / 100).toFixed(2)}`;
  const property = fc.property(arbitraryItems, fc.boolean(), (pairs, isUnitPricePrinted) => {
    const items = pairs.map(([quantity, priceMinor], index) => [
      `Lamp L${index}`,
      quantity,
      priceMinor,
    ]);
    const subtotalMinor = pairs.reduce(
      (sum, [quantity, priceMinor]) => sum + quantity * priceMinor,
      0,
    );
    const rows = items.map(([name, quantity, priceMinor]) => [
      name,
      `Qty: ${quantity}`,
      formatPrice(isUnitPricePrinted ? priceMinor : quantity * priceMinor),
    ]);
    const html = buildTable(...rows, ['Subtotal', formatPrice(subtotalMinor)]);

    expect(extractItemTuples({ html })).toEqual(items);
  });

  fc.assert(property, PARAMETERS);
});
