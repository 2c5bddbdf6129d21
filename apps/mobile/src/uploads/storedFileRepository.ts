import type { SqlDatabase } from '../device/deviceServices';

/** Call it before writing to the FileStore, so that every stored file has a row. */
export async function insertStoredFile(connection: SqlDatabase, fileId: string): Promise<void> {
  await connection.runAsync('insert or ignore into storedFiles (fileId) values (?)', [fileId]);
}

export async function deleteStoredFile(connection: SqlDatabase, fileId: string): Promise<void> {
  await connection.runAsync('delete from storedFiles where fileId = ?', [fileId]);
}

export async function listUnlinkedFileIds(connection: SqlDatabase): Promise<string[]> {
  const rows = await connection.getAllAsync<{ fileId: string }>(
    `select fileId from storedFiles
     where fileId not in (select document ->> 'fileId' from attachments)
       and fileId not in (select fileId from uploads)`,
    [],
  );
  return rows.map(({ fileId }) => fileId);
}
