import type { Account } from '../accounts';
import type { CalendarDate } from '../dates';
import type { ExchangeRates } from '../money';
import type { ValidationErrorCode } from '../validation';
import type { RowChanges, RowIds } from './syncedRows';

export const MAX_JSON_REQUEST_BYTES = 2 * 1024 * 1024;
export const MAX_MUTATIONS_PER_PUSH = 100;
export const MAX_DIRTY_ROW_IDS_PER_TABLE = 1000;

/**
 * POST /sync/push. Only `id` is validated with the request: an otherwise invalid mutation is a
 * stored rejection, so that it never blocks the mutations after it.
 */
export type PushRequest = { mutations: { id: string }[] };

export type MutationRejection = {
  code: ValidationErrorCode;
  field: string | null;
  message: string;
};

/** `rejection` is null for an accepted mutation. */
export type MutationResult = { mutationId: string; rejection: MutationRejection | null };

/** One result per mutation, in request order. */
export type PushResponse = { results: MutationResult[] };

/** The app stores the cursor and returns it unchanged. `rowId` is null after the last page. */
export type SyncCursor = { syncEpoch: string; syncVersion: number; rowId: string | null };

/** POST /sync/pull */
export type PullRequest = {
  cursor: SyncCursor | null;
  /** Rows that pushed mutations wrote on the phone. Each returns as a row or as a tombstone. */
  dirtyRowIds: RowIds;
  /** Requests `account` even if no write happened after `cursor`. */
  isAccountDirty: boolean;
  /** The date of the exchange rates that the phone has. */
  exchangeRatesDate: CalendarDate | null;
};

export type PullResponse = RowChanges & {
  cursor: SyncCursor;
  /** True when the request had another `syncEpoch`: this is the first page of a new copy. */
  isReset: boolean;
  /** The number of rows after `cursor`. The app pulls until it is 0. */
  remainingRowCount: number;
  /** Present when `isAccountDirty` was set or any write happened after the request's cursor. */
  account?: Account;
  /** Present when its date differs from `exchangeRatesDate`. */
  exchangeRates?: ExchangeRates;
};
