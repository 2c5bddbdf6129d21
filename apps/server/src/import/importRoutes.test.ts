import { createImportOptions } from '@inventory/core';
import { buildEmail, buildOrderEmail, deliverEmail, startTestServer } from '../../test';
import { buildAmazonCsv, importFile, uploadImportFile } from '../../test/importFiles';
import { draftExpiryJob } from './draftExpiryJob';

const AMAZON_SENDER = 'Amazon.com <auto-confirm@amazon.com>';
const AMAZON_ORDER_ID = '112-5550000-1000001';

const buildCsv = (...lines) => ['Name,Price,Date', ...lines].join('\n');
const DESK_CSV = buildCsv('Desk,120,2022-02-14');

let server;
let user;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.stop());

beforeEach(async () => {
  user = await server.signInUser();
});

const listAssets = async () => (await user.pullRows()).assets;
const undoImport = ({ id }) => user.sendRequest('DELETE', `/imports/${id}`);

async function previewGroups(content, overrides) {
  const upload = await uploadImportFile(user, content);
  return (await upload.requestPreview(overrides)).body.groups;
}

describe('an upload', () => {
  test('is refused above 25 MB', async () => {
    const response = await user.sendRequest('POST', '/imports', Buffer.alloc(25 * 1024 * 1024 + 1));

    expect(response.body.error.code).toBe('payload_too_large');
  });

  test('is refused when its archive is damaged', async () => {
    const response = await user.sendRequest('POST', '/imports', Buffer.from('PK\x03\x04 cut off'));

    expect(response.body.error.code).toBe('unreadable_file');
  });

  test('expires after an hour', async () => {
    const upload = await uploadImportFile(user, DESK_CSV);
    server.clock.advanceTime({ minutes: 61 });

    await draftExpiryJob.run(server.dependencies);

    expect((await upload.requestPreview()).status).toBe(404);
  });
});

describe('a preview', () => {
  test('adds no asset', async () => {
    await previewGroups(DESK_CSV);

    expect(await listAssets()).toEqual([]);
  });

  test('lists rows without a price or a date for review', async () => {
    const groups = await previewGroups(buildCsv('Desk,,2022-02-14', 'Lamp,35,'));

    expect(groups.pending_review.rowCount).toBe(2);
  });

  test('names the rows that look like food or digital goods', async () => {
    const groups = await previewGroups(
      buildCsv('Whole Bean Coffee,18,', 'Dune (Kindle Edition),9,'),
    );

    expect(groups.not_physical.rows).toMatchObject([
      { name: 'Whole Bean Coffee', nonPhysicalKind: 'food' },
      { name: 'Dune (Kindle Edition)', nonPhysicalKind: 'digital' },
    ]);
  });

  test('skips rows under the minimum price', async () => {
    const minimumItemPrice = { amountMinor: 2500, currency: 'USD' };

    const groups = await previewGroups(buildCsv('Mug,24.99,', 'Lamp,25,'), { minimumItemPrice });

    expect(groups.below_minimum_price.rows).toMatchObject([{ name: 'Mug' }]);
  });
});

describe('an import', () => {
  test('adds its items once when it is submitted twice concurrently', async () => {
    const upload = await uploadImportFile(user, DESK_CSV);

    await Promise.all([upload.requestCommit(), upload.requestCommit()]);

    expect(await listAssets()).toMatchObject([{ name: 'Desk', status: 'active' }]);
  });

  test('returns the first result to a retry', async () => {
    const upload = await uploadImportFile(user, DESK_CSV);
    await upload.requestCommit();

    expect((await upload.requestCommit()).body.itemCount).toBe(1);
  });

  test('adds nothing when the same file is picked again', async () => {
    await importFile(user, DESK_CSV);

    expect((await importFile(user, DESK_CSV)).itemCount).toBe(0);
  });

  test('adds two items for two identical rows', async () => {
    await importFile(user, buildCsv('Chair,40,2022-02-14', 'Chair,40,2022-02-14'));

    expect(await listAssets()).toHaveLength(2);
  });

  test('adds a food row that the user included', async () => {
    await importFile(user, buildCsv('Whole Bean Coffee,18,', 'Red Wine,90,'), {
      includedRowIndexes: [1],
    });

    expect(await listAssets()).toMatchObject([{ name: 'Red Wine' }]);
  });

  test('shortens a long name and keeps all of it in the notes', async () => {
    const name = 'Braided Cable '.repeat(12).trim();

    await importFile(user, buildAmazonCsv([{ 'Product Name': name }]));

    expect(await listAssets()).toMatchObject([{ name: expect.stringMatching(/…$/), notes: name }]);
  });

  test('does not review the rest of an order as a duplicate of its first part', async () => {
    const csv = buildAmazonCsv([
      {},
      { ASIN: 'B02', 'Product Name': 'USB Cable', 'Unit Price': '8' },
    ]);
    await importFile(user, csv, { minimumItemPrice: { amountMinor: 2500, currency: 'USD' } });

    expect(await importFile(user, csv)).toMatchObject({ itemCount: 1, reviewItemCount: 0 });
  });

  test('applies a date order that was selected after the preview', async () => {
    const upload = await uploadImportFile(user, buildCsv('Desk,120,03/04/2022'));
    await upload.requestPreview();

    await upload.requestCommit({ dateOrder: 'month_first' });

    expect(await listAssets()).toMatchObject([{ purchaseDate: '2022-03-04' }]);
  });

  test('is refused while the date order is unanswered', async () => {
    const upload = await uploadImportFile(user, buildCsv('Desk,120,03/04/2022'));

    expect((await upload.requestCommit()).body.error).toMatchObject({
      code: 'invalid_request',
      field: 'dateOrder',
    });
  });
});

describe('undo', () => {
  test("deletes only that import's assets", async () => {
    const deskImport = await importFile(user, DESK_CSV);
    await importFile(user, buildCsv('Lamp,35,2022-02-14'));

    await undoImport(deskImport);

    expect(await listAssets()).toMatchObject([{ name: 'Lamp' }]);
  });

  test('allows the file to be imported again', async () => {
    await undoImport(await importFile(user, DESK_CSV));

    expect((await importFile(user, DESK_CSV)).itemCount).toBe(1);
  });

  test('removes the import from the list', async () => {
    const lampImport = await importFile(user, buildCsv('Lamp,35,2022-02-14'));

    await undoImport(await importFile(user, DESK_CSV));

    expect((await user.sendRequest('GET', '/imports')).body.imports).toEqual([lampImport]);
  });
});

describe('an Amazon order that came by email', () => {
  const EMAIL_WITHOUT_ITEMS = buildEmail({
    from: AMAZON_SENDER,
    subject: 'Your Amazon.com order',
    body: `Thank you for your order.\nOrder #${AMAZON_ORDER_ID}\nOrder Total: $120.00`,
  });

  test('is not added again', async () => {
    await deliverEmail(
      server,
      user,
      buildOrderEmail({ from: AMAZON_SENDER, transactionId: AMAZON_ORDER_ID }),
    );

    expect((await importFile(user, buildAmazonCsv())).itemCount).toBe(0);
  });

  test('has its review card filled in', async () => {
    await deliverEmail(server, user, EMAIL_WITHOUT_ITEMS);

    await importFile(user, buildAmazonCsv());

    expect(await user.pullRows()).toMatchObject({
      purchases: [{ source: 'forward' }],
      assets: [{ name: 'Wireless Headphones', status: 'active' }],
    });
  });

  test('keeps its purchase when the import is undone', async () => {
    await deliverEmail(server, user, EMAIL_WITHOUT_ITEMS);

    await undoImport(await importFile(user, buildAmazonCsv()));

    expect(await user.pullRows()).toMatchObject({
      purchases: [{ source: 'forward' }],
      assets: [{ reviewReason: 'missing_items' }],
    });
  });
});

describe('another user', () => {
  test.each([
    ['POST', '/preview'],
    ['PUT', ''],
  ])('gets 404 from %s /imports/:id%s', async (method, suffix) => {
    const { draft } = await uploadImportFile(user, DESK_CSV);
    const otherUser = await server.signInUser();

    const response = await otherUser.sendRequest(
      method,
      `/imports/${draft.id}${suffix}`,
      createImportOptions(draft),
    );

    expect(response.status).toBe(404);
  });

  test('cannot undo an import', async () => {
    const { id } = await importFile(user, DESK_CSV);
    const otherUser = await server.signInUser();

    await otherUser.sendRequest('DELETE', `/imports/${id}`);

    expect(await listAssets()).toHaveLength(1);
  });
});
