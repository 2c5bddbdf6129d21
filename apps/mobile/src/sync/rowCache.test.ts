import { buildAsset } from '@inventory/core/test';
import { createQueryClient, createTableQuery, updateRowCache } from './rowCache';

const laptop = buildAsset({ name: 'Laptop' });
const bicycle = buildAsset({ name: 'Bicycle' });

async function loadCache(assets) {
  const queryClient = createQueryClient();
  const query = createTableQuery({ runQuery: async () => assets }, 'assets');
  await queryClient.query(query);
  return { queryClient, getAssetById: () => queryClient.getQueryData(query.queryKey) };
}

test('replaces a changed row and retains the identity of the others', async () => {
  const { queryClient, getAssetById } = await loadCache([laptop, bicycle]);

  updateRowCache(queryClient, [{ upserts: { assets: [{ ...laptop, name: 'Work laptop' }] } }]);

  expect(getAssetById().get(laptop.id).name).toBe('Work laptop');
  expect(getAssetById().get(bicycle.id)).toBe(bicycle);
});

test('retains the identity of the table when a pull returns an equal row', async () => {
  const { queryClient, getAssetById } = await loadCache([laptop]);
  const previousAssetById = getAssetById();

  updateRowCache(queryClient, [{ upserts: { assets: [{ ...laptop }] } }]);

  expect(getAssetById()).toBe(previousAssetById);
});

test('removes the row of a tombstone', async () => {
  const { queryClient, getAssetById } = await loadCache([laptop, bicycle]);

  updateRowCache(queryClient, [{ tombstones: { assets: [laptop.id] } }]);

  expect([...getAssetById().values()]).toEqual([bicycle]);
});

test('discards the cached rows on a reset', async () => {
  const { queryClient, getAssetById } = await loadCache([laptop]);

  updateRowCache(queryClient, [{ isReset: true, upserts: { assets: [bicycle] } }]);

  expect([...getAssetById().values()]).toEqual([bicycle]);
});
