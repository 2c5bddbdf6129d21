import { describeRejection } from './describeRejection';

test.each([
  {
    mutation: { type: 'sellAsset' },
    code: 'asset_not_active',
    expectedText: 'Couldn’t mark “Tent” as sold. It was already sold or removed on another device.',
  },
  {
    mutation: { type: 'createPurchase', assets: [{}, {}, {}] },
    code: 'invalid_field',
    expectedText: 'Couldn’t add “Tent” and 2 more. One of the details wasn’t accepted.',
  },
  {
    mutation: { type: 'updateAssets', assetIds: ['first', 'second'] },
    code: 'invalid_field',
    expectedText: 'Couldn’t save your changes to 2 items. One of the details wasn’t accepted.',
  },
])(
  'names the items and the reason of a rejected $mutation.type',
  ({ mutation, code, expectedText }) => {
    expect(describeRejection({ mutation, assetName: 'Tent', rejection: { code } })).toBe(
      expectedText,
    );
  },
);
