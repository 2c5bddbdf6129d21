import { randomBytes, scrypt, timingSafeEqual, type ScryptOptions } from 'node:crypto';
import { promisify } from 'node:util';
import pLimit from 'p-limit';

// One of OWASP's equivalent settings. It uses 32 MiB, which exceeds Node's default `maxmem`.
const SCRYPT_PARAMETERS = { cost: 2 ** 15, blockSize: 8, parallelization: 3 };
const MAX_MEMORY_BYTES = 256 * 1024 * 1024;
const SALT_BYTES = 16;
const KEY_BYTES = 32;
// Leaves two of libuv's four threads to file access and compression.
const MAX_CONCURRENT_HASHES = 2;

const limitConcurrency = pLimit(MAX_CONCURRENT_HASHES);
const runScrypt = promisify<string, string, number, ScryptOptions, Buffer>(scrypt);

function deriveKey(password: string, salt: string, parameters: ScryptOptions): Promise<Buffer> {
  // Keyboards differ in whether they send an accented letter as one code point or two.
  const normalizedPassword = password.normalize('NFKC');
  const options = { ...parameters, maxmem: MAX_MEMORY_BYTES };
  return limitConcurrency(() => runScrypt(normalizedPassword, salt, KEY_BYTES, options));
}

/** Returns `scrypt:cost:blockSize:parallelization:salt:key`. */
export async function hashPassword(password: string): Promise<string> {
  const { cost, blockSize, parallelization } = SCRYPT_PARAMETERS;
  const salt = randomBytes(SALT_BYTES).toString('base64');
  const key = await deriveKey(password, salt, SCRYPT_PARAMETERS);
  return ['scrypt', cost, blockSize, parallelization, salt, key.toString('base64')].join(':');
}

/** Takes equally long when `passwordHash` is null, so that timing does not reveal an account. */
export async function verifyPassword(
  password: string,
  passwordHash: string | null,
): Promise<boolean> {
  if (passwordHash === null) {
    await hashPassword(password);
    return false;
  }
  const [, cost, blockSize, parallelization, salt = '', expectedKey = ''] = passwordHash.split(':');
  const key = await deriveKey(password, salt, {
    cost: Number(cost),
    blockSize: Number(blockSize),
    parallelization: Number(parallelization),
  });
  return timingSafeEqual(key, Buffer.from(expectedKey, 'base64'));
}
