import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  DEFAULT_DATABASE_URL,
  DEFAULT_REDIS_URL,
  replaceDatabaseName,
  runMaintenanceStatement,
} from '@inventory/fakes/localServices';
import { Redis } from 'ioredis';

const DATABASE_URL = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
const REDIS_URL = process.env.REDIS_URL ?? DEFAULT_REDIS_URL;

export type TestStorage = Awaited<ReturnType<typeof createTestStorage>>;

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
  await runMaintenanceStatement(DATABASE_URL, `CREATE DATABASE ${name}`);
  const mediaDirectory = await mkdtemp(join(tmpdir(), name));
  return {
    environment: {
      SERVER_SECRET: randomBytes(32).toString('hex'),
      DATABASE_URL: replaceDatabaseName(DATABASE_URL, name),
      REDIS_URL,
      REDIS_KEY_PREFIX: name,
      MEDIA_DIRECTORY: mediaDirectory,
    },
    deleteRedisKeys: () => deleteRedisKeys(name),
    async remove() {
      await Promise.all([
        runMaintenanceStatement(DATABASE_URL, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
        deleteRedisKeys(name),
        rm(mediaDirectory, { recursive: true, force: true }),
      ]);
    },
  };
}
