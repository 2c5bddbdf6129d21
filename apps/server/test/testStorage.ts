import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Redis } from 'ioredis';
import pg from 'pg';

const DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432';
const REDIS_URL = process.env.REDIS_URL ?? 'redis://127.0.0.1:6379';

export type TestStorage = Awaited<ReturnType<typeof createTestStorage>>;

function getDatabaseUrl(databaseName: string) {
  const url = new URL(DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function runMaintenanceStatement(statement: string) {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

async function deleteRedisKeys(keyPrefix: string) {
  const redis = new Redis(REDIS_URL);
  try {
    for await (const keys of redis.scanStream({ match: `${keyPrefix}:*`, count: 1000 })) {
      if (keys.length > 0) {
        await redis.unlink(keys);
      }
    }
  } finally {
    redis.disconnect();
  }
}

/** Creates an empty database, a Redis key prefix and a media directory that nothing else uses. */
export async function createTestStorage() {
  const name = `inventory_test_${randomBytes(8).toString('hex')}`;
  await runMaintenanceStatement(`CREATE DATABASE ${name}`);
  const mediaDirectory = await mkdtemp(join(tmpdir(), name));
  return {
    environment: {
      SERVER_SECRET: randomBytes(32).toString('hex'),
      DATABASE_URL: getDatabaseUrl(name),
      REDIS_URL,
      REDIS_KEY_PREFIX: name,
      MEDIA_DIRECTORY: mediaDirectory,
    },
    deleteRedisKeys: () => deleteRedisKeys(name),
    async remove() {
      await Promise.all([
        runMaintenanceStatement(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
        deleteRedisKeys(name),
        rm(mediaDirectory, { recursive: true, force: true }),
      ]);
    },
  };
}
