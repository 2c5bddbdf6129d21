import type { SqlDatabase } from '../device/deviceServices';

/** Returns the number of rows that `sql` selects. */
export async function selectRowCount(connection: SqlDatabase, sql: string): Promise<number> {
  const countSql = `select count(*) as rowCount from (${sql})`;
  const [row] = await connection.getAllAsync<{ rowCount: number }>(countSql, []);
  return row?.rowCount ?? 0;
}
