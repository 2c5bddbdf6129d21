import { buildCreatePurchase } from '@inventory/core/test';
import { signInHeadlessClient } from '../../test/headlessClient';
import { createTestUser } from '../../test/testUser';
import { readCredentials } from './credentials';

async function signInWithUnsentEdit() {
  const user = await createTestUser();
  const phone = await signInHeadlessClient(user);
  await phone.commitMutations(buildCreatePurchase({ assets: [{ name: 'Tent' }] }));
  await phone.device.services.openFileStore(user.userId).writeBytes('photo.jpg', Uint8Array.of(1));
  return { user, phone, tablet: await signInHeadlessClient(user) };
}

async function syncUntilSignedOut(client) {
  const signOut = client.waitForSessionChange();
  await client.runSync();
  await signOut;
}

async function revokeSession(client, otherClient) {
  const request = { method: 'DELETE', path: '/sessions/others' };
  await otherClient.getSession().apiClient.sendRequest(request);
  await syncUntilSignedOut(client);
}

async function listStoredData({ device }, { userId }) {
  return {
    credentials: await readCredentials(device.services.secureStore),
    databases: device.listDatabaseFileNames(),
    files: device.listStoredFileNames(userId),
  };
}

const NO_STORED_DATA = { credentials: null, databases: [], files: [] };

describe('launch', () => {
  test('restores the session and its unsent edit while offline', async () => {
    const { phone } = await signInWithUnsentEdit();
    phone.device.goOffline();

    await phone.restart();

    expect(await phone.listOutbox()).toMatchObject([{ assetName: 'Tent' }]);
  });

  test('discards a token whose database no longer exists', async () => {
    const { user, phone } = await signInWithUnsentEdit();
    const [fileName] = phone.device.listDatabaseFileNames();
    await phone.device.services.databaseFiles.deleteDatabase(fileName);

    await phone.restart();

    expect(phone.getSessionState().status).toBe('signedOut');
    expect(await listStoredData(phone, user)).toEqual(NO_STORED_DATA);
  });
});

describe('a revoked session', () => {
  test('signs out with the reason and the number of unsent changes', async () => {
    const { phone, tablet } = await signInWithUnsentEdit();

    await revokeSession(phone, tablet);

    expect(phone.getSessionState()).toEqual({
      status: 'signedOut',
      notice: { code: 'invalid_session', unsentChangeCount: 1 },
    });
  });

  test('sends its unsent edit when the same user signs in again', async () => {
    const { user, phone, tablet } = await signInWithUnsentEdit();
    await revokeSession(phone, tablet);
    await phone.restart();

    await phone.signIn(user);
    await phone.runSync();

    await tablet.runSync();
    expect(await tablet.listRows('assets')).toMatchObject([{ name: 'Tent' }]);
  });

  test('hides its unsent edit from another user', async () => {
    const { phone, tablet } = await signInWithUnsentEdit();
    await revokeSession(phone, tablet);

    await phone.signIn(await createTestUser());
    await phone.runSync();

    expect(await phone.listRows('assets')).toEqual([]);
  });

  test('clears the device when nothing is unsent', async () => {
    const { user, phone, tablet } = await signInWithUnsentEdit();
    await phone.runSync();

    await revokeSession(phone, tablet);

    expect(await listStoredData(phone, user)).toEqual(NO_STORED_DATA);
  });
});

describe('deleting the account', () => {
  test('clears the device that deleted it', async () => {
    const { user, phone } = await signInWithUnsentEdit();

    await phone.deleteAccount();

    expect(await listStoredData(phone, user)).toEqual(NO_STORED_DATA);
  });

  test("clears the user's other device at its next sync", async () => {
    const { user, phone, tablet } = await signInWithUnsentEdit();

    await tablet.deleteAccount();
    await syncUntilSignedOut(phone);

    expect(await listStoredData(phone, user)).toEqual(NO_STORED_DATA);
  });

  test('fails offline and leaves the user signed in', async () => {
    const { phone } = await signInWithUnsentEdit();
    phone.device.goOffline();

    await expect(phone.deleteAccount()).rejects.toMatchObject({ code: 'network_error' });

    expect(phone.getSessionState().status).toBe('signedIn');
  });
});

describe('signing out', () => {
  test('clears the device while offline', async () => {
    const { user, phone } = await signInWithUnsentEdit();
    phone.device.goOffline();

    await phone.signOut();

    expect(await listStoredData(phone, user)).toEqual(NO_STORED_DATA);
  });

  test('cancels the weekly notification', async () => {
    const phone = await signInHeadlessClient(await createTestUser());
    await phone.device.services.notifications.scheduleWeekly({ isoWeekday: 1 });

    await phone.signOut();

    expect(phone.device.getScheduledNotification()).toBeNull();
  });
});
