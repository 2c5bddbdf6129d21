import { buildPurchase } from '../../test';
import { findSimilarPurchase } from './possibleDuplicates';

const purchase = buildPurchase({ totalMinor: 5_400, orderDate: '2026-01-08' });

test('finds the other purchase with the same total 3 days earlier', () => {
  const expectedPurchase = buildPurchase({ totalMinor: 5_400, orderDate: '2026-01-05' });

  expect(findSimilarPurchase([purchase, expectedPurchase], purchase)).toBe(expectedPurchase);
});

test.each([{ orderDate: '2026-01-04' }, { totalMinor: 5_401 }, { currency: 'EUR' }])(
  'ignores a purchase with %j',
  (overrides) => {
    const otherPurchase = { ...purchase, id: 'other', ...overrides };

    expect(findSimilarPurchase([otherPurchase], purchase)).toBeUndefined();
  },
);
