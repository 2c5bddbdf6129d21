import type { JobsOptions } from 'bullmq';
import type { Dependencies } from '../dependencies';

const DEFAULT_RETRY_DELAY_MS = 1000;

/** A job can run twice or be lost with Redis, so PostgreSQL records the work that is pending. */
export type JobDefinition<Payload = undefined> = {
  /** Also the name of the job's own queue. */
  name: string;
  /** The number of jobs that one worker process runs at a time. */
  concurrency: number;
  retryCount: number;
  /** The delay before the first retry. It doubles with each retry. */
  retryDelayMs?: number;
  /** A cron pattern in UTC, or an interval in milliseconds. A scheduled run has no payload. */
  schedule?: { pattern: string } | { every: number };
  /** `payload` is stored in Redis as JSON, so it holds IDs and never user content. */
  run: (dependencies: Dependencies, payload: Payload) => Promise<void>;
};

export function getJobOptions(job: JobDefinition<never>): JobsOptions {
  return {
    attempts: job.retryCount + 1,
    backoff: { type: 'exponential', delay: job.retryDelayMs ?? DEFAULT_RETRY_DELAY_MS },
    // BullMQ ignores a new job while a retained one has the same jobId.
    removeOnComplete: true,
    removeOnFail: true,
  };
}
