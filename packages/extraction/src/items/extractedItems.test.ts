import { REVIEW_CONFIDENCE_THRESHOLD } from '@inventory/core';

import { createExtractedItems } from './extractedItems';

function createItem(overrides, agreement = 'exact') {
  const item = {
    name: 'Desk lamp',
    quantity: 1,
    unitPriceMinor: 900,
    isLikelyCharge: false,
    ...overrides,
  };
  return createExtractedItems({ agreement, items: [item] }, { merchant: null, lines: [] })[0];
}

test.each(['exact', 'plausible'])('an item with %s agreement needs no review', (agreement) => {
  const item = createItem({}, agreement);

  expect(item.confidence).toBeGreaterThanOrEqual(REVIEW_CONFIDENCE_THRESHOLD);
  expect(item.reviewReason).toBeUndefined();
});

test.each([
  ['total_mismatch', {}, 'mismatch'],
  ['low_confidence', {}, 'unverified'],
  ['low_confidence', { isLikelyCharge: true }, 'exact'],
  ['low_confidence', { name: 'Security camera (annual)' }, 'exact'],
  ['low_confidence', { name: 'Larch Care for laptops' }, 'exact'],
  ['missing_price', { unitPriceMinor: null }, 'mismatch'],
  ['unknown_category', { name: 'Zephyrix' }, 'exact'],
])('gives the review reason %s to %j with %s agreement', (expectedReason, overrides, agreement) => {
  const item = createItem(overrides, agreement);

  expect(item.confidence).toBeLessThan(REVIEW_CONFIDENCE_THRESHOLD);
  expect(item.reviewReason).toBe(expectedReason);
});

test.each(['Purchase amount', 'Larch Goods order #1042'])(
  'omits the placeholder row "%s"',
  (name) => {
    expect(createItem({ name })).toBeUndefined();
  },
);

test('sets the brand that starts the name', () => {
  expect(createItem({ name: 'Sony headphones' }).brand).toBe('Sony');
});

test('does not set the brand that an accessory is for', () => {
  expect(createItem({ name: 'Case for Sony headphones' }).brand).toBeUndefined();
});
