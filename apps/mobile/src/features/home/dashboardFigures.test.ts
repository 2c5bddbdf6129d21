import { listHoldings } from '@inventory/core';
import { buildAsset } from '@inventory/core/test';
import { calculateChartPoints, calculateWeeklyChange, listRecentAssets } from './dashboardFigures';

function buildInput(...assetOverrides) {
  const assets = assetOverrides.map((overrides) =>
    buildAsset({ category: 'jewelry', ...overrides }),
  );
  return {
    assets,
    holdings: listHoldings({ assets, snapshots: [] }),
    today: '2027-01-08',
    conversion: { homeCurrency: 'USD', exchangeRates: null },
  };
}

test('counts the purchases of the last 7 days as new', () => {
  const input = buildInput(
    { unitPriceMinor: 100, purchaseDate: '2027-01-01' },
    { unitPriceMinor: 20, purchaseDate: '2027-01-02' },
  );

  expect(calculateWeeklyChange(input).purchasesMinor).toBe(20);
});

test('charts the 52 weeks that end today', () => {
  const points = calculateChartPoints(
    buildInput({ unitPriceMinor: 500, purchaseDate: '2026-06-01' }),
  );

  expect([points.at(0), points.at(-1)]).toEqual([
    { date: '2026-01-09', valueMinor: 0 },
    { date: '2027-01-08', valueMinor: 500 },
  ]);
});

test('charts every fourth week up to today for more than 2,000 assets', () => {
  const points = calculateChartPoints(buildInput(...Array(2_001).fill({})));

  expect(points.slice(-2).map(({ date }) => date)).toEqual(['2026-12-11', '2027-01-08']);
});

test('lists the five most recently created assets, newest first', () => {
  const assets = [3, 1, 6, 2, 5, 4].map((day) =>
    buildAsset({ name: `Day ${day}`, createdAt: `2027-01-0${day}T12:00:00.000Z` }),
  );

  const names = listRecentAssets(assets).map(({ name }) => name);

  expect(names).toEqual(['Day 6', 'Day 5', 'Day 4', 'Day 3', 'Day 2']);
});

test('omits an asset in review from the recent assets', () => {
  expect(listRecentAssets([buildAsset({ status: 'pending_review' })])).toEqual([]);
});
