import { createExportRenderer } from './exportRenderer';

const TASK = { request: { format: 'csv' } };

let renderer;
let cancellation;

beforeEach(() => {
  const resolveWorkerUrl = () => new URL('../../test/blockingWorker.js', import.meta.url);
  renderer = createExportRenderer({ resolveWorkerUrl, execArgv: [] });
  cancellation = new AbortController();
});
afterEach(() => renderer.close());

const renderFile = () => renderer.renderFile(TASK, cancellation.signal);

test('refuses one of 11 simultaneous exports', async () => {
  const firstResult = Promise.race(Array.from({ length: 11 }, renderFile));

  await expect(firstResult).rejects.toMatchObject({ code: 'rate_limited' });
});

test('stops rendering when the request is cancelled', async () => {
  const result = renderFile();

  cancellation.abort();

  await expect(result).rejects.toMatchObject({ name: 'AbortError' });
});
