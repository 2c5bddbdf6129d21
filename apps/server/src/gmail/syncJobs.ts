import type { JobDefinition } from '../jobs/jobDefinition';
import type { JobQueue } from '../jobs/jobQueue';
import { listDueUserIds } from './connectionRepository';
import { runDueStep } from './syncService';

const DISPATCH_INTERVAL_MS = 5000;
const DISPATCH_BATCH_SIZE = 1000;

/** Runs one step and then goes to the end of the queue, so the syncs of all users alternate. */
export const gmailSyncJob: JobDefinition<{ userId: string }> = {
  name: 'gmail-sync',
  concurrency: 8,
  retryCount: 0,
  async run(dependencies, { userId }) {
    const result = await runDueStep(dependencies, userId);
    if (result) {
      await enqueueSyncStep(dependencies.jobQueue, userId, result.pacingDelayMs);
    }
  },
};

/** A user has one job at a time. A job that is added while another runs starts after it. */
export function enqueueSyncStep(jobQueue: JobQueue, userId: string, delayMs = 0): Promise<void> {
  const deduplication = { id: userId, keepLastIfActive: true };
  return jobQueue.enqueueJob(gmailSyncJob, { userId }, { delay: delayMs, deduplication });
}

/** A job whose queue entry Redis has lost never runs, and would suppress the user's later jobs. */
async function removeOrphanedJob(jobQueue: JobQueue, userId: string): Promise<void> {
  const queue = jobQueue.getQueue(gmailSyncJob);
  const jobId = await queue.getDeduplicationJobId(userId);
  if (jobId !== null && (await queue.getJobState(jobId)) === 'unknown') {
    await queue.remove(jobId);
  }
}

/** Starts the periodic syncs, and resumes those whose backoff has ended or whose job was lost. */
export const gmailDispatchJob: JobDefinition = {
  name: 'gmail-dispatch',
  concurrency: 1,
  retryCount: 0,
  schedule: { every: DISPATCH_INTERVAL_MS },
  async run({ config, database, clock, jobQueue }) {
    if (config.gmail) {
      const now = clock.getNow().toISOString();
      const userIds = await listDueUserIds(database, now, DISPATCH_BATCH_SIZE);
      await Promise.all(userIds.map((userId) => removeOrphanedJob(jobQueue, userId)));
      await Promise.all(userIds.map((userId) => enqueueSyncStep(jobQueue, userId)));
    }
  },
};
