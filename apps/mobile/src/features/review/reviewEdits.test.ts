import { buildAsset } from '@inventory/core/test';
import { createReturnEdit } from './reviewEdits';

function createReturnMutations(overrides) {
  return createReturnEdit(buildAsset(overrides), '2027-01-08', 'split-asset-id').mutations;
}

test('returns the whole quantity', () => {
  expect(createReturnMutations({ quantity: 3 })).toMatchObject([
    { type: 'removeAsset', quantity: 3 },
  ]);
});

test('never dates a return before the purchase', () => {
  expect(createReturnMutations({ purchaseDate: '2027-01-09' })).toMatchObject([
    { removalDate: '2027-01-09' },
  ]);
});

test('discards a returned asset that has no price', () => {
  expect(createReturnMutations({ unitPriceMinor: null })).toMatchObject([{ decision: 'discard' }]);
});
