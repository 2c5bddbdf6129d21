import { buildAsset } from '../../test';
import { listHoldings } from './holdings';
import { calculateValueChange } from './valueChange';

function calculateWeeklyChange(assetOverrides) {
  const asset = buildAsset({ unitPriceMinor: 100_000, ...assetOverrides });
  return calculateValueChange(
    listHoldings({ assets: [asset], snapshots: [] }),
    { baselineDate: '2027-01-01', endDate: '2027-01-08' },
    { homeCurrency: 'USD', exchangeRates: null },
  );
}

test('attributes an asset bought in the period to purchases', () => {
  const change = calculateWeeklyChange({ category: 'jewelry', purchaseDate: '2027-01-02' });

  expect(change).toMatchObject({
    totalChangeMinor: 100_000,
    purchasesMinor: 100_000,
    revaluationMinor: 0,
  });
});

test('does not count an older asset that was imported in the period as a purchase', () => {
  const change = calculateWeeklyChange({
    purchaseDate: '2027-01-01',
    createdAt: '2027-01-05T12:00:00.000Z',
  });

  expect(change.purchasesMinor).toBe(0);
});

test('attributes the value of an asset sold in the period to disposals', () => {
  const change = calculateWeeklyChange({
    category: 'jewelry',
    status: 'sold',
    saleDate: '2027-01-08',
    saleTotalMinor: 1,
  });

  expect(change).toMatchObject({
    totalChangeMinor: -100_000,
    disposalsMinor: -100_000,
    revaluationMinor: 0,
  });
});

test('attributes depreciation to revaluation', () => {
  const change = calculateWeeklyChange({ category: 'electronics', purchaseDate: '2027-01-01' });

  expect(change.revaluationMinor).toBe(-550); // 100_000 * (0.75 ** (7 / 365.25) - 1)
});
