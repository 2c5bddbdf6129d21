import pLimit from 'p-limit';
import type { Dependencies } from '../dependencies';
import type { JobDefinition } from '../jobs/jobDefinition';
import { listDueUsers, saveCheckpoint, type DueUser } from './checkpointRepository';
import type { Checkpoint } from './checkpointTables';

const USER_BATCH_SIZE = 500;
const USER_CONCURRENCY = 3;
const NIL_UUID = '00000000-0000-0000-0000-000000000000';

type CheckpointedJob = Pick<JobDefinition, 'name' | 'schedule'> & {
  /** Must be idempotent, because two workers can process the same user at once. */
  processUser: (dependencies: Dependencies, user: DueUser) => Promise<Checkpoint>;
};

async function processDueUsers(
  dependencies: Dependencies,
  { name: jobName, processUser }: CheckpointedJob,
): Promise<void> {
  const { database, clock, logger } = dependencies;
  const query = { jobName, now: clock.getNow().toISOString(), limit: USER_BATCH_SIZE };

  async function advanceCheckpoint(user: DueUser): Promise<void> {
    try {
      const checkpoint = await processUser(dependencies, user);
      await saveCheckpoint(database, { userId: user.id, jobName, ...checkpoint });
    } catch (error) {
      logger.error({ error, jobName, userId: user.id }, 'Job failed for one user');
    }
  }

  let afterUserId: string | undefined = NIL_UUID;
  while (afterUserId !== undefined) {
    const users = await listDueUsers(database, { ...query, afterUserId });
    await pLimit(USER_CONCURRENCY).map(users, advanceCheckpoint);
    afterUserId = users[USER_BATCH_SIZE - 1]?.id;
  }
}

/**
 * Returns a job whose runs process only the users who are due. A user stays due until a run
 * succeeds for them, so the first run after downtime or a failure does the missed work.
 */
export function createCheckpointedJob(job: CheckpointedJob): JobDefinition {
  return {
    name: job.name,
    schedule: job.schedule,
    concurrency: 1,
    retryCount: 0,
    run: (dependencies) => processDueUsers(dependencies, job),
  };
}
