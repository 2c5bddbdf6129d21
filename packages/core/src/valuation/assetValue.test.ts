import { buildAsset } from '../../test';
import { calculateAssetValue } from './assetValue';

const laptop = buildAsset({
  category: 'electronics',
  unitPriceMinor: 100_000,
  purchaseDate: '2026-01-08',
});

describe('depreciation', () => {
  // 100_000 * (1 - annualRate) ** (365 / 365.25)
  test.each([
    ['electronics', 75_015],
    ['vehicle', 85_009],
    ['clothing', 60_021],
    ['books', 80_012],
    ['home', 85_009],
    ['jewelry', 100_000],
  ])('values %s bought for 100_000 at %i after one year', (category, expectedValueMinor) => {
    const value = calculateAssetValue({ ...laptop, category }, '2027-01-08');

    expect(value).toMatchObject({ basis: 'depreciation', unitValueMinor: expectedValueMinor });
  });

  test('stops at the floor of the category', () => {
    const value = calculateAssetValue(laptop, '2046-01-08');

    expect(value.unitValueMinor).toBe(5_000); // 100_000 * 0.05
  });

  test('does not exceed the price before the purchase date', () => {
    expect(calculateAssetValue(laptop, '2026-01-07').unitValueMinor).toBe(100_000);
  });

  test('multiplies the rounded unit value by the quantity', () => {
    const value = calculateAssetValue({ ...laptop, quantity: 3 }, '2027-01-08');

    expect(value.totalValueMinor).toBe(225_045); // 3 * 75_015
  });
});

describe('market price', () => {
  const cappedLaptop = { ...laptop, marketPriceMinor: 60_000, marketPriceDate: '2027-01-01' };

  test('caps the value on day 30', () => {
    expect(calculateAssetValue(cappedLaptop, '2027-01-31')).toMatchObject({
      basis: 'market_cap',
      unitValueMinor: 60_000,
    });
  });

  test('stops applying on day 31', () => {
    expect(calculateAssetValue(cappedLaptop, '2027-02-01').basis).toBe('depreciation');
  });

  test('never raises the value above depreciation', () => {
    const value = calculateAssetValue({ ...cappedLaptop, marketPriceMinor: 90_000 }, '2027-01-08');

    expect(value).toMatchObject({ basis: 'market_cap', unitValueMinor: 75_015 });
  });

  test('does not apply to an asset with a manual value', () => {
    const value = calculateAssetValue({ ...cappedLaptop, manualValueMinor: 120_000 }, '2027-01-08');

    expect(value).toMatchObject({ basis: 'manual', unitValueMinor: 120_000 });
  });
});

test('a manual value of 0 applies', () => {
  expect(calculateAssetValue({ ...laptop, manualValueMinor: 0 }, '2027-01-08').unitValueMinor).toBe(
    0,
  );
});
