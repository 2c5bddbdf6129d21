import { MAX_FILE_BYTES } from '@inventory/core';
import { createFakePriceLookup } from '@inventory/fakes/fakePriceLookup';
import { startTestServer } from '../../test';
import { buildPdf } from '../../test/buildPdf';

let server;
let user;

beforeAll(async () => {
  server = await startTestServer({
    now: '2027-01-08T12:00:00.000Z',
    environment: { ROLES: 'api', HOURLY_EXTRACTIONS_PER_USER: '1' },
    adapters: {
      priceLookup: createFakePriceLookup([
        {
          query: 'Sony WH-1000XM5',
          currency: 'EUR',
          medianPriceMinor: 20_000,
          checkedAt: '2027-01-07',
        },
      ]),
      rateTable: { getRates: () => ({ date: '2027-01-07', unitsPerEuro: { EUR: 1, USD: 1.25 } }) },
    },
  });
});
beforeEach(async () => {
  user = await server.signInUser();
});
afterAll(() => server.stop());

function postImage(mode, texts) {
  const lines = texts.map((text, index) => ({ text, x: 0, y: index * 30, width: 300, height: 20 }));
  const evidence = { mode, page: { width: 300, height: 600, lines }, labels: [] };
  return user.sendRequest('POST', '/extractions/image', evidence);
}

function postPdf(bytes) {
  return user.sendRequest('POST', '/extractions/pdf', bytes);
}

describe('POST /extractions/image', () => {
  test("returns a receipt's items", async () => {
    const { body } = await postImage('receipt', ['DESK LAMP 24.99', 'TOTAL 24.99']);

    expect(body.result.items).toMatchObject([{ name: 'Desk Lamp', unitPriceMinor: 2499 }]);
  });

  test('suggests the converted market price of an item without a printed price', async () => {
    const { body } = await postImage('item', ['SONY', 'WH-1000XM5', 'Wireless Headphones']);

    expect(body).toMatchObject({
      result: { items: [{ unitPriceMinor: null }] },
      suggestedPrice: { amountMinor: 25_000, currency: 'USD' },
    });
  });

  test('suggests no price when one is printed', async () => {
    const { body } = await postImage('item', ['SONY', 'WH-1000XM5', '$349.99']);

    expect(body.suggestedPrice).toBeNull();
  });

  test('refuses more than 2,000 lines and names the field', async () => {
    const { body } = await postImage('receipt', Array(2001).fill('text'));

    expect(body.error).toMatchObject({ code: 'invalid_request', field: 'page.lines' });
  });

  test('refuses a request over the hourly limit', async () => {
    await postImage('receipt', []);

    expect((await postImage('receipt', [])).status).toBe(429);
  });
});

describe('POST /extractions/pdf', () => {
  test("returns an invoice's items", async () => {
    const { body } = await postPdf(await buildPdf(['Desk Lamp', '$24.99'], ['Total', '$24.99']));

    expect(body.result.items).toMatchObject([{ name: 'Desk Lamp', unitPriceMinor: 2499 }]);
  });

  test('reads a file that has line breaks before its header', async () => {
    const pdf = await buildPdf(['Desk Lamp', '$24.99'], ['Total', '$24.99']);

    const { body } = await postPdf(Buffer.concat([Buffer.from('\r\n\r\n'), pdf]));

    expect(body.result.totalMinor).toBe(2499);
  });

  test.each([
    ['another file type', Buffer.from('Desk Lamp'), 'unsupported_file_type'],
    ['a damaged PDF', Buffer.from('%PDF-1.7 truncated'), 'unreadable_file'],
    ['more than 20 MB', Buffer.alloc(MAX_FILE_BYTES + 1), 'payload_too_large'],
  ])('refuses %s', async (_description, bytes, expectedCode) => {
    expect((await postPdf(bytes)).body.error.code).toBe(expectedCode);
  });
});
