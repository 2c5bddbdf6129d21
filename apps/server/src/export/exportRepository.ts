import type { Asset, Attachment, CalendarDate, Purchase, Snapshot } from '@inventory/core';
import { sql } from 'kysely';
import { readRows } from '../sync/readRows';
import type { UserScope } from '../sync/userTransaction';

export type ExportRows = {
  assets: Asset[];
  purchases: Purchase[];
  /** Only the attachments whose file has been uploaded. */
  attachments: Attachment[];
  /** The snapshots up to the date of loss; none when there is no such date. */
  snapshots: Snapshot[];
};

/** Reads in one database snapshot, so that every asset has its purchase. */
export function readExportRows(
  { database, userId }: UserScope,
  lossDate: CalendarDate | null,
): Promise<ExportRows> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (transaction) => {
      const scope = { database: transaction, userId };
      return {
        assets: await readRows(scope, 'assets'),
        purchases: await readRows(scope, 'purchases'),
        attachments: await readRows(scope, 'attachments', sql`is_uploaded`),
        snapshots: lossDate ? await readRows(scope, 'snapshots', sql`date <= ${lossDate}`) : [],
      };
    });
}
