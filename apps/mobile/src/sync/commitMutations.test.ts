import { buildCreatePurchase } from '@inventory/core/test';
import { createHeadlessDevice } from '../../test/fakes/headlessDevice';
import { openTestReplica } from '../../test/replicaAccess';

const ASSET_ID = '00000000-0000-4000-8000-000000000001';
const UNKNOWN_ASSET_ID = '00000000-0000-4000-8000-000000000002';

function buildRename(name, assetId = ASSET_ID) {
  return { type: 'updateAssets', assetIds: [assetId], changes: { name } };
}

async function openReplicaWithLaptop(options) {
  const client = await openTestReplica(options);
  await client.commitMutations(buildCreatePurchase({ assets: [{ id: ASSET_ID, name: 'Laptop' }] }));
  return client;
}

/** `killAtStatement` resolves when a statement with `sqlPrefix` starts, which then never returns. */
function createKillableDevice() {
  const device = createHeadlessDevice();
  const { databaseFiles } = device.services;
  const { openDatabase } = databaseFiles;
  let connection;
  databaseFiles.openDatabase = async (fileName) => {
    connection = await openDatabase(fileName);
    return connection;
  };

  function killAtStatement(sqlPrefix) {
    const { runAsync } = connection;
    return new Promise((resolve) => {
      connection.runAsync = (sql, parameters) =>
        sql.startsWith(sqlPrefix) ? new Promise(() => resolve()) : runAsync(sql, parameters);
    });
  }
  return { device, killAtStatement };
}

test('applies an edit to the stored row', async () => {
  const client = await openReplicaWithLaptop();

  await client.commitMutations(buildRename('Work laptop'));

  expect(await client.listRows('assets')).toMatchObject([{ name: 'Work laptop' }]);
});

test('stores quotes, backslashes and emoji unchanged', async () => {
  const client = await openReplicaWithLaptop();

  await client.commitMutations(buildRename(`27" Étagère \\ Sam's 🎧`));

  expect(await client.listRows('assets')).toMatchObject([{ name: `27" Étagère \\ Sam's 🎧` }]);
});

test('lists the outbox in commit order', async () => {
  const client = await openReplicaWithLaptop();

  await client.commitMutations(buildRename('C'), buildRename('A'), buildRename('B'));

  const names = (await client.listOutbox()).slice(1).map(({ mutation }) => mutation.changes.name);
  expect(names).toEqual(['C', 'A', 'B']);
});

test('writes nothing when one of several edits violates a rule', async () => {
  const client = await openReplicaWithLaptop();

  const commit = client.commitMutations(buildRename('A'), buildRename('B', UNKNOWN_ASSET_ID));

  await expect(commit).rejects.toMatchObject({ code: 'asset_not_found' });
  expect(await client.listRows('assets')).toMatchObject([{ name: 'Laptop' }]);
  expect(await client.listOutbox()).toHaveLength(1);
});

test('rejects with a ValidationError that names the invalid field', async () => {
  const client = await openReplicaWithLaptop();

  await expect(client.commitMutations(buildRename(''))).rejects.toMatchObject({
    name: 'ValidationError',
    field: 'name',
  });
});

test('ignores a changed field whose value is undefined', async () => {
  const client = await openReplicaWithLaptop();
  const changes = { name: undefined, room: 'Office' };

  await client.commitMutations({ type: 'updateAssets', assetIds: [ASSET_ID], changes });

  expect(await client.listRows('assets')).toMatchObject([{ name: 'Laptop', room: 'Office' }]);
});

test('runs concurrent commits one after the other', async () => {
  const client = await openReplicaWithLaptop();

  await Promise.all(['A', 'B', 'C'].map((name) => client.commitMutations(buildRename(name))));

  expect(await client.listRows('assets')).toMatchObject([{ name: 'C' }]);
});

test('splits 600 asset IDs into mutations of 500 and 100', async () => {
  const client = await openTestReplica();
  const purchases = [1, 2, 3].map(() => buildCreatePurchase({ assets: Array(200).fill({}) }));
  const assetIds = purchases.flatMap(({ assets }) => assets.map(({ id }) => id));
  await client.commitMutations(...purchases);

  await client.commitMutations({ type: 'deleteAssets', assetIds });

  const deletions = (await client.listOutbox()).slice(3);
  expect(deletions.map(({ mutation }) => mutation.assetIds.length)).toEqual([500, 100]);
});

test('applies a settings change to the account', async () => {
  const client = await openTestReplica();

  await client.commitMutations({ type: 'updateSettings', changes: { homeCurrency: 'JPY' } });

  expect(client.getState().account.settings.homeCurrency).toBe('JPY');
});

test('a kill during a save loses no earlier edit and leaves no partial one', async () => {
  const { device, killAtStatement } = createKillableDevice();
  const client = await openReplicaWithLaptop({ device });
  const kill = killAtStatement('insert into outbox');

  void client.commitMutations(buildRename('Work laptop'));
  await kill;

  const restartedClient = await openTestReplica({ device, account: client.account });
  expect(await restartedClient.listRows('assets')).toMatchObject([{ name: 'Laptop' }]);
  expect(await restartedClient.listOutbox()).toMatchObject([
    { mutation: { type: 'createPurchase' } },
  ]);
});

test('a full disk fails a save and loses no earlier edit', async () => {
  const client = await openReplicaWithLaptop();
  // SQLite raises this limit to the current size of the database.
  await client.replica.runQuery((connection) => connection.execAsync('pragma max_page_count = 1'));

  const save = client.commitMutations(buildCreatePurchase({ assets: Array(50).fill({}) }));

  await expect(save).rejects.toThrow('disk is full');
  expect(await client.listRows('assets')).toMatchObject([{ name: 'Laptop' }]);
  expect(await client.listOutbox()).toHaveLength(1);
});
