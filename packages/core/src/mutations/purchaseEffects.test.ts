import { randomUUID } from 'node:crypto';
import { buildCreatePurchase, buildPurchase } from '../../test';
import { applyTestMutation, getRejection } from '../../test/applyTestMutation';

describe('createPurchase', () => {
  test('creates active assets with the currency and date of the purchase', () => {
    const mutation = buildCreatePurchase({
      purchase: { currency: 'EUR', orderDate: '2026-03-14' },
    });

    const { upserts } = applyTestMutation(mutation);

    expect(upserts.assets).toMatchObject([
      {
        purchaseId: mutation.purchase.id,
        status: 'active',
        currency: 'EUR',
        purchaseDate: '2026-03-14',
      },
    ]);
  });

  test('stores one category correction for two assets with the same name', () => {
    const asset = { name: 'Stagg EKG', category: 'home', isCategoryCorrected: true };

    const { upserts } = applyTestMutation(buildCreatePurchase({ assets: [asset, asset] }));

    expect(upserts.categoryCorrections).toEqual([{ id: 'stagg ekg', category: 'home' }]);
  });

  test.each([
    ['name', '  '],
    ['name', 'x'.repeat(121)],
    ['unitPriceMinor', -1],
    ['unitPriceMinor', 1.5],
    ['quantity', 1000],
    ['warrantyEndDate', '2027-02-30'],
  ])('rejects an invalid %s and names the field (%#)', (field, value) => {
    const mutation = buildCreatePurchase({ assets: [{ [field]: value }] });

    expect(getRejection(mutation)).toMatchObject({ code: 'invalid_field', field });
  });

  test('rejects a date in the future', () => {
    expect(
      getRejection(buildCreatePurchase({ purchase: { orderDate: '2027-01-09' } })),
    ).toMatchObject({ code: 'date_in_future' });
  });

  test('rejects the ID of an existing purchase', () => {
    const purchase = buildPurchase();

    expect(
      getRejection(buildCreatePurchase({ purchase }), { purchases: [purchase] }),
    ).toMatchObject({ code: 'duplicate_id' });
  });

  test('rejects a photo of an asset outside the purchase', () => {
    const attachments = [
      { kind: 'photo', parentId: randomUUID(), fileId: randomUUID(), contentType: 'image/jpeg' },
    ];

    expect(getRejection(buildCreatePurchase({ attachments }))).toMatchObject({
      code: 'asset_not_found',
    });
  });
});

test('updatePurchase changes only the given fields', () => {
  const purchase = buildPurchase({ merchant: 'REI', transactionId: 'A-1' });

  const { upserts } = applyTestMutation(
    { type: 'updatePurchase', purchaseId: purchase.id, changes: { merchant: 'IKEA' } },
    { purchases: [purchase] },
  );

  expect(upserts.purchases).toEqual([{ ...purchase, merchant: 'IKEA' }]);
});
