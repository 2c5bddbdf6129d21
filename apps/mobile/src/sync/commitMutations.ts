import {
  applyMutation,
  getCalendarDate,
  getMutationScope,
  MAX_ASSET_IDS_PER_MUTATION,
  parseMutation,
  splitIntoBatches,
  type Mutation,
  type MutationInput,
  type NewAttachment,
  type RowChanges,
  type ScopedRows,
  type Settings,
} from '@inventory/core';
import { insertDirtyRows } from '../database/dirtyRowRepository';
import { insertPendingMutation } from '../database/outboxRepository';
import { findScopedRows, writeRowChanges } from '../database/rowRepository';
import { getSyncState, saveSyncState } from '../database/syncStateRepository';
import { insertUpload } from '../database/uploadRepository';
import type { DeviceServices, SqlDatabase } from '../device/deviceServices';
import type { Replica } from './replica';
import { listChangedRowKeys } from './rowKeys';

function splitByAssetIdLimit(input: MutationInput): MutationInput[] {
  if (!('assetIds' in input)) {
    return [input];
  }
  const batches = splitIntoBatches(input.assetIds, MAX_ASSET_IDS_PER_MUTATION);
  return batches.map((assetIds) => ({ ...input, assetIds }));
}

/** Returns the name of the first asset that `mutation` changes, directly or through its purchase. */
function getAssetName(mutation: Mutation, { assets }: ScopedRows): string | null {
  const candidates = mutation.type === 'createPurchase' ? mutation.assets : assets;
  const [firstAssetId] = getMutationScope(mutation).assetIds;
  const asset = candidates.find(({ id }) => id === firstAssetId) ?? candidates[0];
  return asset?.name ?? null;
}

function listNewAttachments(mutation: Mutation): NewAttachment[] {
  if (mutation.type === 'addAttachment') {
    return [mutation.attachment];
  }
  return mutation.type === 'createPurchase' ? mutation.attachments : [];
}

async function updateSettings(connection: SqlDatabase, changes: Partial<Settings>): Promise<void> {
  const state = await getSyncState(connection);
  const account = { ...state.account, settings: { ...state.account.settings, ...changes } };
  await saveSyncState(connection, { ...state, account });
}

async function writeMutation(connection: SqlDatabase, mutation: Mutation): Promise<RowChanges> {
  const rows = await findScopedRows(connection, getMutationScope(mutation));
  const { settings, ...changes } = applyMutation(mutation, rows, mutation.localDate);
  if (settings) {
    await updateSettings(connection, settings);
  }
  await writeRowChanges(connection, changes);
  await insertDirtyRows(connection, listChangedRowKeys(changes));
  await insertPendingMutation(connection, { mutation, assetName: getAssetName(mutation, rows) });
  for (const { fileId } of listNewAttachments(mutation)) {
    await insertUpload(connection, fileId, mutation.id);
  }
  return changes;
}

/**
 * Writes the effects of `inputs` and their outbox rows in one transaction. Rejects with a
 * ValidationError, and writes nothing, when one of them violates a product rule.
 */
export async function commitMutations(
  { createUuid, getCurrentTime }: Pick<DeviceServices, 'createUuid' | 'getCurrentTime'>,
  replica: Replica,
  inputs: readonly MutationInput[],
): Promise<void> {
  const currentTime = getCurrentTime();
  const createdAt = currentTime.toISOString();
  const localDate = getCalendarDate(currentTime, 'system');
  const mutations = inputs.flatMap(splitByAssetIdLimit).map((input) => {
    // The effect uses the JSON that the server receives, in which an undefined field is absent.
    const json = JSON.stringify({ ...input, id: createUuid(), createdAt, localDate });
    return parseMutation(JSON.parse(json));
  });
  await replica.runTransaction(async (connection) => {
    const changeSets: RowChanges[] = [];
    for (const mutation of mutations) {
      changeSets.push(await writeMutation(connection, mutation));
    }
    return changeSets;
  });
}
