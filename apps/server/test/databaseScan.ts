import { sql } from 'kysely';
import type { Database } from '../src/database/database';

/** Returns the name of every table in the schema that has `text` in any column, bytea included. */
export async function findTablesContaining(database: Database, text: string) {
  const hexText = Buffer.from(text).toString('hex');
  const tableNames = [];
  for (const { name } of await database.introspection.getTables()) {
    const { rows } = await sql`
      SELECT 1 FROM ${sql.table(name)} AS table_row
      WHERE strpos(table_row::text, ${text}) > 0 OR strpos(table_row::text, ${hexText}) > 0
    `.execute(database);
    if (rows.length > 0) {
      tableNames.push(name);
    }
  }
  return tableNames.sort();
}
