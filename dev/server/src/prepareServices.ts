import { runMaintenanceStatement } from '@inventory/fakes/localServices';
import type { Config } from '@inventory/server/config/config';
import { ConfigError } from '@inventory/server/config/environment';
import { createLogger } from '@inventory/server/logging/logger';
import { connectToRedis, isRedisConnected } from '@inventory/server/redis/redis';
import pg from 'pg';

async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const { host, pathname } = new URL(databaseUrl);
  const databaseName = decodeURIComponent(pathname.slice(1));
  try {
    const { rowCount } = await runMaintenanceStatement(
      databaseUrl,
      'SELECT FROM pg_database WHERE datname = $1',
      [databaseName],
    );
    if (rowCount === 0) {
      await runMaintenanceStatement(
        databaseUrl,
        `CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`,
      );
    }
  } catch (error) {
    throw new ConfigError(
      `Cannot use PostgreSQL at ${host} (${String(error)}): start it, or set DATABASE_URL.`,
    );
  }
}

async function checkRedisConnection(redisUrl: string): Promise<void> {
  const redis = await connectToRedis(redisUrl, createLogger('silent'));
  const isConnected = isRedisConnected(redis);
  redis.disconnect();
  if (!isConnected) {
    throw new ConfigError(
      `Cannot reach Redis at ${new URL(redisUrl).host}: start it, or set REDIS_URL.`,
    );
  }
}

/** Throws a ConfigError that names the variable of an unreachable service. */
export async function prepareServices({ databaseUrl, redisUrl }: Config): Promise<void> {
  await checkRedisConnection(redisUrl);
  await createDatabaseIfMissing(databaseUrl);
}
