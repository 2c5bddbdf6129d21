import { buildAsset } from '@inventory/core/test';
import { listRecapPages } from './recapPages';

const MONDAY = 1;
const FRIDAY_DATE = '2027-01-08';

function listPages({ purchaseDate, recaps = [] }) {
  return listRecapPages({
    recaps,
    assets: [buildAsset({ purchaseDate })],
    recapWeekday: MONDAY,
    today: FRIDAY_DATE,
  });
}

test('lists only the week in progress when the first purchase is in it', () => {
  expect(listPages({ purchaseDate: '2027-01-05' })).toEqual([
    { week: { weekStart: '2027-01-04', weekEnd: '2027-01-08' } },
  ]);
});

test('lists a completed week that has not been synced before the stored ones', () => {
  const storedRecap = { weekStart: '2026-12-21', weekEnd: '2026-12-27' };

  const pages = listPages({ purchaseDate: '2026-01-08', recaps: [storedRecap] });

  expect(pages.slice(1)).toEqual([
    { week: { weekStart: '2026-12-28', weekEnd: '2027-01-03' } },
    { week: storedRecap, storedRecap },
  ]);
});
