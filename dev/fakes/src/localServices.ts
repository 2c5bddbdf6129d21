import pg from 'pg';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/inventory_dev';
export const DEFAULT_REDIS_URL = 'redis://127.0.0.1:6379';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Connects to the `postgres` database of the same server, so `databaseUrl` need not exist. */
export async function runMaintenanceStatement(
  databaseUrl: string,
  statement: string,
  values: string[] = [],
): Promise<pg.QueryResult> {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  await client.connect();
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}
