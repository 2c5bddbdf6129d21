import { buildAsset } from '../../test';
import { applyTestMutation, getRejection } from '../../test/applyTestMutation';

const asset = buildAsset({ status: 'pending_review', reviewReason: 'low_confidence' });

function buildReview(decision) {
  return { type: 'reviewAssets', assetIds: [asset.id], decision };
}

test.each([
  ['accept', 'pending_review', 'active'],
  ['discard', 'pending_review', 'discarded'],
  ['reopen', 'active', 'pending_review'],
  ['reopen', 'discarded', 'pending_review'],
])('%s changes the status from %s to %s', (decision, status, expectedStatus) => {
  const { upserts } = applyTestMutation(buildReview(decision), { assets: [{ ...asset, status }] });

  expect(upserts.assets).toMatchObject([{ status: expectedStatus }]);
});

test('discard skips an asset that another device accepted', () => {
  const { upserts } = applyTestMutation(buildReview('discard'), {
    assets: [{ ...asset, status: 'active' }],
  });

  expect(upserts.assets).toEqual([]);
});

test.each([
  ['unitPriceMinor', 'missing_price'],
  ['purchaseDate', 'missing_date'],
])('accept rejects an asset without %s', (field, code) => {
  expect(
    getRejection(buildReview('accept'), { assets: [{ ...asset, [field]: null }] }),
  ).toMatchObject({ code });
});
