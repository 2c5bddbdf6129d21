import type { SqlDatabase, SqlValue } from '../device/deviceServices';

/**
 * Returns the parsed `document` column of `sql`. SQLite concatenates the rows, so one string
 * crosses the native boundary and `JSON.parse` runs once.
 */
export async function selectDocuments<Document>(
  connection: SqlDatabase,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<Document[]> {
  const [row] = await connection.getAllAsync<{ documents: string | null }>(
    `select '[' || group_concat(document) || ']' as documents from (${sql})`,
    parameters,
  );
  return JSON.parse(row?.documents ?? '[]') as Document[];
}
