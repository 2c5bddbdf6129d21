import { randomUUID } from 'node:crypto';
import { startTestServer, waitUntil } from '../../test';
import { startScheduler } from './scheduler';
import { startWorkers } from './workers';

let server;
let jobQueue;
const openResources = [];

beforeAll(async () => {
  server = await startTestServer({ environment: { ROLES: 'api' } });
  jobQueue = server.dependencies.jobQueue;
});
afterEach(() => Promise.all(openResources.splice(0).map(({ close }) => close())));
afterAll(() => server.stop());

/** The job records the payload of each run, and its first `failureCount` runs fail. */
function buildJob({ failureCount = 0, ...overrides } = {}) {
  const payloads = [];
  return {
    name: randomUUID(),
    concurrency: 1,
    retryCount: 0,
    retryDelayMs: 1,
    payloads,
    async run(_dependencies, payload) {
      if (payloads.push(payload) <= failureCount) {
        throw new Error('MARKER');
      }
    },
    ...overrides,
  };
}

function startWorker(job) {
  openResources.push(startWorkers(server.dependencies, [job]));
}

async function runQueuedJobs(job) {
  startWorker(job);
  const queue = jobQueue.getQueue(job);
  await waitUntil(
    async () => (await queue.getJobCountByTypes('waiting', 'active', 'delayed')) === 0,
  );
}

test('retries a failing job retryCount times with the same payload', async () => {
  const job = buildJob({ retryCount: 2, failureCount: Infinity });
  await jobQueue.enqueueJob(job, 'payload');

  await runQueuedJobs(job);

  expect(job.payloads).toEqual(['payload', 'payload', 'payload']);
});

test('drops a job whose jobId is already waiting', async () => {
  const job = buildJob();
  await jobQueue.enqueueJob(job, 'first', { jobId: 'shared' });
  await jobQueue.enqueueJob(job, 'second', { jobId: 'shared' });

  await runQueuedJobs(job);

  expect(job.payloads).toEqual(['first']);
});

test('accepts the jobId of a job that has failed', async () => {
  const job = buildJob({ failureCount: 1 });
  await jobQueue.enqueueJob(job, 'first', { jobId: 'shared' });
  await runQueuedJobs(job);

  await jobQueue.enqueueJob(job, 'second', { jobId: 'shared' });
  await runQueuedJobs(job);

  expect(job.payloads).toEqual(['first', 'second']);
});

test("does not store a failed job's error message in Redis", async () => {
  const job = buildJob({ failureCount: 1, retryCount: 1, retryDelayMs: 60_000 });
  startWorker(job);

  await jobQueue.enqueueJob(job, undefined);

  const storedJob = await waitUntil(async () => (await jobQueue.getQueue(job).getDelayed())[0]);
  expect(JSON.stringify(storedJob)).not.toContain('MARKER');
});

test('runs a scheduled job', async () => {
  const job = buildJob({ schedule: { every: 3_600_000 } });
  startWorker(job);

  openResources.push(await startScheduler(server.dependencies, [job]));

  await waitUntil(() => job.payloads.length > 0);
  expect(job.payloads).toEqual([undefined]);
});

test('restores a schedule that Redis has lost', async () => {
  const job = buildJob({ schedule: { pattern: '0 3 * * *' } });
  openResources.push(await startScheduler(server.dependencies, [job]));

  await server.storage.deleteRedisKeys();

  const schedule = await waitUntil(() => jobQueue.getQueue(job).getJobScheduler(job.name));
  expect(schedule).toMatchObject({ pattern: '0 3 * * *', tz: 'UTC' });
});

test('restores a schedule of which Redis has lost only the next run', async () => {
  const job = buildJob({ schedule: { pattern: '*/2 * * * * *' } });
  const queue = jobQueue.getQueue(job);
  openResources.push(await startScheduler(server.dependencies, [job]));

  await server.dependencies.redis.del(queue.toKey('delayed'));

  expect(await waitUntil(() => queue.getDelayedCount())).toBe(1);
});
