import { resolve } from 'node:path';
import Joi from 'joi';
import { loadGmailConfig, type GmailConfig } from '../gmail/gmailConfig';
import { createListSchema, createVariableReader, type Environment } from './environment';

const ROLES = ['api', 'worker', 'smtp'] as const;
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];
const DEFAULT_ECB_RATES_URL = 'https://www.ecb.europa.eu/stats/eurofxref/eurofxref-daily.xml';
const DEFAULT_STORAGE_LIMIT_BYTES = 10 * 1024 ** 3;
const MIN_SECRET_LENGTH = 32;
const PLACEHOLDER_SECRET_PATTERN = /change.?me|secret|example|default|development|^(.{1,8})\1+$/i;

export const DEFAULT_INBOUND_SMTP_PORT = 2525;

export type Role = (typeof ROLES)[number];

/** The number of events that one key, such as an email address, may cause in an hour. */
export type HourlyLimits = {
  authRequestsPerIp: number;
  codesPerEmail: number;
  wrongCodesPerEmail: number;
  wrongPasswordsPerEmail: number;
  messagesPerAlias: number;
  extractionsPerUser: number;
  exportsPerUser: number;
};

export type InboundSmtpConfig = {
  host: string;
  port: number;
  certificateFile: string | undefined;
  keyFile: string | undefined;
};

/** docs/operations.md describes the variable of each property. */
export type Config = {
  roles: Role[];
  secret: string;
  logLevel: string;
  databaseUrl: string;
  databasePoolSize: number;
  redisUrl: string;
  redisKeyPrefix: string;
  isSchedulerEnabled: boolean;
  httpHost: string;
  httpPort: number;
  trustedProxies: string[];
  pullPageSize: number;
  mediaDirectory: string;
  storageLimitBytes: number;
  forwardingDomain: string;
  inboundSmtp: InboundSmtpConfig;
  outgoingSmtpUrl: string;
  mailFrom: string;
  /** Null when the server has no Google credentials. */
  gmail: GmailConfig | null;
  priceFilePath: string | undefined;
  /** A URL, or "off". */
  ecbRatesUrl: string;
  hourlyLimits: HourlyLimits;
};

const countSchema = Joi.number().integer().min(1);

const secretSchema = Joi.string()
  .min(MIN_SECRET_LENGTH)
  .pattern(PLACEHOLDER_SECRET_PATTERN, { invert: true })
  .message('must be random, such as the output of `openssl rand -hex 32`');

function createUrlSchema(...schemes: string[]): Joi.StringSchema {
  return Joi.string().uri({ scheme: schemes });
}

/** Throws a ConfigError that names the first missing or invalid variable. */
export function loadConfig(environment: Environment): Config {
  const readVariable = createVariableReader(environment);
  return {
    roles: readVariable('ROLES', createListSchema<Role>(Joi.valid(...ROLES)).default([...ROLES])),
    secret: readVariable('SERVER_SECRET', secretSchema.required()),
    logLevel: readVariable(
      'LOG_LEVEL',
      Joi.string()
        .valid(...LOG_LEVELS)
        .default('info'),
    ),
    databaseUrl: readVariable('DATABASE_URL', createUrlSchema('postgres', 'postgresql').required()),
    databasePoolSize: readVariable('DATABASE_POOL_SIZE', countSchema.default(10)),
    redisUrl: readVariable('REDIS_URL', createUrlSchema('redis', 'rediss').required()),
    redisKeyPrefix: readVariable('REDIS_KEY_PREFIX', Joi.string().default('inventory')),
    isSchedulerEnabled: readVariable('SCHEDULER_ENABLED', Joi.boolean().default(true)),
    httpHost: readVariable('HTTP_HOST', Joi.string().hostname().default('127.0.0.1')),
    httpPort: readVariable('HTTP_PORT', Joi.number().port().default(3000)),
    trustedProxies: readVariable(
      'TRUSTED_PROXIES',
      createListSchema<string>(Joi.string().ip()).default([]),
    ),
    pullPageSize: readVariable('PULL_PAGE_SIZE', countSchema.default(4000)),
    mediaDirectory: resolve(readVariable('MEDIA_DIRECTORY', Joi.string().required())),
    storageLimitBytes: readVariable(
      'STORAGE_BYTES_PER_USER',
      countSchema.default(DEFAULT_STORAGE_LIMIT_BYTES),
    ),
    forwardingDomain: readVariable(
      'FORWARDING_DOMAIN',
      Joi.string().hostname().lowercase().required(),
    ),
    inboundSmtp: {
      host: readVariable('INBOUND_SMTP_HOST', Joi.string().hostname().default('127.0.0.1')),
      port: readVariable(
        'INBOUND_SMTP_PORT',
        Joi.number().port().default(DEFAULT_INBOUND_SMTP_PORT),
      ),
      certificateFile: readVariable('INBOUND_SMTP_CERTIFICATE_FILE', Joi.string()),
      keyFile: readVariable('INBOUND_SMTP_KEY_FILE', Joi.string()),
    },
    outgoingSmtpUrl: readVariable('OUTGOING_SMTP_URL', createUrlSchema('smtp', 'smtps').required()),
    mailFrom: readVariable('MAIL_FROM', Joi.string().required()),
    gmail: loadGmailConfig(environment),
    priceFilePath: readVariable('PRICE_FILE', Joi.string()),
    ecbRatesUrl: readVariable(
      'ECB_RATES_URL',
      createUrlSchema('http', 'https').allow('off').default(DEFAULT_ECB_RATES_URL),
    ),
    hourlyLimits: {
      authRequestsPerIp: readVariable('HOURLY_AUTH_REQUESTS_PER_IP', countSchema.default(200)),
      messagesPerAlias: readVariable('HOURLY_MESSAGES_PER_ALIAS', countSchema.default(500)),
      extractionsPerUser: readVariable('HOURLY_EXTRACTIONS_PER_USER', countSchema.default(600)),
      exportsPerUser: readVariable('HOURLY_EXPORTS_PER_USER', countSchema.default(60)),
      codesPerEmail: readVariable('HOURLY_CODES_PER_EMAIL', countSchema.default(10)),
      wrongCodesPerEmail: readVariable('HOURLY_WRONG_CODES_PER_EMAIL', countSchema.default(10)),
      wrongPasswordsPerEmail: readVariable(
        'HOURLY_WRONG_PASSWORDS_PER_EMAIL',
        countSchema.default(10),
      ),
    },
  };
}
