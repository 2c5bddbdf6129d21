import { isDeepStrictEqual } from 'node:util';
import {
  calculateRecap,
  hasPurchaseUntil,
  listDueWeeks,
  type CalendarDate,
  type ExchangeRates,
  type Recap,
} from '@inventory/core';
import type { User } from '../accounts/userRepository';
import type { Database } from '../database/database';
import type { Dependencies } from '../dependencies';
import { readRows } from '../sync/readRows';
import { runUserTransaction } from '../sync/userTransaction';
import { writeRowChanges } from '../sync/writeRowChanges';
import { findLatestRecap } from './recapRepository';

type RecapUser = Pick<User, 'id' | 'syncVersion' | 'homeCurrency' | 'recapWeekday'>;

type RecapInputs = { today: CalendarDate; exchangeRates: ExchangeRates };

/** Returns the recaps that are missing, and the latest stored one if it is out of date. */
async function calculateChangedRecaps(
  database: Database,
  { id: userId, homeCurrency, recapWeekday }: RecapUser,
  { today, exchangeRates }: RecapInputs,
): Promise<Recap[]> {
  const userScope = { database, userId };
  const latestRecap = await findLatestRecap(userScope);
  const assets = await readRows(userScope, 'assets');
  const snapshots = await readRows(userScope, 'snapshots');
  const dueWeeks = listDueWeeks(latestRecap, recapWeekday, today).filter(({ weekEnd }) =>
    hasPurchaseUntil(assets, weekEnd),
  );
  // A purchase can be imported or corrected after its week has ended.
  const weeks = latestRecap ? [latestRecap, ...dueWeeks] : dueWeeks;
  return weeks
    .map((week) => calculateRecap({ assets, snapshots }, week, { homeCurrency, exchangeRates }))
    .filter((recap) => !isDeepStrictEqual(recap, latestRecap));
}

/** Writes nothing when the user's recaps are up to date. */
export async function updateRecaps(
  { database, rateTable }: Pick<Dependencies, 'database' | 'rateTable'>,
  user: RecapUser,
  today: CalendarDate,
): Promise<void> {
  const inputs = { today, exchangeRates: rateTable.getRates() };
  const changedRecaps = await calculateChangedRecaps(database, user, inputs);
  if (changedRecaps.length === 0) {
    return;
  }
  await runUserTransaction(database, user.id, async (transaction) => {
    const hasConcurrentWrite = transaction.syncVersion !== user.syncVersion + 1;
    const recaps = hasConcurrentWrite
      ? await calculateChangedRecaps(transaction.database, transaction.user, inputs)
      : changedRecaps;
    await writeRowChanges(transaction, { upserts: { recaps } });
  });
}
