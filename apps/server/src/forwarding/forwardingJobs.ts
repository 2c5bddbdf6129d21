import type { Dependencies } from '../dependencies';
import { processInboundMessage } from '../inboundMessages/processInboundMessage';
import type { JobDefinition } from '../jobs/jobDefinition';
import type { JobQueue } from '../jobs/jobQueue';
import { getEncryptedBody, listDueForwards, type QueuedForward } from './forwardingRepository';
import { LARGE_MESSAGE_BYTES } from './messageReader';

const RECOVERY_INTERVAL_MS = 5000;
const RECOVERY_BATCH_SIZE = 1000;

type ForwardPayload = { messageId: string };

function processForward(dependencies: Dependencies, { messageId }: ForwardPayload): Promise<void> {
  const { database, cipher } = dependencies;
  return processInboundMessage(dependencies, messageId, async () =>
    cipher.decrypt(await getEncryptedBody(database, messageId)),
  );
}

/** `forwardRecoveryJob` retries it, because that works after Redis has lost the job too. */
export const forwardJob: JobDefinition<ForwardPayload> = {
  name: 'forward',
  concurrency: 8,
  retryCount: 0,
  run: processForward,
};

/** Large messages have their own queue, which bounds memory and keeps them from delaying others. */
export const largeForwardJob: JobDefinition<ForwardPayload> = {
  ...forwardJob,
  name: 'large-forward',
  concurrency: 1,
};

/** A message whose job is waiting or running is not enqueued again. */
export async function enqueueForwards(
  jobQueue: JobQueue,
  forwards: readonly QueuedForward[],
): Promise<void> {
  await Promise.all(
    forwards.map(({ id, sizeBytes }) => {
      const job = sizeBytes > LARGE_MESSAGE_BYTES ? largeForwardJob : forwardJob;
      return jobQueue.enqueueJob(job, { messageId: id }, { jobId: id });
    }),
  );
}

/** Enqueues the queued forwards whose job failed or was lost. */
export const forwardRecoveryJob: JobDefinition = {
  name: 'forward-recovery',
  concurrency: 1,
  retryCount: 0,
  schedule: { every: RECOVERY_INTERVAL_MS },
  async run({ database, clock, jobQueue }) {
    const now = clock.getNow().toISOString();
    await enqueueForwards(jobQueue, await listDueForwards(database, now, RECOVERY_BATCH_SIZE));
  },
};
