import { createEcbResponse, startFakeEcbServer } from '@inventory/fakes/fakeEcbServer';
import { startTestServer } from '../../test';
import { exchangeRateJob } from './exchangeRateJob';
import { findLatestEcbRates } from './exchangeRateRepository';

const FRIDAY_RESPONSE = createEcbResponse('2027-01-08', { USD: 1.25 });

const rateTable = { getRates: () => ({ date: '2026-09-29', unitsPerEuro: { EUR: 1, USD: 1 } }) };

let ecbResponse, ecbServer, server;

beforeAll(async () => {
  ecbServer = await startFakeEcbServer(() => ecbResponse);
  server = await startTestServer({ environment: { ECB_RATES_URL: ecbServer.url, ROLES: 'api' } });
});

afterAll(async () => {
  await server.stop();
  await ecbServer.close();
});

function runJobAt(timestamp, response) {
  ecbResponse = response;
  server.clock.setTime(timestamp);
  return exchangeRateJob.run(server.dependencies);
}

const getStoredDate = async () => (await findLatestEcbRates(server.database)).date;

beforeEach(async () => {
  await server.database.deleteFrom('exchangeRates').execute();
  await runJobAt('2027-01-07T16:05:00Z', createEcbResponse('2027-01-07'));
});

test('another process sends the fetched rates to phones', async () => {
  await runJobAt('2027-01-08T16:05:00Z', FRIDAY_RESPONSE);

  const otherServer = await startTestServer({ storage: server.storage, adapters: { rateTable } });
  const { exchangeRates } = await (await otherServer.signInUser()).pullPage();
  await otherServer.stop();

  expect(exchangeRates).toMatchObject({ date: '2027-01-08', unitsPerEuro: { EUR: 1, USD: 1.25 } });
});

test('does not fetch again before 17:00 in Frankfurt', async () => {
  await runJobAt('2027-01-08T15:05:00Z', FRIDAY_RESPONSE);

  expect(await getStoredDate()).toBe('2027-01-07');
});

test.each([
  ['an outage', { status: 503, body: '' }, 'status=503'],
  ['an HTML page', { status: 200, body: '<html>Maintenance</html>' }, 'not a rate table'],
  [
    'a truncated table',
    { status: 200, body: FRIDAY_RESPONSE.body.split("<Cube currency='GBP'")[0] },
    'not a rate table',
  ],
  ['a rate of 0', createEcbResponse('2027-01-08', { USD: 0 }), 'not a rate table'],
  ['a future date', createEcbResponse('2072-01-08'), 'in the future'],
])('retains the last good table after %s', async (_description, response, expectedMessage) => {
  await expect(runJobAt('2027-01-08T16:05:00Z', response)).rejects.toThrow(expectedMessage);

  expect(await getStoredDate()).toBe('2027-01-07');
});
