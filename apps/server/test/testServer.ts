import type { RowChanges } from '@inventory/core';
import { sendRawMessage } from '@inventory/fakes/sendRawMessage';
import { SOURCE_EXPORT_WORKER } from '@inventory/fakes/sourceExportWorker';
import { createSourceExtractionPool } from '@inventory/fakes/sourceExtractionPool';
import { createAdapters, type Adapters } from '../src/adapters';
import { loadConfig } from '../src/config/config';
import type { Environment } from '../src/config/environment';
import { createLogger } from '../src/logging/logger';
import { startServer } from '../src/server';
import { runUserTransaction } from '../src/sync/userTransaction';
import { writeRowChanges } from '../src/sync/writeRowChanges';
import { createApiClient } from './apiClient';
import { createFakeClock } from './fakeClock';
import { createFakeMailer } from './fakeMailer';
import { createTestStorage, type TestStorage } from './testStorage';
import { signInUser, type SignInOptions } from './testUser';

/** With the `environment` of a TestStorage, this is a complete configuration. */
export const TEST_ENVIRONMENT = {
  HTTP_PORT: '0',
  INBOUND_SMTP_PORT: '0',
  DATABASE_POOL_SIZE: '4',
  SCHEDULER_ENABLED: 'false',
  FORWARDING_DOMAIN: 'in.example.test',
  OUTGOING_SMTP_URL: 'smtp://smtp.example.test',
  MAIL_FROM: 'codes@example.test',
  ECB_RATES_URL: 'off',
  HOURLY_AUTH_REQUESTS_PER_IP: '1000000',
};

export type TestServerOptions = {
  /** Overrides configuration variables. */
  environment?: Environment;
  adapters?: Partial<Adapters>;
  /** Fixes the clock at this ISO timestamp. By default it follows the system time. */
  now?: string;
  /** Storage to share with another server. `stop` then does not remove it. */
  storage?: TestStorage;
};

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts the real server on a free port, with a fake clock and a fake mailer. */
export async function startTestServer(options: TestServerOptions = {}) {
  const storage = options.storage ?? (await createTestStorage());
  const removeOwnStorage = async () => (options.storage ? undefined : storage.remove());
  const config = loadConfig({
    ...TEST_ENVIRONMENT,
    ...storage.environment,
    ...options.environment,
  });
  const logLines: string[] = [];
  const logger = createLogger(config.logLevel, { write: (line) => logLines.push(line) });
  const clock = createFakeClock(options.now);
  const mailer = createFakeMailer();
  const extractionPool = createSourceExtractionPool();
  const adapters = {
    ...createAdapters(config, logger, extractionPool, SOURCE_EXPORT_WORKER),
    clock,
    mailer,
    ...options.adapters,
  };

  const server = await startServer(config, adapters).catch(async (error) => {
    await removeOwnStorage();
    throw error;
  });
  const url = `http://127.0.0.1:${server.httpPort}`;
  const { database } = server.dependencies;
  const { sentMails, getLatestCode } = mailer;
  return {
    ...server,
    ...createApiClient(url),
    url,
    config,
    database,
    storage,
    clock,
    logLines,
    sentMails,
    getLatestCode,
    signInUser: (signInOptions?: SignInOptions) =>
      signInUser({ url, getLatestCode }, signInOptions),
    /** Resolves when the SMTP receiver has accepted the message, before it is processed. */
    sendEmail: (recipients: string | string[], rawMessage: string | Buffer) =>
      sendRawMessage(server.smtpPort as number, recipients, rawMessage),
    writeRows: (userId: string, rowChanges: RowChanges) =>
      runUserTransaction(database, userId, (transaction) =>
        writeRowChanges(transaction, rowChanges),
      ),
    async stop() {
      await server.stop();
      await extractionPool.close();
      await removeOwnStorage();
    },
  };
}
