import { uuidSchema } from '@inventory/core';

const TABLES_WITH_UUID_KEY = ['purchases', 'assets'];

/** Returns false for an ID that PostgreSQL would refuse as a value of the `id` column of `table`. */
export function isValidRowId(table: string, id: string): boolean {
  return TABLES_WITH_UUID_KEY.includes(table) ? !uuidSchema.validate(id).error : !id.includes('\0');
}
