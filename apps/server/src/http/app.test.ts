import { createApiClient, startTestServer } from '../../test';
import { AUTHENTICATED_ROUTERS } from './routers';

let server;
let user;

beforeAll(async () => {
  server = await startTestServer();
  user = await server.signInUser();
});
afterAll(() => server.stop());

function listAuthenticatedRoutes() {
  return AUTHENTICATED_ROUTERS.flatMap((createRouter) => createRouter(server.dependencies).stack)
    .flatMap(({ route }) => route ?? [])
    .flatMap(({ path, methods }) =>
      Object.keys(methods).map((method) => [method.toUpperCase(), path]),
    );
}

test('reports its health without a session', async () => {
  expect(await server.sendRequest('GET', '/health')).toMatchObject({
    status: 200,
    body: { status: 'ok' },
  });
});

test.each([undefined, 'unknown-token'])(
  'answers every authenticated route with 401 for token=%s',
  async (token) => {
    const { sendRequest } = createApiClient(server.url, token);

    const responses = await Promise.all(
      listAuthenticatedRoutes().map(([method, path]) => sendRequest(method, path)),
    );

    expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([401]));
  },
);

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
