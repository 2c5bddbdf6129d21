import { startTestServer } from '../../test';

let server;
let user;

beforeAll(async () => {
  server = await startTestServer();
  user = await server.signInUser();
});
afterAll(() => server.stop());

test('reports its health without a session', async () => {
  expect(await server.sendRequest('GET', '/health')).toMatchObject({
    status: 200,
    body: { status: 'ok' },
  });
});

test.each([
  ['GET', '/email-activity', undefined],
  ['POST', '/sync/push', { mutations: [] }],
])('forbids caching of a response to %s', async (method, path, body) => {
  const { headers } = await user.sendRequest(method, path, body);

  expect(headers.get('cache-control')).toBe('no-store');
});

test('does not name the framework in a response', async () => {
  const { headers } = await server.sendRequest('GET', '/health');

  expect(headers.has('x-powered-by')).toBe(false);
});

test('names the field of an invalid request', async () => {
  const response = await server.sendRequest('POST', '/auth/codes', {
    email: 'ada',
    purpose: 'sign_in',
  });

  expect(response).toMatchObject({
    status: 400,
    body: { error: { code: 'invalid_request', field: 'email' } },
  });
});

test.each([
  ['no body', undefined, 'invalid_request'],
  ['malformed JSON', Buffer.from('{"mutations":'), 'invalid_request'],
  ['a body over 2 MB', { notes: 'a'.repeat(2 * 1024 * 1024) }, 'payload_too_large'],
])('refuses %s', async (_description, requestBody, expectedCode) => {
  const headers = { 'content-type': 'application/json' };

  const { body } = await user.sendRequest('POST', '/sync/push', requestBody, headers);

  expect(body.error.code).toBe(expectedCode);
});

test('answers an unknown route with not_found', async () => {
  const { body } = await user.sendRequest('GET', '/unknown');

  expect(body.error.code).toBe('not_found');
});
