import { Redis, type RedisOptions } from 'ioredis';
import type { Logger } from '../logging/logger';

const REDIS_TIMEOUT_MS = 1000;
const RECONNECT_DELAY_MS = 500;

/** The client reconnects until `disconnect` is called. */
export function createRedisClient(
  redisUrl: string,
  logger: Logger,
  options: Pick<RedisOptions, 'commandTimeout' | 'enableOfflineQueue' | 'maxRetriesPerRequest'>,
): Redis {
  const redis = new Redis(redisUrl, { ...options, retryStrategy: () => RECONNECT_DELAY_MS });
  redis.on('error', (error) => logger.warn({ error }, 'Redis connection failed'));
  return redis;
}

/**
 * Returns a client whose commands fail quickly, for use during requests. It resolves after the
 * first connection attempt, successful or not, because the API works without Redis.
 */
export async function connectToRedis(redisUrl: string, logger: Logger): Promise<Redis> {
  const redis = createRedisClient(redisUrl, logger, {
    commandTimeout: REDIS_TIMEOUT_MS,
    enableOfflineQueue: false,
  });
  await new Promise<void>((resolve) => redis.once('ready', resolve).once('close', resolve));
  return redis;
}

export function isRedisConnected(redis: Redis): boolean {
  return redis.status === 'ready';
}
