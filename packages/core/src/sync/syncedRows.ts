import type { Asset, Attachment, CategoryCorrection, Purchase, Snapshot } from '../inventory';
import type { Recap } from '../recaps';

/** The row type of each table that is replicated to phones. */
export type RowByTable = {
  purchases: Purchase;
  assets: Asset;
  snapshots: Snapshot;
  attachments: Attachment;
  categoryCorrections: CategoryCorrection;
  recaps: Recap;
};

export type SyncedTable = keyof RowByTable;

export const SYNCED_TABLES: readonly SyncedTable[] = [
  'purchases',
  'assets',
  'snapshots',
  'attachments',
  'categoryCorrections',
  'recaps',
];

export type SyncedRows = { [Table in SyncedTable]: RowByTable[Table][] };

export type RowIds = Partial<Record<SyncedTable, string[]>>;

/** Whole rows to insert or replace, and the IDs of rows to delete. */
export type RowChanges = { upserts?: Partial<SyncedRows>; tombstones?: RowIds };
