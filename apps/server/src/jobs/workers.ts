import { Worker, type Job } from 'bullmq';
import type { Dependencies } from '../dependencies';
import { createRedisClient, isRedisConnected } from '../redis/redis';
import type { JobDefinition } from './jobDefinition';

async function runJob<Payload>(
  dependencies: Dependencies,
  { name, run }: JobDefinition<Payload>,
  job: Job<{ payload: Payload }>,
): Promise<void> {
  await run(dependencies, job.data.payload).catch((error: unknown) => {
    dependencies.logger.error({ error, jobName: name, jobId: job.id }, 'Job failed');
    // BullMQ stores the message in Redis, and the original one can quote user content.
    throw new Error(`Job failed: jobName=${name}`);
  });
}

/** `close` waits for the running jobs, unless Redis is unreachable and cannot record their results. */
export function startWorkers(
  dependencies: Dependencies,
  jobs: readonly JobDefinition<never>[],
): { close: () => Promise<void> } {
  const { config, logger } = dependencies;
  // A worker requires that its commands wait for a reconnection instead of failing.
  const connection = createRedisClient(config.redisUrl, logger, { maxRetriesPerRequest: null });
  const workers = jobs.map((definition) => {
    const { name, concurrency } = definition;
    const worker = new Worker<{ payload: never }>(
      name,
      (job) => runJob(dependencies, definition, job),
      {
        connection,
        concurrency,
        prefix: config.redisKeyPrefix,
      },
    );
    return worker.on('error', (error) => logger.warn({ error, jobName: name }, 'Worker failed'));
  });
  return {
    async close() {
      const isForced = !isRedisConnected(connection);
      await Promise.all(workers.map((worker) => worker.close(isForced)));
      connection.disconnect();
    },
  };
}
