import type { PullRequest, PullResponse, SyncCursor } from '@inventory/core';
import { loadAccount, type AccountDependencies } from '../accounts/accountService';
import { getUser } from '../accounts/userRepository';
import type { Session } from '../auth/sessionService';
import type { Dependencies } from '../dependencies';
import { countChanges, listChanges, preferIndexOrder, type Change } from './changeRepository';
import { decodeCursor, encodeCursor, type PullPosition } from './pullPosition';
import { readRowChanges } from './readRowChanges';
import type { UserScope } from './userTransaction';

type PullDependencies = AccountDependencies & Pick<Dependencies, 'rateTable'>;

type SyncState = Pick<Session, 'syncEpoch' | 'syncVersion'>;

type ChangePage = Pick<PullResponse, 'cursor' | 'remainingRowCount'> & { changes: Change[] };

/** A cursor that is ahead of the server also predates a restore, even if the epoch is unchanged. */
function isCursorObsolete(cursor: SyncCursor, state: SyncState): boolean {
  return cursor.syncEpoch !== state.syncEpoch || cursor.syncVersion > state.syncVersion;
}

function isCursorCurrent(cursor: SyncCursor, state: SyncState): boolean {
  return (
    cursor.syncEpoch === state.syncEpoch &&
    cursor.syncVersion === state.syncVersion &&
    cursor.rowId === null
  );
}

function hasDirtyState({ isAccountDirty, dirtyRowIds }: PullRequest): boolean {
  return isAccountDirty || Object.values(dirtyRowIds).some((rowIds) => rowIds.length > 0);
}

async function readChangePage(
  userScope: UserScope,
  { syncEpoch, syncVersion }: SyncState,
  cursor: SyncCursor | null,
  pageSize: number,
): Promise<ChangePage> {
  const startPosition: PullPosition = cursor
    ? decodeCursor(cursor)
    : { syncVersion: 0, lastKey: null, skippedTombstoneVersion: syncVersion };
  await preferIndexOrder(userScope.database);
  const changes = await listChanges(userScope, startPosition, pageSize);
  const lastChangeOfFullPage = changes[pageSize - 1];
  if (lastChangeOfFullPage) {
    const endPosition = {
      ...startPosition,
      syncVersion: lastChangeOfFullPage.syncVersion,
      lastKey: lastChangeOfFullPage,
    };
    const remainingRowCount = await countChanges(userScope, endPosition);
    if (remainingRowCount > 0) {
      return { changes, remainingRowCount, cursor: encodeCursor(syncEpoch, endPosition) };
    }
  }
  return { changes, remainingRowCount: 0, cursor: { syncEpoch, syncVersion, rowId: null } };
}

async function readPage(
  dependencies: PullDependencies,
  userId: string,
  request: PullRequest,
): Promise<PullResponse> {
  const { database, config } = dependencies;
  const userScope = { database, userId };
  const user = await getUser(database, userId);
  const isReset = request.cursor !== null && isCursorObsolete(request.cursor, user);
  const cursor = isReset ? null : request.cursor;

  const { changes, ...page } = await readChangePage(userScope, user, cursor, config.pullPageSize);
  const rowChanges = await readRowChanges(userScope, changes, request.dirtyRowIds);
  const isAccountNeeded = request.isAccountDirty || !cursor || !isCursorCurrent(cursor, user);
  const account = isAccountNeeded ? await loadAccount(dependencies, userId) : undefined;
  return { ...page, ...rowChanges, isReset, account };
}

export async function pullChanges(
  dependencies: PullDependencies,
  session: Session,
  request: PullRequest,
): Promise<PullResponse> {
  const { cursor, exchangeRatesDate } = request;
  const rates = dependencies.rateTable.getRates();
  const exchangeRates = rates.date === exchangeRatesDate ? undefined : rates;
  if (cursor && isCursorCurrent(cursor, session) && !hasDirtyState(request)) {
    return { cursor, isReset: false, remainingRowCount: 0, exchangeRates };
  }
  // One snapshot, so that the cursor never covers a write that the page does not contain.
  const page = await dependencies.database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((database) => readPage({ ...dependencies, database }, session.userId, request));
  return { ...page, exchangeRates };
}
