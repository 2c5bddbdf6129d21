import { createTextDocument } from '@inventory/extraction';

import { createExtractionPool } from './extractionPool';

const OPTIONS = { timeZone: 'UTC', homeCurrency: 'USD' };

describe('with the extraction worker', () => {
  let pool;

  beforeAll(() => {
    const workerFileUrl = new URL('./extractionWorker.ts', import.meta.url);
    pool = createExtractionPool({ workerFileUrl, execArgv: ['--import', 'tsx'], maxThreads: 1 });
  });
  afterAll(() => pool.close());

  test('turns a raw message into an order', async () => {
    const rawMessage = Buffer.from('Subject: Your receipt\n\nDesk lamp $30.00\nTotal $30.00');

    const { documents } = await pool.parseMessage(rawMessage, OPTIONS);
    const results = await pool.extractFromText(documents[0], OPTIONS);

    expect(results).toMatchObject([{ items: [{ name: 'Desk lamp', unitPriceMinor: 3_000 }] }]);
  });

  test('rejects an unreadable message without quoting it', async () => {
    await expect(pool.parseMessage(Buffer.from('private words'), OPTIONS)).rejects.toMatchObject({
      code: 'unreadable',
      message: 'parseMimeMessage failed: errorName=ExtractionError',
    });
  });
});

test('rejects with a timeout when a task never returns', async () => {
  const workerFileUrl = new URL('../../test/blockingWorker.js', import.meta.url);
  const pool = createExtractionPool({ workerFileUrl, execArgv: [], maxThreads: 1, timeoutMs: 200 });

  const results = pool.extractFromText(createTextDocument({}), OPTIONS).finally(pool.close);

  await expect(results).rejects.toMatchObject({ code: 'timeout' });
});
