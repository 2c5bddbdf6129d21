import type { SqlDatabase } from '../device/deviceServices';

/** Call it before writing to the FileStore, so that every stored file has a row. */
export async function insertStoredFile(connection: SqlDatabase, fileId: string): Promise<void> {
  await connection.runAsync('insert or ignore into storedFiles (fileId) values (?)', [fileId]);
}

export async function deleteStoredFile(connection: SqlDatabase, fileId: string): Promise<void> {
  await connection.runAsync('delete from storedFiles where fileId = ?', [fileId]);
}

/** The `+` removes the column's affinity, so that SQLite uses the expression index. */
export async function listUnlinkedFileIds(connection: SqlDatabase): Promise<string[]> {
  const rows = await connection.getAllAsync<{ fileId: string }>(
    `select fileId from storedFiles
     where not exists (select 1 from attachments where document ->> 'fileId' = +fileId)
       and fileId not in (select fileId from uploads)`,
    [],
  );
  return rows.map(({ fileId }) => fileId);
}
