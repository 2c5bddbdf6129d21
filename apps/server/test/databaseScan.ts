import { sql } from 'kysely';
import type { Database } from '../src/database/database';

/** Returns, by table name, every row in the schema that has `text` in any column, bytea included. */
export async function findRowsContaining(database: Database, text: string) {
  const hexText = Buffer.from(text).toString('hex');
  const rowsByTableName: Record<string, unknown[]> = {};
  for (const { name } of await database.introspection.getTables()) {
    const { rows } = await sql`
      SELECT * FROM ${sql.table(name)} AS table_row
      WHERE strpos(table_row::text, ${text}) > 0 OR strpos(table_row::text, ${hexText}) > 0
      ORDER BY table_row::text
    `.execute(database);
    if (rows.length > 0) {
      rowsByTableName[name] = rows;
    }
  }
  return rowsByTableName;
}

export async function findTablesContaining(database: Database, text: string) {
  return Object.keys(await findRowsContaining(database, text)).sort();
}
