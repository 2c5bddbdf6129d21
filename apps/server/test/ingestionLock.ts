import { sql } from 'kysely';
import { waitUntil } from './waitUntil';

/** Runs `operation` while each ingestion blocks between writing its purchase and committing it. */
export function runWithIngestionBlocked(database, operation) {
  return database.transaction().execute(async (transaction) => {
    await sql`LOCK TABLE known_orders IN SHARE MODE`.execute(transaction);
    return operation();
  });
}

export function waitUntilIngestionIsBlocked(database) {
  const waitingLocksQuery = sql`
    SELECT pid FROM pg_locks JOIN pg_database ON pg_database.oid = pg_locks.database
    WHERE datname = current_database() AND relation = 'known_orders'::regclass AND NOT granted
  `;
  return waitUntil(async () => (await waitingLocksQuery.execute(database)).rows.length > 0);
}
