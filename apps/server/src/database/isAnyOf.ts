import { sql, type RawBuilder } from 'kysely';

/** Unlike `IN`, it accepts an empty list and has one parameter for any number of values. */
export function isAnyOf(column: string, values: readonly string[]): RawBuilder<boolean> {
  return sql<boolean>`${sql.ref(column)} = ANY(${values})`;
}
