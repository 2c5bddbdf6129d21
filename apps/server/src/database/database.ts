import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Config } from '../config/config';
import type { Logger } from '../logging/logger';
import type { Tables } from './tables';

const CONNECTION_TIMEOUT_MS = 10_000;
// A host that fails closes no connection. With the operating system's default of two hours, a query
// would wait that long for its reply, and PostgreSQL would retain a user's lock that long.
const KEEP_ALIVE_DELAY_MS = 10_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

/** A connection pool or a transaction. Names are camelCase here and snake_case in PostgreSQL. */
export type Database = Kysely<Tables>;

/** Returns columns as the domain types: number, CalendarDate and Timestamp. */
function createTypeParsers(): pg.CustomTypesConfig {
  const { INT8, DATE, TIMESTAMPTZ } = pg.types.builtins;
  const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ) as (text: string) => Date;
  const typeParsers = new pg.TypeOverrides();
  typeParsers.setTypeParser(INT8, Number);
  typeParsers.setTypeParser(DATE, String);
  typeParsers.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
  return typeParsers;
}

export function createDatabase(
  config: Pick<Config, 'databaseUrl' | 'databasePoolSize'>,
  logger: Logger,
): Database {
  const pool = new pg.Pool({
    connectionString: config.databaseUrl,
    max: config.databasePoolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    types: createTypeParsers(),
  });
  // An `error` event without a listener ends the process. The pool replaces the connection.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ error }, 'PostgreSQL connection failed'));
  });
  pool.on('error', () => logger.debug('Removed a failed idle connection from the pool'));

  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
