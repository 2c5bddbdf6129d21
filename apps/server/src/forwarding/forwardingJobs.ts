import type { Dependencies } from '../dependencies';
import { processInboundMessage } from '../inboundMessages/processInboundMessage';
import type { JobDefinition } from '../jobs/jobDefinition';
import { getEncryptedBody, listDueForwards, type QueuedForward } from './forwardingRepository';
import { LARGE_MESSAGE_BYTES } from './messageReader';

const RECOVERY_INTERVAL_MS = 5000;
const RECOVERY_BATCH_SIZE = 1000;
const JOB_ID_LIFETIME_MS = 60_000;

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

/**
 * BullMQ drops a job whose ID exists, even if that one belongs to a killed worker or Redis has lost
 * its queue entry. So the ID changes with the message's age, and such a job delays it only briefly.
 */
function createJobId({ id, receivedAt }: QueuedForward, now: Date): string {
  const ageMs = now.getTime() - Date.parse(receivedAt);
  return `${id}-${Math.trunc(ageMs / JOB_ID_LIFETIME_MS)}`;
}

export async function enqueueForwards(
  { clock, jobQueue }: Pick<Dependencies, 'clock' | 'jobQueue'>,
  forwards: readonly QueuedForward[],
): Promise<void> {
  await Promise.all(
    forwards.map((forward) => {
      const job = forward.sizeBytes > LARGE_MESSAGE_BYTES ? largeForwardJob : forwardJob;
      const jobId = createJobId(forward, clock.getNow());
      return jobQueue.enqueueJob(job, { messageId: forward.id }, { jobId });
    }),
  );
}

/** Enqueues the queued forwards whose job failed or was lost. */
export const forwardRecoveryJob: JobDefinition = {
  name: 'forward-recovery',
  concurrency: 1,
  retryCount: 0,
  schedule: { every: RECOVERY_INTERVAL_MS },
  async run(dependencies) {
    const now = dependencies.clock.getNow().toISOString();
    const forwards = await listDueForwards(dependencies.database, now, RECOVERY_BATCH_SIZE);
    await enqueueForwards(dependencies, forwards);
  },
};
