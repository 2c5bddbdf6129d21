import { MAX_MUTATIONS_PER_PUSH, type PushRequest, type PushResponse } from '@inventory/core';
import type { ApiClient } from '../api';
import {
  deletePendingMutations,
  listPendingMutations,
  type PendingMutation,
} from '../database/outboxRepository';
import { insertRejectedMutation } from '../database/rejectionRepository';
import type { SqlDatabase } from '../device/deviceServices';
import type { Replica } from './replica';
import { limitToRequestSize } from './requestSize';

const PUSH_TIMEOUT_MS = 60_000;

async function readNextBatch(connection: SqlDatabase): Promise<readonly PendingMutation[]> {
  return limitToRequestSize(await listPendingMutations(connection, MAX_MUTATIONS_PER_PUSH));
}

async function saveResults(
  connection: SqlDatabase,
  batch: readonly PendingMutation[],
  { results }: PushResponse,
): Promise<void> {
  const rejectionById = new Map(results.map((result) => [result.mutationId, result.rejection]));
  for (const pendingMutation of batch) {
    const rejection = rejectionById.get(pendingMutation.mutation.id);
    if (rejection) {
      await insertRejectedMutation(connection, { ...pendingMutation, rejection });
    }
  }
  await deletePendingMutations(connection, [...rejectionById.keys()]);
}

/**
 * Sends the oldest batch of the outbox, and returns false if the outbox was empty. A mutation
 * leaves the outbox only with its result, so a lost response causes a harmless retry.
 */
export async function pushNextBatch(
  replica: Replica,
  apiClient: ApiClient,
  signal?: AbortSignal,
): Promise<boolean> {
  const batch = await replica.runQuery(readNextBatch);
  if (batch.length === 0) {
    return false;
  }
  const response = await apiClient.requestJson<PushResponse>({
    method: 'POST',
    path: '/sync/push',
    json: { mutations: batch.map(({ mutation }) => mutation) } satisfies PushRequest,
    timeoutMs: PUSH_TIMEOUT_MS,
    signal,
  });
  await replica.runTransaction(async (connection) => {
    await saveResults(connection, batch, response);
    return [];
  });
  return true;
}
