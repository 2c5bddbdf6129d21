import { once } from 'node:events';
import { createAdapters } from './adapters';
import { loadConfig } from './config/config';
import { createExtractionPool } from './extraction/extractionPool';
import { createLogger } from './logging/logger';
import { startServer } from './server';

const SHUTDOWN_TIMEOUT_MS = 25_000;

const logger = createLogger('info');

// Also receives start-up failures. Node's own handler would print every property of the error.
process.on('uncaughtException', (error) => {
  logger.fatal({ error }, 'Server failed');
  process.exit(1);
});

const config = loadConfig(process.env);
logger.level = config.logLevel;
const extractionPool = createExtractionPool({
  workerFileUrl: new URL('extractionWorker.js', import.meta.url),
  execArgv: [],
});
const adapters = createAdapters(config, logger, extractionPool, {
  resolveWorkerUrl: (name) => new URL(`${name}.js`, import.meta.url),
  execArgv: [],
});
const server = await startServer(config, adapters);

await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
setTimeout(() => {
  throw new Error(`Shutdown timed out: timeoutMs=${SHUTDOWN_TIMEOUT_MS}`);
}, SHUTDOWN_TIMEOUT_MS).unref();
await server.stop();
await extractionPool.close();
logger.info('Server stopped');
