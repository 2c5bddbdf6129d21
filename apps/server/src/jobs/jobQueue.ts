import { Queue, type JobsOptions } from 'bullmq';
import type { Redis } from 'ioredis';
import type { Logger } from '../logging/logger';
import { getJobOptions, type JobDefinition } from './jobDefinition';

/** A job is dropped while another with the same `jobId` is waiting or running. `delay` is in ms. */
type EnqueueOptions = Pick<JobsOptions, 'jobId' | 'delay' | 'priority' | 'deduplication'>;

export type JobQueue = {
  /** Logs a failure and never rejects: a scheduled job finds the pending work in PostgreSQL. */
  enqueueJob: <Payload>(
    job: JobDefinition<Payload>,
    payload: Payload,
    options?: EnqueueOptions,
  ) => Promise<void>;
  /** Returns the BullMQ queue of `job`. */
  getQueue: (job: JobDefinition<never>) => Queue;
  close: () => Promise<void>;
};

/** @param redis - A client with a command timeout, which bounds the duration of `enqueueJob`. */
export function createJobQueue(redis: Redis, prefix: string, logger: Logger): JobQueue {
  const queueByName = new Map<string, Queue>();

  function createQueue(name: string): Queue {
    // Without these options, a queue that is created during an outage waits for Redis.
    const queue = new Queue(name, {
      connection: redis,
      prefix,
      skipWaitingForReady: true,
      skipVersionCheck: true,
    });
    queue.on('error', (error) => logger.debug({ error, jobName: name }, 'Queue failed'));
    queueByName.set(name, queue);
    return queue;
  }

  function getQueue({ name }: JobDefinition<never>): Queue {
    return queueByName.get(name) ?? createQueue(name);
  }

  return {
    getQueue,
    async enqueueJob(job, payload, options) {
      try {
        await getQueue(job).add(job.name, { payload }, { ...getJobOptions(job), ...options });
      } catch (error) {
        logger.error({ error, jobName: job.name }, 'Failed to enqueue a job');
      }
    },
    async close() {
      await Promise.all([...queueByName.values()].map((queue) => queue.close()));
    },
  };
}
