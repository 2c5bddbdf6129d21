import { replaceEqualDeep, type QueryClient } from '@tanstack/query-core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DatabaseOperation, LocalDatabase } from '../database/localDatabase';
import { countPendingMutations } from '../database/outboxRepository';
import { listRejectedMutations, type RejectedMutation } from '../database/rejectionRepository';
import { getSyncState, type SyncState } from '../database/syncStateRepository';
import { countUploads, listRefusedUploads, type RefusedUpload } from '../database/uploadRepository';
import type { SqlDatabase } from '../device/deviceServices';
import { createQueryClient, updateRowCache, type CommittedChanges } from './rowCache';

export type ReplicaState = SyncState & {
  /** The number of changes and files that exist only on this device. */
  unsentChangeCount: number;
  rejectedMutations: RejectedMutation[];
  refusedUploads: RefusedUpload[];
};

/** The device's copy of one user's data: SQLite, and the in-memory views that screens observe. */
export type Replica = {
  stateStore: StoreApi<ReplicaState>;
  /** Caches each synced table that a screen has read. */
  queryClient: QueryClient;
  runQuery: LocalDatabase['runQuery'];
  /**
   * Runs `operation` in a transaction, then updates `stateStore` and `queryClient`.
   * @param operation - Returns its writes to synced tables, in order.
   */
  runTransaction: (operation: DatabaseOperation<CommittedChanges[]>) => Promise<void>;
  close: () => Promise<void>;
};

async function readReplicaState(connection: SqlDatabase): Promise<ReplicaState> {
  const [syncState, mutationCount, uploadCount, rejectedMutations, refusedUploads] =
    await Promise.all([
      getSyncState(connection),
      countPendingMutations(connection),
      countUploads(connection),
      listRejectedMutations(connection),
      listRefusedUploads(connection),
    ]);
  const unsentChangeCount = mutationCount + uploadCount;
  return { ...syncState, unsentChangeCount, rejectedMutations, refusedUploads };
}

export async function createReplica(database: LocalDatabase): Promise<Replica> {
  const initialState = await database.runQuery(readReplicaState);
  const stateStore = createStore(() => initialState);
  const queryClient = createQueryClient();

  async function runTransaction(operation: DatabaseOperation<CommittedChanges[]>): Promise<void> {
    const { changeSets, state } = await database.runTransaction(async (connection) => ({
      changeSets: await operation(connection),
      state: await readReplicaState(connection),
    }));
    updateRowCache(queryClient, changeSets);
    stateStore.setState((previousState) => replaceEqualDeep(previousState, state));
  }

  const { runQuery, close } = database;
  return { stateStore, queryClient, runQuery, runTransaction, close };
}
