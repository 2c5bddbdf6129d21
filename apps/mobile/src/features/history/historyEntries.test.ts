import { buildAsset } from '@inventory/core/test';
import { listHistoryEntries } from './historyEntries';

const ASSETS = [
  buildAsset({ id: 'camera', status: 'sold', saleDate: '2025-12-27' }),
  buildAsset({ id: 'bike', status: 'removed', removalDate: '2026-12-02' }),
  buildAsset({ id: 'laptop', status: 'active' }),
  buildAsset({ id: 'phone', status: 'sold', saleDate: '2026-12-18' }),
];

test('lists sold and removed assets under their month, newest first', () => {
  const keys = listHistoryEntries(ASSETS).map(({ key }) => key);

  expect(keys).toEqual(['2026-12-01', 'phone', 'bike', '2025-12-01', 'camera']);
});

test('marks the first and the last row of each month', () => {
  const rows = listHistoryEntries(ASSETS).filter(({ type }) => type === 'asset');

  expect(rows).toMatchObject([
    { isFirst: true, isLast: false },
    { isFirst: false, isLast: true },
    { isFirst: true, isLast: true },
  ]);
});
