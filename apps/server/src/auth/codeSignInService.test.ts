import { randomUUID } from 'node:crypto';
import { findTablesContaining, startTestServer } from '../../test';

let server;
let email;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => {
  email = `${randomUUID()}@example.test`;
});
afterAll(() => server.stop());

async function requestCode(purpose = 'sign_in') {
  const { challengeId } = await server.postJson('/auth/codes', { email, purpose });
  return { challengeId, code: server.getLatestCode(email) };
}

function submitCode(fields) {
  return server.sendRequest('POST', '/auth/code-sign-in', {
    homeCurrency: 'EUR',
    timeZone: 'Europe/Paris',
    ...fields,
  });
}

function submitWrongCodes({ challengeId, code }, attemptCount) {
  const wrongCode = code === '000000' ? '000001' : '000000';
  return Promise.all(
    Array.from({ length: attemptCount }, () => submitCode({ challengeId, code: wrongCode })),
  );
}

test('creates an account with the initial settings', async () => {
  const { body } = await submitCode(await requestCode());

  expect(body.account).toMatchObject({
    email,
    hasPassword: false,
    forwardingAddress: expect.stringMatching(/^[a-z0-9]{10}@in\.example\.test$/),
    settings: { homeCurrency: 'EUR', timeZone: 'Europe/Paris' },
  });
});

test('creates no account before the code is verified', async () => {
  await requestCode('sign_up');

  expect(await findTablesContaining(server.database, email)).toEqual(['sign_in_challenges']);
});

test('signs in to an existing account without changing it', async () => {
  const user = await server.signInUser({ email, homeCurrency: 'JPY' });

  const { body } = await submitCode(await requestCode());

  expect(body.account).toEqual(user.account);
});

test('ignores case and surrounding spaces in the address', async () => {
  await server.postJson('/auth/codes', { email: ' Ada@Example.TEST ', purpose: 'sign_in' });

  expect(server.sentMails.at(-1).to).toBe('ada@example.test');
});

test.each(['sign_in', 'sign_up', 'reset_password'])(
  'answers a %s request identically with and without an account',
  async (purpose) => {
    const user = await server.signInUser();

    const knownResponse = await server.postJson('/auth/codes', { email: user.email, purpose });
    const unknownResponse = await server.postJson('/auth/codes', { email, purpose });

    expect(knownResponse).toEqual({ challengeId: expect.any(String) });
    expect(unknownResponse).toEqual({ challengeId: expect.any(String) });
  },
);

test('accepts a code only once among parallel requests', async () => {
  const challenge = await requestCode();

  const responses = await Promise.all([submitCode(challenge), submitCode(challenge)]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 403]);
});

test('refuses a code after 10 minutes', async () => {
  const challenge = await requestCode();
  server.clock.advanceTime({ minutes: 10 });

  const { body } = await submitCode(challenge);

  expect(body.error.code).toBe('expired_code');
});

test('accepts the right code after four wrong ones', async () => {
  const challenge = await requestCode();
  await submitWrongCodes(challenge, 4);

  expect((await submitCode(challenge)).status).toBe(200);
});

test('compares only 5 of 30 parallel guesses', async () => {
  const responses = await submitWrongCodes(await requestCode(), 30);

  expect(responses.filter(({ body }) => body.error.code === 'wrong_code')).toHaveLength(5);
});

test('limits wrong codes across resends', async () => {
  await submitWrongCodes(await requestCode(), 5);
  await submitWrongCodes(await requestCode(), 5);

  const { body } = await submitCode(await requestCode());

  expect(body.error.code).toBe('too_many_attempts');
});

test('sends at most 10 codes an hour to one address', async () => {
  await Promise.allSettled(Array.from({ length: 12 }, () => requestCode()));

  expect(server.sentMails.filter(({ to }) => to === email)).toHaveLength(10);
});

test.each([
  ['sign_in', 'correct horse'],
  ['sign_up', undefined],
  ['reset_password', undefined],
])('refuses a %s code with newPassword=%s', async (purpose, newPassword) => {
  const { body } = await submitCode({ ...(await requestCode(purpose)), newPassword });

  expect(body.error).toMatchObject({ code: 'invalid_request', field: 'newPassword' });
});

test('revokes existing sessions on a password reset', async () => {
  const user = await server.signInUser({ email });

  await submitCode({ ...(await requestCode('reset_password')), newPassword: 'correct horse' });

  await expect(user.pullPage()).rejects.toThrow('invalid_session');
});

test('logs neither the address nor the session token', async () => {
  const { token, pullPage } = await server.signInUser({ email });
  await pullPage();

  expect(server.logLines.filter((line) => line.includes(email) || line.includes(token))).toEqual(
    [],
  );
});
