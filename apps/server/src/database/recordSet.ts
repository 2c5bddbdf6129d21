import { sql, type RawBuilder } from 'kysely';
import { convertToSnakeCase } from './snakeCase';
import type { Tables } from './tables';

/**
 * Returns `rows` as a SQL relation with the column types of `table`. It has one JSON parameter,
 * whereas a VALUES list is slow to build and is limited to 65,535 parameters.
 */
export function createRecordSet<Row>(
  table: keyof Tables,
  columns: readonly (keyof Row & string)[],
  rows: readonly Row[],
): RawBuilder<Row> {
  const columnNames = columns.map((column) => ({ column, sqlName: convertToSnakeCase(column) }));
  const records = rows.map((row) => {
    const record: Record<string, unknown> = {};
    for (const { column, sqlName } of columnNames) {
      // An absent key is read as NULL, and most columns of most rows are null.
      if (row[column] !== null) {
        record[sqlName] = row[column];
      }
    }
    return record;
  });
  return sql<Row>`json_populate_recordset(NULL::${sql.table(table)}, ${JSON.stringify(records)})`;
}
