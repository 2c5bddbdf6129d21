import type { Attachment } from '@inventory/core';
import type { ApiFailureCode } from '../api';
import type { SqlDatabase } from '../device/deviceServices';
import { selectDocuments } from './selectDocuments';
import { selectRowCount } from './selectRowCount';

/** The server will refuse the same request again, so only the user retries it. */
export type RefusedUpload = { attachment: Attachment; refusalCode: ApiFailureCode };

const IS_MUTATION_PUSHED =
  'not exists (select 1 from outbox where mutationId = uploads.mutationId)';

/** The `+` removes the column's affinity, so that SQLite uses the expression index. */
const LINKS_TO_UPLOAD = "attachments.document ->> 'fileId' = +uploads.fileId";

export async function insertUpload(
  connection: SqlDatabase,
  fileId: string,
  mutationId: string,
): Promise<void> {
  const sql = 'insert or replace into uploads (fileId, mutationId) values (?, ?)';
  await connection.runAsync(sql, [fileId, mutationId]);
}

/** A server that was restored from a backup can lack a file that it had confirmed. */
export async function enqueueStoredFiles(connection: SqlDatabase): Promise<void> {
  await connection.execAsync(
    'insert or ignore into uploads (fileId) select fileId from storedFiles',
  );
}

/** An upload whose mutation is in the outbox is counted with that mutation. */
export function countUploads(connection: SqlDatabase): Promise<number> {
  return selectRowCount(connection, `select 1 from uploads where ${IS_MUTATION_PUSHED}`);
}

/** Returns one attachment of each file that can be sent now, in commit order. */
export function listReadyUploads(connection: SqlDatabase): Promise<Attachment[]> {
  return selectDocuments(
    connection,
    `select document from uploads cross join attachments on ${LINKS_TO_UPLOAD}
     where refusalCode is null and ${IS_MUTATION_PUSHED}
     group by sequence order by sequence`,
  );
}

export function listRefusedUploads(connection: SqlDatabase): Promise<RefusedUpload[]> {
  return selectDocuments(
    connection,
    `select json_object('attachment', json(attachments.document), 'refusalCode', refusalCode)
       as document
     from uploads cross join attachments on ${LINKS_TO_UPLOAD}
     where refusalCode is not null
     group by sequence order by sequence`,
  );
}

export async function saveRefusal(
  connection: SqlDatabase,
  fileId: string,
  refusalCode: ApiFailureCode,
): Promise<void> {
  const sql = 'update uploads set refusalCode = ? where fileId = ?';
  await connection.runAsync(sql, [refusalCode, fileId]);
}

export async function clearRefusals(connection: SqlDatabase): Promise<void> {
  await connection.execAsync('update uploads set refusalCode = null');
}

export async function deleteUpload(connection: SqlDatabase, fileId: string): Promise<void> {
  await connection.runAsync('delete from uploads where fileId = ?', [fileId]);
}

/** Deletes the uploads whose attachments are deleted or already uploaded. */
export async function deleteObsoleteUploads(connection: SqlDatabase): Promise<void> {
  await connection.execAsync(
    `delete from uploads where ${IS_MUTATION_PUSHED} and not exists (
       select 1 from attachments where ${LINKS_TO_UPLOAD} and not document ->> 'isUploaded'
     )`,
  );
}
