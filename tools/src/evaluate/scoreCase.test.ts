import { calculateMetrics } from './metrics';
import { scoreCase } from './scoreCase';

const EXPECTED_ITEM = { name: 'Brass desk lamp', price: '30.00', quantity: 2, physical: true };

function buildItem(overrides = {}) {
  return {
    name: 'Desk lamp',
    unitPriceMinor: 3_000,
    quantity: 2,
    isPhysical: true,
    confidence: 0.95,
    ...overrides,
  };
}

function scoreItems(items, expectedItem = EXPECTED_ITEM) {
  return scoreCase({ isPurchase: true, items: [expectedItem] }, [
    { isPurchase: true, merchant: null, currency: 'USD', items },
  ]);
}

test('matches an item that shares half of the words of the shorter name', () => {
  expect(scoreItems([buildItem({ name: 'Table lamp' })]).matchedItems).toHaveLength(1);
});

test.each([{ name: 'Mug' }, { unitPriceMinor: 1_500 }, { quantity: 1 }, { isPhysical: false }])(
  'does not match an item with %j',
  (overrides) => {
    expect(scoreItems([buildItem(overrides)]).matchedItems).toEqual([]);
  },
);

test('merges rows with the same name and price before matching', () => {
  expect(
    scoreItems([buildItem({ quantity: 1 }), buildItem({ quantity: 1 })]).matchedItems,
  ).toHaveLength(1);
});

test('does not score a price that the document does not show', () => {
  expect(scoreItems([buildItem()], { ...EXPECTED_ITEM, price: null }).matchedItems).toHaveLength(1);
});

test('compares merchants without case, punctuation and suffixes', () => {
  const { fields } = scoreCase({ isPurchase: true, merchant: 'Larch, Inc.' }, [
    { isPurchase: true, merchant: 'LARCH.com', currency: 'USD', items: [] },
  ]);

  expect(fields).toEqual([{ name: 'merchant', isCorrect: true }]);
});

test('calculates F1 from matched, unexpected and missed items', () => {
  const [itemF1] = calculateMetrics([scoreItems([buildItem(), buildItem({ name: 'Mug' })])]);

  expect(itemF1).toEqual({ name: 'Item F1', numerator: 2, denominator: 3 }); // 2 * 1 / (2 * 1 + 1 + 0)
});
