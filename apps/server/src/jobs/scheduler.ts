import type { Queue } from 'bullmq';
import type { Dependencies } from '../dependencies';
import { getJobOptions, type JobDefinition } from './jobDefinition';

const SCHEDULE_CHECK_INTERVAL_MS = 5000;

/** Each run adds the next one, so a schedule without a pending job never runs again. */
async function hasPendingJob(queue: Queue): Promise<boolean> {
  return (await queue.getJobCountByTypes('delayed', 'waiting', 'active')) > 0;
}

/** Stores the schedule of each job in Redis, and stores it again whenever Redis has lost it. */
export async function startScheduler(
  { jobQueue, logger }: Pick<Dependencies, 'jobQueue' | 'logger'>,
  jobs: readonly JobDefinition<never>[],
): Promise<{ close: () => void }> {
  // Redis can hold the schedule of a previous release, so each process overwrites it once.
  const storedJobNames = new Set<string>();

  async function storeSchedule(job: JobDefinition<never>): Promise<void> {
    if (!job.schedule) {
      return;
    }
    const queue = jobQueue.getQueue(job);
    if (!storedJobNames.has(job.name) || !(await hasPendingJob(queue))) {
      await queue.upsertJobScheduler(
        job.name,
        { ...job.schedule, tz: 'UTC' },
        { opts: getJobOptions(job) },
      );
      storedJobNames.add(job.name);
    }
  }

  async function storeSchedules(): Promise<void> {
    try {
      await Promise.all(jobs.map(storeSchedule));
    } catch (error) {
      logger.warn({ error }, 'Failed to store the job schedules');
    }
  }

  await storeSchedules();
  const timer = setInterval(() => void storeSchedules(), SCHEDULE_CHECK_INTERVAL_MS);
  return { close: () => clearInterval(timer) };
}
