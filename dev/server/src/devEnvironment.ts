import { createHash } from 'node:crypto';
import { hostname } from 'node:os';
import { fileURLToPath } from 'node:url';
import { DEFAULT_DATABASE_URL, DEFAULT_REDIS_URL } from '@inventory/fakes/localServices';
import type { Environment } from '@inventory/server/config/environment';

const MEDIA_DIRECTORY = fileURLToPath(new URL('../../../.data/media', import.meta.url));

/** The value of each variable that the developer has not set. */
export const DEV_ENVIRONMENT: Environment = {
  // Constant across restarts, so that data encrypted in an earlier run stays readable.
  SERVER_SECRET: createHash('sha256').update(hostname()).digest('hex'),
  LOG_LEVEL: 'warn',
  DATABASE_URL: DEFAULT_DATABASE_URL,
  REDIS_URL: DEFAULT_REDIS_URL,
  REDIS_KEY_PREFIX: 'inventory_dev',
  MEDIA_DIRECTORY,
  FORWARDING_DOMAIN: 'in.inventory.test',
  MAIL_FROM: 'Purchase Inventory <codes@inventory.test>',
  HOURLY_AUTH_REQUESTS_PER_IP: '100000',
};
