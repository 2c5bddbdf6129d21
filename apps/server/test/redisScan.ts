import type { TestServer } from './testServer';

const READ_COMMAND_BY_TYPE = {
  string: (key) => ['GET', key],
  hash: (key) => ['HGETALL', key],
  list: (key) => ['LRANGE', key, 0, -1],
  set: (key) => ['SMEMBERS', key],
  zset: (key) => ['ZRANGE', key, 0, -1],
  stream: (key) => ['XRANGE', key, '-', '+'],
};

/** Returns each of the server's Redis keys that has `text` in its name or value. */
export async function findRedisKeysContaining({ dependencies, config }: TestServer, text: string) {
  const { redis } = dependencies;
  const matchingKeys = [];
  for (const key of await redis.keys(`${config.redisKeyPrefix}:*`)) {
    // The type is "none" for a key that was deleted in the meantime.
    const readCommand = READ_COMMAND_BY_TYPE[await redis.type(key)]?.(key);
    const value = readCommand && (await redis.call(...readCommand));
    if (JSON.stringify([key, value]).includes(text)) {
      matchingKeys.push(key);
    }
  }
  return matchingKeys;
}
