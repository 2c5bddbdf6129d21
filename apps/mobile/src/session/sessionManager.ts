import type { SignInResponse } from '@inventory/core';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SessionErrorCode } from '../api';
import type { DeviceServices } from '../device/deviceServices';
import type { Replica } from '../sync/replica';
import {
  deleteCredentials,
  readCredentials,
  saveCredentials,
  type Credentials,
} from './credentials';
import {
  createUserSession,
  deleteUserData,
  openExistingReplica,
  openOrCreateReplica,
  type UserSession,
} from './userSession';

/** Why the server ended a session, and how many changes the device retains for that user. */
export type SignOutNotice = { code: SessionErrorCode; unsentChangeCount: number };

export type SessionState =
  | { status: 'loading' }
  | { status: 'error' }
  | { status: 'signedOut'; notice: SignOutNotice | null }
  | { status: 'signedIn'; session: UserSession };

export type SessionManager = {
  stateStore: StoreApi<SessionState>;
  /** Resumes the stored session without using the network. A failure sets the status `error`. */
  restoreSession: () => Promise<void>;
  signIn: (response: SignInResponse) => Promise<void>;
  /** Deletes the user's data from the device, unsent changes included. It works offline. */
  signOut: () => Promise<void>;
  /** Rejects with an ApiError, and changes nothing, unless the server confirms the deletion. */
  deleteAccount: () => Promise<void>;
  /** Releases the session's resources without signing out. */
  close: () => Promise<void>;
};

function createNotice({ replica }: UserSession, code: SessionErrorCode): SignOutNotice {
  const { unsentChangeCount } = replica.stateStore.getState();
  return { code, unsentChangeCount: code === 'invalid_session' ? unsentChangeCount : 0 };
}

export function createSessionManager(services: DeviceServices): SessionManager {
  const stateStore = createStore<SessionState>(() => ({ status: 'loading' }));
  // Transitions run one at a time, so that a sign-in never opens a database that is being deleted.
  const mutex = new Mutex();

  function setState(state: SessionState): void {
    stateStore.setState(state, true);
  }

  function findSession(): UserSession | undefined {
    const state = stateStore.getState();
    return state.status === 'signedIn' ? state.session : undefined;
  }

  function startSession(credentials: Credentials, replica: Replica): void {
    const session = createUserSession(services, credentials, replica, (code) => {
      void mutex.runExclusive(() => endSession(session, code));
    });
    setState({ status: 'signedIn', session });
  }

  /** @param code - Null when the user signed out. */
  async function endSession(session: UserSession, code: SessionErrorCode | null): Promise<void> {
    if (session !== findSession()) {
      return;
    }
    await session.close();
    const notice = code && createNotice(session, code);
    try {
      if (!notice?.unsentChangeCount) {
        await deleteUserData(services, session.userId);
      }
      await services.deleteTemporaryFiles();
      // Deleted after the data, so that the next launch completes an interrupted sign-out.
      await deleteCredentials(services.secureStore);
      await services.notifications.cancelWeekly();
    } finally {
      setState({ status: 'signedOut', notice });
    }
  }

  async function restoreSession(): Promise<void> {
    const credentials = await readCredentials(services.secureStore);
    if (credentials) {
      const replica = await openExistingReplica(services, credentials.userId);
      if (replica) {
        startSession(credentials, replica);
        return;
      }
      // The iOS keychain persists after an uninstall, so a token can outlive its database.
      await deleteUserData(services, credentials.userId);
      await deleteCredentials(services.secureStore);
    }
    setState({ status: 'signedOut', notice: null });
  }

  function handleRestoreError(error: unknown): void {
    console.error('Failed to restore the session', error);
    setState({ status: 'error' });
  }

  async function signIn({ token, account }: SignInResponse): Promise<void> {
    await findSession()?.close();
    const credentials = { userId: account.userId, token };
    await saveCredentials(services.secureStore, credentials);
    startSession(credentials, await openOrCreateReplica(services, account));
  }

  async function signOut(): Promise<void> {
    const session = findSession();
    if (session) {
      // Revocation is best effort: offline, deleting the only copy of the token has to suffice.
      const request = { method: 'DELETE', path: '/sessions/current' } as const;
      session.apiClient.sendRequest(request).catch(() => undefined);
      await endSession(session, null);
    }
  }

  async function deleteAccount(): Promise<void> {
    const session = findSession();
    if (session) {
      await session.apiClient.sendRequest({ method: 'DELETE', path: '/account' });
      await endSession(session, 'account_deleted');
    }
  }

  async function closeSession(): Promise<void> {
    await findSession()?.close();
    setState({ status: 'loading' });
  }

  return {
    stateStore,
    restoreSession: () => mutex.runExclusive(restoreSession).catch(handleRestoreError),
    signIn: (response) => mutex.runExclusive(() => signIn(response)),
    signOut: () => mutex.runExclusive(signOut),
    deleteAccount: () => mutex.runExclusive(deleteAccount),
    close: () => mutex.runExclusive(closeSession),
  };
}
