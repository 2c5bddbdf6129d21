import { buildAsset } from '@inventory/core/test';
import { listEndingWarranties } from './endingWarranties';

const TODAY = '2027-01-08';

test('lists the warranties that end from today to day 30, the earliest first', () => {
  const assets = ['2027-02-08', '2027-02-07', '2027-01-08', '2027-01-07', null].map(
    (warrantyEndDate) => buildAsset({ warrantyEndDate }),
  );

  expect(listEndingWarranties(assets, TODAY)).toMatchObject([
    { remainingDayCount: 0 },
    { remainingDayCount: 30 },
  ]);
});

test('omits a sold asset', () => {
  const asset = buildAsset({ status: 'sold', warrantyEndDate: '2027-01-20' });

  expect(listEndingWarranties([asset], TODAY)).toEqual([]);
});
