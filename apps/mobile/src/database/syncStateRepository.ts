import type { Account, ExchangeRates, SyncCursor } from '@inventory/core';
import type { SqlDatabase } from '../device/deviceServices';
import { selectDocuments } from './selectDocuments';

export type SyncState = {
  account: Account;
  cursor: SyncCursor | null;
  exchangeRates: ExchangeRates | null;
  /** True until a complete copy has been pulled, on a new device and after an epoch reset. */
  isFirstSyncPending: boolean;
};

/** Returns undefined for a database that no sign-in has initialized. */
export async function findSyncState(connection: SqlDatabase): Promise<SyncState | undefined> {
  const [state] = await selectDocuments<SyncState>(connection, 'select document from syncState');
  return state;
}

export async function getSyncState(connection: SqlDatabase): Promise<SyncState> {
  const state = await findSyncState(connection);
  if (!state) {
    throw new Error('Expected 1 row in syncState: rowCount=0');
  }
  return state;
}

export async function saveSyncState(connection: SqlDatabase, state: SyncState): Promise<void> {
  const sql = 'insert or replace into syncState (id, document) values (1, ?)';
  await connection.runAsync(sql, [JSON.stringify(state)]);
}

/** Retains an existing state, whose settings can include unsent changes. */
export async function initializeSyncState(
  connection: SqlDatabase,
  account: Account,
): Promise<void> {
  if (!(await findSyncState(connection))) {
    const state = { account, cursor: null, exchangeRates: null, isFirstSyncPending: true };
    await saveSyncState(connection, state);
  }
}
