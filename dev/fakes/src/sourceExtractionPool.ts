import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';
import {
  createExtractionPool,
  type ExtractionPool,
} from '@inventory/server/extraction/extractionPool';

const require = createRequire(import.meta.url);

/** Returns the real extraction pool, running its TypeScript source in place of the bundle. */
export function createSourceExtractionPool(): ExtractionPool {
  return createExtractionPool({
    workerFileUrl: pathToFileURL(require.resolve('@inventory/server/extraction/extractionWorker')),
    execArgv: ['--import', 'tsx'],
    minThreads: 0,
  });
}
