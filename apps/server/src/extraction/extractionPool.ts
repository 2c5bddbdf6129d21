import { availableParallelism } from 'node:os';

import { EXTRACTION_TIMEOUT_MS } from '@inventory/core';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';

import type { ImportParser } from '../import/importParser';
import type { PriceFileParser } from '../valuation/priceFile';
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
  ImportParser &
  PriceFileParser & { close: () => Promise<void> };

type BoundTask<Name extends TaskName> = (
  ...parameters: TaskParameters<Name>
) => Promise<TaskValue<Name>>;

const DEFAULT_MAX_THREADS = Math.min(2, availableParallelism());
const IDLE_THREAD_TIMEOUT_MS = 60_000;
const LARGE_FILE_TIMEOUT_MS = 60_000;
/** With V8's larger defaults, a thread's heap grows to several times its live data. */
const THREAD_RESOURCE_LIMITS = { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 1024 };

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
    resourceLimits: THREAD_RESOURCE_LIMITS,
    // A thread that waits in `Atomics.wait` cannot collect the garbage of its last task.
    atomics: 'disabled',
    recordTiming: false,
  });
  // Calls wait here and not in piscina's queue, where the wait would count towards the timeout.
  const limitConcurrency = pLimit(maxThreads);
  // Large files occupy at most one thread, so that emails and photos do not wait for them.
  const limitLargeFiles = pLimit(1);

  function bindTask<Name extends TaskName>(name: Name, taskTimeoutMs = timeoutMs): BoundTask<Name> {
    return (...parameters) =>
      limitConcurrency(() => runTask(piscina, { name, parameters }, taskTimeoutMs));
  }

  function bindLargeFileTask<Name extends TaskName>(name: Name): BoundTask<Name> {
    return (...parameters) =>
      limitLargeFiles(() => bindTask(name, LARGE_FILE_TIMEOUT_MS)(...parameters));
  }

  return {
    extractFromText: bindTask('extractFromText'),
    extractFromImage: bindTask('extractFromImage'),
    extractFromPdf: bindTask('extractFromPdf'),
    parseMessage: bindTask('parseMimeMessage'),
    parseImportFile: bindLargeFileTask('parseImportFile'),
    convertImportContent: bindLargeFileTask('convertImportContent'),
    parsePriceFile: bindLargeFileTask('parsePriceFile'),
    close: () => piscina.destroy(),
  };
}
