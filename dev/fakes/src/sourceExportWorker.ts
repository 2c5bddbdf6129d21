import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';
import type { ExportWorkerEntry } from '@inventory/server/export/exportRenderer';

const require = createRequire(import.meta.url);

/** The real export worker, run from its TypeScript source in place of the bundle. */
export const SOURCE_EXPORT_WORKER: ExportWorkerEntry = {
  resolveWorkerUrl: (name) => pathToFileURL(require.resolve(`@inventory/server/export/${name}`)),
  execArgv: ['--import', 'tsx'],
};
