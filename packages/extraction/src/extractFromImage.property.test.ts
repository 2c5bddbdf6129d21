import {
  CAPTURE_MODES,
  isCurrencyCode,
  MAX_AMOUNT_MINOR,
  quantitySchema,
  type ExtractedItem,
} from '@inventory/core';
import fc from 'fast-check';

import { buildReceiptPage } from '../test/receiptFixtures';
import { extractFromImage } from './extractFromImage';

const PARAMETERS = { seed: 20_260_514, numRuns: 200 };
const OPTIONS = { homeCurrency: 'USD' };

const FRAGMENTS = [
  ...[
    'TOTAL',
    'SUBTOTAL',
    'CASH',
    'CHANGE',
    'VOID',
    'Discount',
    'DESK LAMP',
    'Qty:',
    'S/N',
    'SONY',
  ],
  ...[
    '$',
    '¥',
    '-',
    '@',
    'x',
    '0',
    '2',
    '0.00',
    '9.99',
    '999999999999.99',
    '02/31/26',
    '\ud800',
    '',
    '|',
    '|',
  ],
];
const arbitraryRow = fc
  .array(fc.oneof({ arbitrary: fc.constantFrom(...FRAGMENTS), weight: 12 }, fc.string()), {
    maxLength: 6,
  })
  .map((fragments) => fragments.join(' '));
const arbitraryPixels = fc.nat({ max: 300 });
const arbitraryLines = fc.oneof(
  fc
    .array(arbitraryRow, { maxLength: 40, size: 'max' })
    .map((rows) => buildReceiptPage(rows).lines),
  fc.array(
    fc.record({
      text: arbitraryRow,
      x: arbitraryPixels,
      y: arbitraryPixels,
      width: arbitraryPixels,
      height: arbitraryPixels,
    }),
  ),
);

function isStorable({ quantity, unitPriceMinor }: ExtractedItem) {
  const amountMinor = unitPriceMinor ?? 0;
  const isValidAmount =
    Number.isInteger(amountMinor) && amountMinor >= 0 && amountMinor <= MAX_AMOUNT_MINOR;
  return isValidAmount && !quantitySchema.validate(quantity).error;
}

describe.each(CAPTURE_MODES)('%s mode', (mode) => {
  function extractLines(lines) {
    return extractFromImage(
      { mode, page: { width: 600, height: 1200, lines }, labels: [] },
      OPTIONS,
    );
  }

  test('returns a storable result for arbitrary text and boxes', () => {
    const property = fc.property(arbitraryLines, (lines) => {
      const { currency, items } = extractLines(lines);

      expect(isCurrencyCode(currency)).toBe(true);
      expect(items.filter((item) => !isStorable(item))).toEqual([]);
    });

    fc.assert(property, PARAMETERS);
  });

  test.each(['1', '1 ', 'a.', 'A-1', '( '])(
    'finishes on long lines that repeat "%s"',
    (fragment) => {
      const { lines } = buildReceiptPage(Array(20).fill(fragment.repeat(300)));

      expect(extractLines(lines).items).toEqual([]);
    },
  );
});
