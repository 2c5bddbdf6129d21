import { buildAsset } from '../../test';
import { calculateSpendingTimeline, listSpendingAssets } from './spendingPeriod';

const TODAY = '2027-01-08';

function listIntervalAmounts(period, ...assetOverrides) {
  const assets = assetOverrides.map((overrides) => buildAsset(overrides));
  const conversion = { homeCurrency: 'USD', exchangeRates: null };
  const { intervals } = calculateSpendingTimeline(assets, period, TODAY, conversion);
  return intervals.map(({ key, total }) => [key, total.amountMinor]);
}

test.each([
  [3, ['2026-11-01']],
  [12, ['2026-02-01', '2026-10-31', '2026-11-01']],
  ['all_time', ['2026-01-31', '2026-02-01', '2026-10-31', '2026-11-01']],
])('the period %s includes the purchase dates %j', (period, expectedDates) => {
  const dates = ['2026-01-31', '2026-02-01', '2026-10-31', '2026-11-01'];
  const assets = dates.map((purchaseDate) => buildAsset({ purchaseDate }));

  const periodAssets = listSpendingAssets(assets, period, TODAY);

  expect(periodAssets.map(({ purchaseDate }) => purchaseDate)).toEqual(expectedDates);
});

test('includes the months with no spending', () => {
  expect(listIntervalAmounts(3, { purchaseDate: '2026-12-31', unitPriceMinor: 500 })).toEqual([
    ['2026-11-01', 0],
    ['2026-12-01', 500],
    ['2027-01-01', 0],
  ]);
});

test('charts 2 at 1.00 and 5 at 5.00 as 27.00', () => {
  const amounts = listIntervalAmounts(
    3,
    { purchaseDate: TODAY, quantity: 2, unitPriceMinor: 100 },
    { purchaseDate: TODAY, quantity: 5, unitPriceMinor: 500 },
  );

  expect(amounts.at(-1)).toEqual(['2027-01-01', 2_700]);
});

test('totals by month for up to 24 months', () => {
  expect(listIntervalAmounts('all_time', { purchaseDate: '2025-02-01' })).toHaveLength(24);
});

test('totals by year beyond 24 months', () => {
  expect(
    listIntervalAmounts('all_time', { purchaseDate: '2025-01-31', unitPriceMinor: 500 }),
  ).toEqual([
    ['2025-01-01', 500],
    ['2026-01-01', 0],
    ['2027-01-01', 0],
  ]);
});

test('extends the timeline to a purchase that is dated after today', () => {
  const amounts = listIntervalAmounts(3, { purchaseDate: '2027-02-01', unitPriceMinor: 500 });

  expect(amounts.at(-1)).toEqual(['2027-02-01', 500]);
});
