import { startTestServer } from '../../test';

const environment = { HOURLY_AUTH_REQUESTS_PER_IP: '1', ROLES: 'api' };

let server;
let proxiedServer;

beforeAll(async () => {
  server = await startTestServer({ environment });
  proxiedServer = await startTestServer({
    storage: server.storage,
    environment: { ...environment, TRUSTED_PROXIES: '127.0.0.1' },
  });
});
beforeEach(() => server.storage.deleteRedisKeys());
afterAll(async () => {
  await proxiedServer.stop();
  await server.stop();
});

function requestCode({ sendRequest }, forwardedFor = '') {
  const body = { email: 'ada@example.test', purpose: 'sign_in' };
  return sendRequest('POST', '/auth/codes', body, { 'x-forwarded-for': forwardedFor });
}

test('shares a limit between servers', async () => {
  await requestCode(server);

  expect((await requestCode(proxiedServer)).status).toBe(429);
});

test('tells a limited client when to retry', async () => {
  await requestCode(server);

  const { body, headers } = await requestCode(server);

  expect(body.error.retryAfterSeconds).toBeCloseTo(3600, -2);
  expect(headers.get('retry-after')).toBe(String(body.error.retryAfterSeconds));
});

test('ignores X-Forwarded-For from an untrusted peer', async () => {
  await requestCode(server, '203.0.113.1');

  expect((await requestCode(server, '203.0.113.2')).status).toBe(429);
});

test('counts each client behind a trusted proxy separately', async () => {
  await requestCode(proxiedServer, '203.0.113.1');

  expect((await requestCode(proxiedServer, '203.0.113.2')).status).toBe(200);
});

test('uses the address that the trusted proxy appended', async () => {
  await requestCode(proxiedServer, '203.0.113.1');

  expect((await requestCode(proxiedServer, '198.51.100.7, 203.0.113.1')).status).toBe(429);
});

test.each([
  ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2', 429],
  ['2001:db8:0:1::1', '2001:db8:0:2::1', 200],
  ['::ffff:203.0.113.1', '::ffff:203.0.113.2', 200],
])('after a request from %s, answers %s with %d', async (firstIp, secondIp, expectedStatus) => {
  await requestCode(proxiedServer, firstIp);

  expect((await requestCode(proxiedServer, secondIp)).status).toBe(expectedStatus);
});
