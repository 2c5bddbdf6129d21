import { createApiClient } from './apiClient';

const REQUEST = { method: 'GET', path: '/example' };

function createClient(fetch, onSessionError = jest.fn()) {
  return createApiClient({ apiUrl: 'http://api.test', fetch }, { token: 'secret', onSessionError });
}

function stubErrorResponse(status, error) {
  return async () => Response.json({ error: { message: 'Failed', ...error } }, { status });
}

function fetchUntilAborted(url, { signal }) {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => reject(signal.reason));
  });
}

test('sends the session token as a bearer token', async () => {
  const fetch = jest.fn(async () => Response.json({}));

  await createClient(fetch).requestJson(REQUEST);

  expect(fetch.mock.calls[0][1].headers).toEqual({ Authorization: 'Bearer secret' });
});

test('sends a file as its bytes with its content type', async () => {
  const fetch = jest.fn(async () => new Response(null, { status: 204 }));
  const file = { bytes: Uint8Array.of(255, 216), contentType: 'image/jpeg' };

  await createClient(fetch).sendRequest({ method: 'PUT', path: '/files/1', file });

  expect(fetch.mock.calls[0][1]).toMatchObject({
    headers: { 'Content-Type': 'image/jpeg' },
    body: Uint8Array.of(255, 216),
  });
});

test('returns a binary response unchanged', async () => {
  const client = createClient(async () => new Response(Uint8Array.of(0, 255, 128)));

  expect([...(await client.requestBytes(REQUEST))]).toEqual([0, 255, 128]);
});

test('rejects with the code and field of an error response', async () => {
  const client = createClient(stubErrorResponse(400, { code: 'invalid_request', field: 'email' }));

  await expect(client.requestJson(REQUEST)).rejects.toMatchObject({
    code: 'invalid_request',
    field: 'email',
    isRetryable: false,
  });
});

test('rejects with a retryable network_error when fetch fails', async () => {
  const client = createClient(() => Promise.reject(new TypeError('fetch failed')));

  await expect(client.requestJson(REQUEST)).rejects.toMatchObject({
    code: 'network_error',
    isRetryable: true,
  });
});

test('rejects with timeout when no response arrives within timeoutMs', async () => {
  const request = createClient(fetchUntilAborted).requestJson({ ...REQUEST, timeoutMs: 1 });

  await expect(request).rejects.toMatchObject({ code: 'timeout' });
});

test('rejects with timeout when the response body never completes', async () => {
  const client = createClient(async () => new Response(new ReadableStream()));

  const request = client.requestJson({ ...REQUEST, timeoutMs: 1 });

  await expect(request).rejects.toMatchObject({ code: 'timeout' });
});

test("aborts the request when the caller's signal aborts", async () => {
  const controller = new AbortController();
  const client = createClient(fetchUntilAborted);
  const request = client.requestJson({ ...REQUEST, signal: controller.signal });

  controller.abort();

  await expect(request).rejects.toMatchObject({ code: 'network_error' });
});

test("does not report a proxy's 401 as a session error", async () => {
  const onSessionError = jest.fn();
  const fetch = async () => new Response('<h1>Unauthorized</h1>', { status: 401 });

  const request = createClient(fetch, onSessionError).requestJson(REQUEST);

  await expect(request).rejects.toMatchObject({ code: 'service_unavailable' });
  expect(onSessionError).not.toHaveBeenCalled();
});
