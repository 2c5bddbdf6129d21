import { MAX_DIRTY_ROW_IDS_PER_TABLE, type PullRequest, type PullResponse } from '@inventory/core';
import { replaceEqualDeep } from '@tanstack/query-core';
import type { ApiClient } from '../api';
import { deleteDirtyRows, listDirtyRows, type RowKey } from '../database/dirtyRowRepository';
import { countPendingMutations } from '../database/outboxRepository';
import { deleteAllRows, writeRowChanges } from '../database/rowRepository';
import { getSyncState, saveSyncState, type SyncState } from '../database/syncStateRepository';
import { enqueueStoredFiles } from '../database/uploadRepository';
import type { Replica } from './replica';
import { limitToRequestSize } from './requestSize';
import { groupRowIdsByTable, listChangedRowKeys } from './rowKeys';

const PULL_TIMEOUT_MS = 60_000;

type PullOptions = { isAccountDirty: boolean; signal?: AbortSignal };

export type AppliedPage = { rowCount: number; remainingRowCount: number; isLastPage: boolean };

function getNextSyncState(state: SyncState, page: PullResponse): SyncState {
  return replaceEqualDeep(state, {
    account: page.account ?? state.account,
    cursor: page.cursor,
    exchangeRates: page.exchangeRates ?? state.exchangeRates,
    isFirstSyncPending: (state.isFirstSyncPending || page.isReset) && page.remainingRowCount > 0,
  });
}

/** Writes nothing and returns false if the outbox has an edit, which `page` could overwrite. */
async function savePage(
  replica: Replica,
  page: PullResponse,
  state: SyncState,
  requestedRowKeys: readonly RowKey[],
): Promise<boolean> {
  let isOutboxEmpty = false;
  await replica.runTransaction(async (connection) => {
    isOutboxEmpty = (await countPendingMutations(connection)) === 0;
    if (!isOutboxEmpty) {
      return [];
    }
    if (page.isReset) {
      await deleteAllRows(connection);
      await enqueueStoredFiles(connection);
    }
    await writeRowChanges(connection, page);
    await deleteDirtyRows(connection, requestedRowKeys);
    await saveSyncState(connection, state);
    return [page];
  });
  return isOutboxEmpty;
}

/** Pulls and applies one page. Returns null when it was discarded because of a concurrent edit. */
export async function pullNextPage(
  replica: Replica,
  apiClient: ApiClient,
  { isAccountDirty, signal }: PullOptions,
): Promise<AppliedPage | null> {
  const { state, dirtyRowKeys } = await replica.runQuery(async (connection) => ({
    state: await getSyncState(connection),
    // The additional row shows whether another request is needed.
    dirtyRowKeys: await listDirtyRows(connection, MAX_DIRTY_ROW_IDS_PER_TABLE + 1),
  }));
  const requestedRowKeys = limitToRequestSize(dirtyRowKeys.slice(0, MAX_DIRTY_ROW_IDS_PER_TABLE));
  const page = await apiClient.requestJson<PullResponse>({
    method: 'POST',
    path: '/sync/pull',
    json: {
      cursor: state.cursor,
      dirtyRowIds: groupRowIdsByTable(requestedRowKeys),
      isAccountDirty,
      exchangeRatesDate: state.exchangeRates?.date ?? null,
    } satisfies PullRequest,
    timeoutMs: PULL_TIMEOUT_MS,
    signal,
  });

  const rowCount = listChangedRowKeys(page).length;
  const nextState = getNextSyncState(state, page);
  const hasChanges = rowCount > 0 || requestedRowKeys.length > 0 || nextState !== state;
  if (hasChanges && !(await savePage(replica, page, nextState, requestedRowKeys))) {
    return null;
  }
  const { remainingRowCount } = page;
  const isLastPage = remainingRowCount === 0 && requestedRowKeys.length === dirtyRowKeys.length;
  return { rowCount, remainingRowCount, isLastPage };
}
