import type { SyncCursor } from '@inventory/core';
import { ApiError } from '../http/apiError';
import { isValidRowId } from './rowId';

const ROW_ID_PATTERN = /^(?<skippedTombstoneVersion>\d{1,15}):(?<source>\w+):(?<id>.*)$/s;

/** A position in a user's changes, which are ordered by version, source table and ID. */
export type PullPosition = {
  syncVersion: number;
  /** The last change that was sent, or null if all changes of `syncVersion` were. */
  lastKey: { source: string; id: string } | null;
  /** Deletions up to this version precede the phone's first page, so it never had their rows. */
  skippedTombstoneVersion: number;
};

export function encodeCursor(
  syncEpoch: string,
  { syncVersion, lastKey, skippedTombstoneVersion }: PullPosition,
): SyncCursor {
  const rowId = lastKey && `${skippedTombstoneVersion}:${lastKey.source}:${lastKey.id}`;
  return { syncEpoch, syncVersion, rowId };
}

export function decodeCursor({ syncVersion, rowId }: SyncCursor): PullPosition {
  if (rowId === null) {
    return { syncVersion, lastKey: null, skippedTombstoneVersion: 0 };
  }
  const { skippedTombstoneVersion, source, id } = ROW_ID_PATTERN.exec(rowId)?.groups ?? {};
  if (source === undefined || id === undefined || !isValidRowId(source, id)) {
    throw new ApiError('invalid_request', 'cursor.rowId is malformed', { field: 'cursor.rowId' });
  }
  return {
    syncVersion,
    lastKey: { source, id },
    skippedTombstoneVersion: Number(skippedTombstoneVersion),
  };
}
