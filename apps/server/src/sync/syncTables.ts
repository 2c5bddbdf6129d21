import type {
  Asset,
  Attachment,
  CategoryCorrection,
  MutationRejection,
  Purchase,
  Recap,
  Snapshot,
  SyncedTable,
} from '@inventory/core';
import type { GeneratedAlways } from 'kysely';

/** `syncVersion` is that of the transaction that last wrote the row. */
type SyncColumns = { userId: string; syncVersion: number };

export type SyncTables = {
  purchases: SyncColumns &
    Omit<Purchase, 'gmailUrl'> & {
      gmailMailboxAddress: string | null;
      gmailThreadId: string | null;
    };
  /** `marketPriceQuery` is the name that last matched the price file. Phones do not receive it. */
  assets: SyncColumns & Asset & { marketPriceQuery: string | null };
  snapshots: SyncColumns & Snapshot;
  /** `kind` determines which of `assetId` and `purchaseId` equals `parentId`. */
  attachments: SyncColumns &
    Attachment & {
      assetId: GeneratedAlways<string | null>;
      purchaseId: GeneratedAlways<string | null>;
    };
  categoryCorrections: SyncColumns & CategoryCorrection;
  recaps: SyncColumns & Pick<Recap, 'id' | 'weekStart'> & { body: Omit<Recap, 'id' | 'weekStart'> };
  /** Records that a row was deleted at `syncVersion`. The row may since have been created again. */
  tombstones: SyncColumns & { id: GeneratedAlways<string>; tableName: SyncedTable; rowId: string };
  mutationResults: { userId: string; mutationId: string; rejection: MutationRejection | null };
};
