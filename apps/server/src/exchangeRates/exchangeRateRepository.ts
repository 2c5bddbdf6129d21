import type { Database } from '../database/database';
import type { StoredEcbRates } from './exchangeRateTables';

export function findLatestEcbRates(database: Database): Promise<StoredEcbRates | undefined> {
  return database
    .selectFrom('exchangeRates')
    .select(['date', 'unitsPerEuro', 'fetchedAt'])
    .orderBy('date', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/** The rates of a date never change, because phones identify their copy by that date. */
export async function saveEcbRates(database: Database, rates: StoredEcbRates): Promise<void> {
  await database
    .insertInto('exchangeRates')
    .values(rates)
    .onConflict((conflict) => conflict.column('date').doUpdateSet({ fetchedAt: rates.fetchedAt }))
    .execute();
}
