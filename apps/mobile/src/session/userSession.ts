import type { Account } from '@inventory/core';
import { createApiClient, type ApiClient, type SessionErrorCode } from '../api';
import { deleteLocalDatabase, openLocalDatabase } from '../database/localDatabase';
import { findSyncState, initializeSyncState } from '../database/syncStateRepository';
import type { DeviceServices } from '../device/deviceServices';
import { commitMutations } from '../sync/commitMutations';
import { createReplica, type Replica } from '../sync/replica';
import { createSyncEngine, type SyncEngine } from '../sync/syncEngine';
import { createLocalFiles, type LocalFiles } from '../uploads/localFiles';
import { createUploader, type Uploader } from '../uploads/uploader';
import type { Credentials } from './credentials';

/** The resources of the signed-in user. */
export type UserSession = {
  /** Differs between two sessions of one user, as before and after a password reset. */
  id: string;
  userId: string;
  apiClient: ApiClient;
  replica: Replica;
  syncEngine: SyncEngine;
  localFiles: LocalFiles;
  uploader: Uploader;
  close: () => Promise<void>;
};

/** Opens the replica of `account`, and creates it if this device has none. */
export async function openOrCreateReplica(
  { databaseFiles }: DeviceServices,
  account: Account,
): Promise<Replica> {
  const database = await openLocalDatabase(databaseFiles, account.userId);
  await database.runTransaction((connection) => initializeSyncState(connection, account));
  return createReplica(database);
}

/** Returns null when this device has no replica of `userId`. */
export async function openExistingReplica(
  { databaseFiles }: DeviceServices,
  userId: string,
): Promise<Replica | null> {
  const database = await openLocalDatabase(databaseFiles, userId);
  if (await database.runQuery(findSyncState)) {
    return createReplica(database);
  }
  await database.close();
  return null;
}

export function createUserSession(
  services: DeviceServices,
  { userId, token }: Credentials,
  replica: Replica,
  onSessionError: (code: SessionErrorCode) => void,
): UserSession {
  const apiClient = createApiClient(services, { token, onSessionError });
  const syncEngine = createSyncEngine(replica, apiClient);
  const fileStore = services.openFileStore(userId);
  const localFiles = createLocalFiles(services, { replica, fileStore, apiClient });
  const uploader = createUploader(replica, apiClient, localFiles);

  async function closeSession(): Promise<void> {
    await Promise.all([syncEngine.stop(), uploader.stop()]);
    await replica.close();
    await localFiles.waitForWrites();
  }

  return {
    id: services.createUuid(),
    userId,
    apiClient,
    replica,
    syncEngine,
    localFiles,
    uploader,
    close: closeSession,
  };
}

/** The server derives the user's "today" from `settings.timeZone`. */
export async function saveDeviceTimeZone(
  services: DeviceServices,
  replica: Replica,
): Promise<void> {
  const { timeZone } = services.getRegionalSettings();
  if (timeZone !== replica.stateStore.getState().account.settings.timeZone) {
    await commitMutations(services, replica, [{ type: 'updateSettings', changes: { timeZone } }]);
  }
}

/** The session of `userId` must be closed first. */
export async function deleteUserData(services: DeviceServices, userId: string): Promise<void> {
  await deleteLocalDatabase(services.databaseFiles, userId);
  await services.openFileStore(userId).deleteAllFiles();
}
