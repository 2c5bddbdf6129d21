import { buildAsset, buildCreatePurchase } from '@inventory/core/test';
import { createHeadlessClient, signInHeadlessClient } from '../headlessClient';
import { callTestServer } from '../server/callTestServer';
import { createTestUser, writeServerRows } from '../testUser';
import {
  createInterceptedDevice,
  loseRequest,
  loseResponse,
  PULL_PATH,
  PUSH_PATH,
  runBeforeResponse,
} from './faultInjection';

const laptop = buildAsset({ name: 'Laptop' });

function buildEdit(changes) {
  return { type: 'updateAssets', assetIds: [laptop.id], changes };
}

async function signInTwoClients() {
  const user = await createTestUser({ assets: [laptop] });
  const phone = await signInHeadlessClient(user, await createInterceptedDevice());
  return { user, phone, tablet: await signInHeadlessClient(user) };
}

/** The server rejects the purchase date, which only the device's wrong clock allows. */
async function commitFutureDate(client) {
  client.device.setCurrentTime('2099-01-01T12:00:00Z');
  await client.commitMutations(buildEdit({ purchaseDate: '2098-01-01' }));
}

function countDatabaseWrites(client) {
  const sql = 'select total_changes() as writeCount';
  return client.getSession().replica.runQuery((connection) => connection.getAllAsync(sql, []));
}

function listPushSizes({ device }) {
  const pushes = device.exchanges.filter(({ path }) => path === PUSH_PATH);
  return pushes.map(({ request }) => request.mutations.length);
}

test('an edit is saved without control characters and lone surrogates', async () => {
  const { phone } = await signInTwoClients();

  await phone.commitMutations(buildEdit({ serialNumber: 'A1\u0000-\ud83d🎧' }));
  await phone.runSync();

  expect(await phone.listRows('assets')).toMatchObject([{ serialNumber: 'A1-🎧' }]);
});

describe('conflicts', () => {
  test('two devices that edit different fields offline both end with both edits', async () => {
    const { phone, tablet } = await signInTwoClients();
    await phone.commitMutations(buildEdit({ name: 'Work laptop' }));
    await tablet.commitMutations(buildEdit({ room: 'Office' }));

    await phone.runSync();
    await tablet.runSync();
    await phone.runSync();

    const expectedAssets = [{ name: 'Work laptop', room: 'Office' }];
    expect(await phone.listRows('assets')).toMatchObject(expectedAssets);
    expect(await tablet.listRows('assets')).toMatchObject(expectedAssets);
  });

  test('a deletion wins over a later edit', async () => {
    const { phone, tablet } = await signInTwoClients();
    await tablet.commitMutations({ type: 'deleteAssets', assetIds: [laptop.id] });
    await tablet.runSync();

    await phone.commitMutations(buildEdit({ name: 'Work laptop' }));
    await phone.runSync();

    expect(await phone.listRows('assets')).toEqual([]);
  });

  test('an edit stays in the outbox when its push is lost', async () => {
    const { phone } = await signInTwoClients();
    await phone.commitMutations(buildEdit({ name: 'Work laptop' }));
    phone.device.interceptRequest(PUSH_PATH, loseRequest);

    await phone.runSync();

    expect(await phone.listOutbox()).toMatchObject([
      { mutation: { changes: { name: 'Work laptop' } } },
    ]);
  });

  test('a retry after a lost response does not overwrite a later edit', async () => {
    const { phone, tablet } = await signInTwoClients();
    await phone.commitMutations(buildEdit({ name: 'First name' }));
    phone.device.interceptRequest(PUSH_PATH, loseResponse);
    await phone.runSync();
    await tablet.commitMutations(buildEdit({ name: 'Second name' }));
    await tablet.runSync();

    await phone.runSync();

    expect(await phone.listRows('assets')).toMatchObject([{ name: 'Second name' }]);
  });

  test('a page does not overwrite an edit made while it was in transit', async () => {
    const { user, phone } = await signInTwoClients();
    await writeServerRows(user, { assets: [{ ...laptop, room: 'Office' }] });
    const commitRename = () => phone.commitMutations(buildEdit({ name: 'Work laptop' }));
    phone.device.interceptRequest(PULL_PATH, runBeforeResponse(commitRename));
    phone.device.interceptRequest(PUSH_PATH, loseRequest);

    await phone.runSync();

    expect(await phone.listRows('assets')).toMatchObject([{ name: 'Work laptop' }]);
  });
});

describe('a rejected edit', () => {
  test('is reverted', async () => {
    const { phone } = await signInTwoClients();
    await commitFutureDate(phone);

    await phone.runSync();

    expect(await phone.listRows('assets')).toEqual([laptop]);
  });

  test('is retained across a restart with its asset name and reason', async () => {
    const { phone } = await signInTwoClients();
    await commitFutureDate(phone);

    await phone.runSync();
    await phone.restart();

    expect(phone.getState().rejectedMutations).toMatchObject([
      { assetName: 'Laptop', rejection: { code: 'date_in_future' } },
    ]);
  });

  test('does not block the edits after it', async () => {
    const { phone, tablet } = await signInTwoClients();
    await commitFutureDate(phone);
    await phone.commitMutations(buildEdit({ room: 'Office' }));

    await phone.runSync();
    await tablet.runSync();

    expect(await tablet.listRows('assets')).toEqual([{ ...laptop, room: 'Office' }]);
  });
});

describe('batches', () => {
  test('a push has at most 100 mutations', async () => {
    const { phone } = await signInTwoClients();
    await phone.commitMutations(...Array(101).fill(buildEdit({ room: 'Office' })));

    await phone.runSync();

    expect(listPushSizes(phone)).toEqual([100, 1]);
  });

  test('one sync reverts more dirty rows than a request can name', async () => {
    const client = await signInHeadlessClient(await createTestUser());
    const purchase = { purchase: { orderDate: '2098-01-01' }, assets: Array(200).fill({}) };
    client.device.setCurrentTime('2099-01-01T12:00:00Z');
    await client.commitMutations(...Array(6).fill(purchase).map(buildCreatePurchase));

    await client.runSync();

    expect(await client.listRows('assets')).toEqual([]);
  });

  test('an interrupted first sync stays pending and reports its progress', async () => {
    const user = await createTestUser({ assets: [buildAsset(), buildAsset(), buildAsset()] });
    const client = createHeadlessClient(await createInterceptedDevice());
    await client.signIn(user);
    client.device.interceptRequest(PULL_PATH, loseRequest, 1);

    await client.runSync();

    expect(client.getState().isFirstSyncPending).toBe(true);
    // One page of 3 rows, out of 3 purchases and 3 assets.
    expect(client.getSession().syncEngine.stateStore.getState().firstSyncFraction).toBe(0.5);
  });
});

describe('a sync with nothing new', () => {
  test('writes nothing to SQLite, even as the first after launch', async () => {
    const phone = await signInHeadlessClient(await createTestUser({ assets: [laptop] }));
    await phone.restart();
    const previousWriteCount = await countDatabaseWrites(phone);

    await phone.runSync();

    expect(await countDatabaseWrites(phone)).toEqual(previousWriteCount);
  });

  test('notifies no observer of the replica', async () => {
    const phone = await signInHeadlessClient(await createTestUser({ assets: [laptop] }));
    await phone.getCachedTable('assets');
    const { stateStore, queryClient } = phone.getSession().replica;
    const observer = jest.fn();
    stateStore.subscribe(observer);
    queryClient.getQueryCache().subscribe(observer);

    await phone.runSync();

    expect(observer).not.toHaveBeenCalled();
  });

  test('requests the account only on the first pull after launch', async () => {
    const user = await createTestUser();
    const client = await signInHeadlessClient(user, await createInterceptedDevice());

    await client.runSync();
    await client.restart();
    await client.runSync();

    const accountRequests = client.device.exchanges.map(({ request }) => request.isAccountDirty);
    expect(accountRequests).toEqual([true, false, true]);
  });
});

describe('an epoch reset', () => {
  test('removes the rows that the server no longer has', async () => {
    const { user, phone } = await signInTwoClients();
    await callTestServer('writeRows', { userId: user.userId, tombstones: { assets: [laptop.id] } });
    await callTestServer('resetSyncEpoch', user);

    await phone.runSync();

    expect(await phone.listRows('assets')).toEqual([]);
  });

  test('retains an unsent edit', async () => {
    const { user, phone } = await signInTwoClients();
    await phone.commitMutations(buildEdit({ name: 'Work laptop' }));
    await callTestServer('resetSyncEpoch', user);

    await phone.runSync();

    expect(await phone.listRows('assets')).toMatchObject([{ name: 'Work laptop' }]);
  });
});
