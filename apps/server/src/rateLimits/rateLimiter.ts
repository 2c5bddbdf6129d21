import type { Redis } from 'ioredis';
import { RateLimiterMemory, RateLimiterRedis, RateLimiterRes } from 'rate-limiter-flexible';
import type { Config, HourlyLimits } from '../config/config';
import type { Cipher } from '../crypto/cipher';
import { ApiError } from '../http/apiError';

const WINDOW_SECONDS = 3600;

type LimitName = keyof HourlyLimits;

export type RateLimiter = {
  /** Counts one event, and throws an ApiError (by default `rate_limited`) if it exceeds the limit. */
  consumePoint: (
    limitName: LimitName,
    key: string,
    errorCode?: 'rate_limited' | 'too_many_attempts',
  ) => Promise<void>;
  /** Reverses `consumePoint`, for a limit that counts only failures. */
  refundPoint: (limitName: LimitName, key: string) => Promise<void>;
};

/** Counts in Redis under hashed keys. While Redis is unreachable, each process counts in memory. */
export function createRateLimiter(config: Config, redis: Redis, cipher: Cipher): RateLimiter {
  const limiterByName = new Map<LimitName, RateLimiterRedis>();

  function getLimiter(limitName: LimitName): RateLimiterRedis {
    const limit = { points: config.hourlyLimits[limitName], duration: WINDOW_SECONDS };
    const limiter =
      limiterByName.get(limitName) ??
      new RateLimiterRedis({
        ...limit,
        storeClient: redis,
        keyPrefix: `${config.redisKeyPrefix}:limits:${limitName}`,
        insuranceLimiter: new RateLimiterMemory(limit),
      });
    limiterByName.set(limitName, limiter);
    return limiter;
  }

  return {
    async consumePoint(limitName, key, errorCode = 'rate_limited') {
      try {
        await getLimiter(limitName).consume(cipher.calculateHmac(key));
      } catch (rejection) {
        if (rejection instanceof RateLimiterRes) {
          const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
          throw new ApiError(errorCode, `Limit exceeded: limitName=${limitName}`, {
            retryAfterSeconds,
          });
        }
        throw rejection;
      }
    },
    async refundPoint(limitName, key) {
      await getLimiter(limitName).reward(cipher.calculateHmac(key));
    },
  };
}
