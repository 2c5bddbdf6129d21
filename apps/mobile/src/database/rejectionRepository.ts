import type { MutationRejection } from '@inventory/core';
import type { SqlDatabase } from '../device/deviceServices';
import type { PendingMutation } from './outboxRepository';
import { selectDocuments } from './selectDocuments';

export type RejectedMutation = PendingMutation & { rejection: MutationRejection };

export async function insertRejectedMutation(
  connection: SqlDatabase,
  rejectedMutation: RejectedMutation,
): Promise<void> {
  await connection.runAsync('insert into rejectedMutations (mutationId, document) values (?, ?)', [
    rejectedMutation.mutation.id,
    JSON.stringify(rejectedMutation),
  ]);
}

export function listRejectedMutations(connection: SqlDatabase): Promise<RejectedMutation[]> {
  return selectDocuments(connection, 'select document from rejectedMutations order by sequence');
}

export async function deleteRejectedMutation(
  connection: SqlDatabase,
  mutationId: string,
): Promise<void> {
  await connection.runAsync('delete from rejectedMutations where mutationId = ?', [mutationId]);
}
