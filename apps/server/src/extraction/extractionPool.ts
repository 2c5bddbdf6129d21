import { availableParallelism } from 'node:os';

import { EXTRACTION_TIMEOUT_MS } from '@inventory/core';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';

import type { ImportParser } from '../import/importParser';
import { ExtractionError } from './extractionError';
import type {
  TaskName,
  TaskParameters,
  TaskRequest,
  TaskResult,
  TaskValue,
} from './extractionWorker';
import type { ItemExtractor } from './itemExtractor';
import type { MessageParser } from './messageParser';

export type ExtractionPoolOptions = {
  /** The URL of extractionWorker.ts, or of its production bundle. */
  workerFileUrl: URL | string;
  /** `['--import', 'tsx']` for the TypeScript file; empty for the bundle. */
  execArgv: string[];
  /** With 0, no thread starts before the first task. */
  minThreads?: number;
  maxThreads?: number;
  timeoutMs?: number;
};

export type ExtractionPool = ItemExtractor &
  MessageParser &
  ImportParser & { close: () => Promise<void> };

const DEFAULT_MAX_THREADS = Math.min(2, availableParallelism());
const IDLE_THREAD_TIMEOUT_MS = 60_000;
const IMPORT_TIMEOUT_MS = 60_000;

async function runTask<Name extends TaskName>(
  piscina: Piscina,
  request: TaskRequest<Name>,
  timeoutMs: number,
): Promise<TaskValue<Name>> {
  const signal = AbortSignal.timeout(timeoutMs);
  const result = (await piscina.run(request, { signal }).catch((error: unknown) => {
    throw signal.aborted
      ? new ExtractionError('timeout', `${request.name} timed out: timeoutMs=${timeoutMs}`)
      : error;
  })) as TaskResult<TaskValue<Name>>;
  if (result.status === 'rejected') {
    throw new ExtractionError(
      'unreadable',
      `${request.name} failed: errorName=${result.errorName}`,
    );
  }
  return result.value;
}

/** Runs parsing in worker threads, so that the timeout can terminate it. */
export function createExtractionPool({
  workerFileUrl,
  execArgv,
  minThreads = 1,
  maxThreads = DEFAULT_MAX_THREADS,
  timeoutMs = EXTRACTION_TIMEOUT_MS,
}: ExtractionPoolOptions): ExtractionPool {
  const piscina = new Piscina({
    filename: String(workerFileUrl),
    execArgv,
    minThreads,
    maxThreads,
    idleTimeout: IDLE_THREAD_TIMEOUT_MS,
  });
  // Calls wait here and not in piscina's queue, where the wait would count towards the timeout.
  const limitConcurrency = pLimit(maxThreads);
  // Large files occupy at most one thread, so that emails and photos do not wait for them.
  const limitImports = pLimit(1);

  function bindTask<Name extends TaskName>(
    name: Name,
    taskTimeoutMs = timeoutMs,
  ): (...parameters: TaskParameters<Name>) => Promise<TaskValue<Name>> {
    return (...parameters) =>
      limitConcurrency(() => runTask(piscina, { name, parameters }, taskTimeoutMs));
  }

  return {
    extractFromText: bindTask('extractFromText'),
    extractFromImage: bindTask('extractFromImage'),
    extractFromPdf: bindTask('extractFromPdf'),
    parseMessage: bindTask('parseMimeMessage'),
    parseImportFile: (bytes) => limitImports(bindTask('parseImportFile', IMPORT_TIMEOUT_MS), bytes),
    convertImportContent: (content, options) =>
      limitImports(bindTask('convertImportContent', IMPORT_TIMEOUT_MS), content, options),
    close: () => piscina.destroy(),
  };
}
