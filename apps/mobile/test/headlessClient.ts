import { createSessionManager } from '../src/session/sessionManager';
import { createHeadlessDevice } from './fakes/headlessDevice';
import { createReplicaAccess } from './replicaAccess';
import { callTestServer } from './server/callTestServer';

/** The app's session, storage and sync code with no screens. It syncs only when `runSync` is called. */
export function createHeadlessClient(device) {
  let sessionManager = createSessionManager(device.services);
  const getSessionState = () => sessionManager.stateStore.getState();
  const getSession = () => getSessionState().session;
  return {
    ...createReplicaAccess(device.services, () => getSession().replica),
    device,
    getSessionState,
    getSession,
    runSync: () => getSession().syncEngine.runSync(),
    runUploads: () => getSession().uploader.runUploads(),
    waitForSessionChange: () =>
      new Promise((resolve) => sessionManager.stateStore.subscribe(resolve)),
    signIn: async ({ email }) =>
      sessionManager.signIn(await callTestServer('signInUser', { email })),
    startSession: (signInResponse) => sessionManager.signIn(signInResponse),
    signOut: () => sessionManager.signOut(),
    deleteAccount: () => sessionManager.deleteAccount(),
    close: () => sessionManager.close(),
    /** Discards all in-memory state and launches again. */
    async restart() {
      await sessionManager.close();
      sessionManager = createSessionManager(device.services);
      await sessionManager.restoreSession();
    },
  };
}

/** Signs `user` in, on a new device unless `device` is given, and completes the first sync. */
export async function signInHeadlessClient(user, device?) {
  const client = createHeadlessClient(
    device ?? createHeadlessDevice({ apiUrl: await callTestServer('getApiUrl') }),
  );
  await client.signIn(user);
  expect(await client.runSync()).toBe('synced');
  return client;
}
