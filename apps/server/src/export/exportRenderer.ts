import { mkdtemp, open, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import type { ExportFormat } from '@inventory/core';
import { Piscina } from 'piscina';
import { ApiError } from '../http/apiError';
import type { ExportTask, RenderRequest } from './exportTask';

const MAX_THREADS = 2;
/** Each waiting task holds a whole inventory in memory. */
const MAX_QUEUED_TASKS = 8;
const IDLE_THREAD_TIMEOUT_MS = 10_000;
const RENDER_TIMEOUT_MS = 600_000;

type WorkerName = 'claimWorker' | 'csvWorker';

/** A CSV has its own entry point, because loading the PDF libraries takes longer than writing it. */
const WORKER_NAME_BY_FORMAT: Record<ExportFormat, WorkerName> = {
  pdf: 'claimWorker',
  xlsx: 'claimWorker',
  csv: 'csvWorker',
  zip: 'csvWorker',
};

export type ExportFile = { stream: Readable; sizeBytes: number };

export type ExportRenderer = {
  /** The caller must consume or destroy the stream. Aborting `signal` terminates the thread. */
  renderFile: (task: ExportTask, signal: AbortSignal) => Promise<ExportFile>;
  close: () => Promise<void>;
};

export type ExportWorkerEntry = {
  /** Returns the URL of the TypeScript file, or of its production bundle. */
  resolveWorkerUrl: (name: WorkerName) => URL;
  /** `['--import', 'tsx']` for the TypeScript file; empty for the bundle. */
  execArgv: string[];
};

/** Renders in worker threads that exit when idle, which releases the fonts and PDF libraries. */
export function createExportRenderer({
  resolveWorkerUrl,
  execArgv,
}: ExportWorkerEntry): ExportRenderer {
  const piscina = new Piscina<RenderRequest, void>({
    execArgv,
    minThreads: 0,
    maxThreads: MAX_THREADS,
    idleTimeout: IDLE_THREAD_TIMEOUT_MS,
  });

  async function renderFile(task: ExportTask, signal: AbortSignal): Promise<ExportFile> {
    // The thread writes to a file and not to the response, so that a slow phone does not occupy it.
    const outputDirectory = await mkdtemp(join(tmpdir(), 'inventory-export-'));
    const outputPath = join(outputDirectory, 'output');
    try {
      // No await separates the check from the task, so that simultaneous requests are counted.
      if (piscina.queueSize >= MAX_QUEUED_TASKS) {
        throw new ApiError('rate_limited', `Export queue is full: queueSize=${piscina.queueSize}`);
      }
      await piscina.run(
        { task, outputPath },
        {
          filename: resolveWorkerUrl(WORKER_NAME_BY_FORMAT[task.request.format]).href,
          signal: AbortSignal.any([signal, AbortSignal.timeout(RENDER_TIMEOUT_MS)]),
        },
      );
      const { size } = await stat(outputPath);
      const handle = await open(outputPath);
      return { stream: handle.createReadStream(), sizeBytes: size };
    } finally {
      // An open file stays readable after it is unlinked.
      await rm(outputDirectory, { recursive: true, force: true });
    }
  }

  return { renderFile, close: () => piscina.destroy() };
}
