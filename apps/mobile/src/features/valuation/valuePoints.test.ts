import { buildAsset, buildSnapshot } from '@inventory/core/test';
import { forecastValue, listHistoryPoints } from './valuePoints';

const TODAY = '2027-01-08';

describe('listHistoryPoints', () => {
  test('starts on the purchase date at the price of the whole quantity', () => {
    const asset = buildAsset({ purchaseDate: '2026-01-08', unitPriceMinor: 100_000, quantity: 2 });

    const [firstPoint] = listHistoryPoints(asset, [], TODAY);

    expect(firstPoint).toEqual({ date: '2026-01-08', valueMinor: 200_000 });
  });

  test.each([TODAY, '2027-01-09'])(
    'has only today’s point for a purchase on %s',
    (purchaseDate) => {
      const asset = buildAsset({ purchaseDate, unitPriceMinor: 100_000 });

      expect(listHistoryPoints(asset, [], TODAY)).toEqual([{ date: TODAY, valueMinor: 100_000 }]);
    },
  );

  test('applies a past market price from its date through day 30', () => {
    const asset = buildAsset({ category: 'jewelry', unitPriceMinor: 100_000 });
    const snapshot = buildSnapshot({
      assetId: asset.id,
      date: '2026-06-01',
      marketPriceMinor: 60_000,
      marketPriceDate: '2026-06-01',
    });

    expect(listHistoryPoints(asset, [snapshot], TODAY)).toEqual(
      expect.arrayContaining([
        { date: '2026-05-31', valueMinor: 100_000 },
        { date: '2026-06-01', valueMinor: 60_000 },
        { date: '2026-07-01', valueMinor: 60_000 },
        { date: '2026-07-02', valueMinor: 100_000 },
      ]),
    );
  });
});

describe('forecastValue', () => {
  test('does not forecast an increase when a valid market price expires', () => {
    const asset = buildAsset({ marketPriceMinor: 30_000, marketPriceDate: TODAY });

    expect(forecastValue(asset, TODAY, 12).totalValueMinor).toBe(30_000);
  });

  test('ignores a market price that has already expired', () => {
    const asset = buildAsset({ marketPriceMinor: 30_000, marketPriceDate: '2026-12-01' });

    // 100_000 * 0.75 ** (730 / 365.25)
    expect(forecastValue(asset, TODAY, 12).totalValueMinor).toBe(56_272);
  });
});
