import {
  compareText,
  groupBy,
  type Asset,
  type Attachment,
  type Category,
  type CategoryCorrection,
  type Purchase,
  type Recap,
  type RowByTable,
  type Snapshot,
  type SyncedTable,
} from '@inventory/core';
import { useQuery } from '@tanstack/react-query';
import { useUserSession } from '../session/sessionContexts';
import type { QueryResult } from './combineQueries';
import { createTableQuery, type RowById } from './rowCache';

const NO_ATTACHMENTS: readonly Attachment[] = [];

/** A component re-renders only when the result of `select` changes identity. */
function useTable<Table extends SyncedTable, Data>(
  table: Table,
  select: (rowById: RowById<RowByTable[Table]>) => Data,
): QueryResult<Data> {
  const { replica } = useUserSession();
  return useQuery({ ...createTableQuery(replica, table), select });
}

function selectRows<Row>(rowById: RowById<Row>): Row[] {
  return [...rowById.values()];
}

/** Runs `select` once per version of a table, however many components subscribe to it. */
function memoizeSelector<Row, Data>(
  select: (rowById: RowById<Row>) => Data,
): (rowById: RowById<Row>) => Data {
  const dataByTableVersion = new WeakMap<RowById<Row>, Data>();
  return (rowById) => {
    const data = dataByTableVersion.get(rowById) ?? select(rowById);
    dataByTableVersion.set(rowById, data);
    return data;
  };
}

const selectAssets = memoizeSelector<Asset, readonly Asset[]>(selectRows);

const selectReviewCount = memoizeSelector<Asset, number>(
  (assetById) => selectAssets(assetById).filter(({ status }) => status === 'pending_review').length,
);

function groupAttachmentsByParentId(
  attachmentById: RowById<Attachment>,
): Map<string, Attachment[]> {
  const groups = groupBy(selectRows(attachmentById), ({ parentId }) => parentId);
  for (const attachments of groups.values()) {
    attachments.sort(
      (first, second) =>
        compareText(first.createdAt, second.createdAt) || compareText(first.id, second.id),
    );
  }
  return groups;
}

const selectAttachmentsByParentId = memoizeSelector(groupAttachmentsByParentId);

function selectCategoryByNameKey(
  correctionById: RowById<CategoryCorrection>,
): Map<string, Category> {
  return new Map(selectRows(correctionById).map(({ id, category }) => [id, category]));
}

function selectRecapsNewestFirst(recapById: RowById<Recap>): Recap[] {
  return selectRows(recapById).sort((first, second) => (first.weekEnd < second.weekEnd ? 1 : -1));
}

/** Returns the assets of every status, in no particular order. */
export function useAssets(): QueryResult<readonly Asset[]> {
  return useTable('assets', selectAssets);
}

/** `data` is null when `assetId` does not exist, such as after a deletion on another device. */
export function useAsset(assetId: string): QueryResult<Asset | null> {
  return useTable('assets', (assetById) => assetById.get(assetId) ?? null);
}

/** Returns the number of assets in `pending_review`, or 0 until the assets have loaded. */
export function useReviewCount(): number {
  return useTable('assets', selectReviewCount).data ?? 0;
}

/** During a sync, an asset can arrive before its purchase. */
export function usePurchaseById(): QueryResult<ReadonlyMap<string, Purchase>> {
  return useTable('purchases', (purchaseById) => purchaseById);
}

export function useSnapshots(): QueryResult<readonly Snapshot[]> {
  return useTable('snapshots', selectRows);
}

/** Maps an asset ID to its photos and a purchase ID to its receipts, oldest first. */
export function useAttachmentsByParentId(): QueryResult<ReadonlyMap<string, Attachment[]>> {
  return useTable('attachments', selectAttachmentsByParentId);
}

/** Returns the photos of an asset or the receipts of a purchase, oldest first. */
export function useAttachments(parentId: string): QueryResult<readonly Attachment[]> {
  return useTable(
    'attachments',
    (attachmentById) => selectAttachmentsByParentId(attachmentById).get(parentId) ?? NO_ATTACHMENTS,
  );
}

/** Returns the user's category corrections in the form that `suggestCategory` takes. */
export function useCategoryByNameKey(): QueryResult<ReadonlyMap<string, Category>> {
  return useTable('categoryCorrections', selectCategoryByNameKey);
}

export function useRecaps(): QueryResult<readonly Recap[]> {
  return useTable('recaps', selectRecapsNewestFirst);
}
