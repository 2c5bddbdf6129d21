import type { Mutation } from '@inventory/core';
import type { SqlDatabase } from '../device/deviceServices';
import { selectDocuments } from './selectDocuments';
import { selectRowCount } from './selectRowCount';

export type PendingMutation = {
  mutation: Mutation;
  /** Identifies the change to the user if it is rejected, when the asset may no longer exist. */
  assetName: string | null;
};

export async function insertPendingMutation(
  connection: SqlDatabase,
  pendingMutation: PendingMutation,
): Promise<void> {
  await connection.runAsync('insert into outbox (mutationId, document) values (?, ?)', [
    pendingMutation.mutation.id,
    JSON.stringify(pendingMutation),
  ]);
}

/** Returns the oldest `limit` mutations, in commit order. */
export function listPendingMutations(
  connection: SqlDatabase,
  limit: number,
): Promise<PendingMutation[]> {
  const sql = 'select document from outbox order by sequence limit ?';
  return selectDocuments(connection, sql, [limit]);
}

export function countPendingMutations(connection: SqlDatabase): Promise<number> {
  return selectRowCount(connection, 'select 1 from outbox');
}

export async function deletePendingMutations(
  connection: SqlDatabase,
  mutationIds: readonly string[],
): Promise<void> {
  await connection.runAsync(
    'delete from outbox where mutationId in (select value from json_each(?))',
    [JSON.stringify(mutationIds)],
  );
}
