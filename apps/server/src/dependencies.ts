import type { Redis } from 'ioredis';
import type { Adapters } from './adapters';
import { createMediaStore, type MediaStore } from './attachments/mediaStore';
import type { Config } from './config/config';
import { createCipher, type Cipher } from './crypto/cipher';
import { createDatabase, type Database } from './database/database';
import { migrateDatabase } from './database/migrateDatabase';
import { openStoredRateTable } from './exchangeRates/storedRateTable';
import { createExportRenderer, type ExportRenderer } from './export/exportRenderer';
import { createJobQueue, type JobQueue } from './jobs/jobQueue';
import { createRateLimiter, type RateLimiter } from './rateLimits/rateLimiter';
import { connectToRedis } from './redis/redis';
import type { ShutdownStack } from './shutdownStack';

/** What routers and jobs receive. A service declares the part that it uses with `Pick`. */
export type Dependencies = Adapters & {
  config: Config;
  database: Database;
  redis: Redis;
  cipher: Cipher;
  exportRenderer: ExportRenderer;
  jobQueue: JobQueue;
  mediaStore: MediaStore;
  rateLimiter: RateLimiter;
};

/** Connects to PostgreSQL and Redis, and migrates the database. */
export async function createDependencies(
  config: Config,
  adapters: Adapters,
  shutdownStack: ShutdownStack,
): Promise<Dependencies> {
  const { logger } = adapters;

  const database = createDatabase(config, logger);
  shutdownStack.addStep(() => database.destroy());
  await migrateDatabase(database);

  const rateTable = await openStoredRateTable(adapters.rateTable, database, logger);
  shutdownStack.addStep(rateTable.close);

  const redis = await connectToRedis(config.redisUrl, logger);
  shutdownStack.addStep(() => redis.disconnect());

  const jobQueue = createJobQueue(redis, config.redisKeyPrefix, logger);
  shutdownStack.addStep(jobQueue.close);

  const exportRenderer = createExportRenderer(adapters.exportWorker);
  shutdownStack.addStep(exportRenderer.close);

  const cipher = createCipher(config.secret);
  return {
    ...adapters,
    config,
    database,
    redis,
    cipher,
    exportRenderer,
    jobQueue,
    mediaStore: createMediaStore(config.mediaDirectory),
    rateTable,
    rateLimiter: createRateLimiter(config, redis, cipher),
  };
}
