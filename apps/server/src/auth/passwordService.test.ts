import { startTestServer } from '../../test';

const PASSWORD = 'correct horse';
const NEW_PASSWORD = 'battery staple';

let server;

beforeAll(async () => {
  server = await startTestServer({ environment: { HOURLY_WRONG_PASSWORDS_PER_EMAIL: '1' } });
});
afterAll(() => server.stop());

function submitPassword(email, password) {
  return server.sendRequest('POST', '/auth/password-sign-in', { email, password });
}

function putPassword(user, currentPassword) {
  return user.sendRequest('PUT', '/account/password', {
    currentPassword,
    newPassword: NEW_PASSWORD,
  });
}

describe('password sign-in', () => {
  test('accepts the password that was set at sign-up', async () => {
    const { email, userId } = await server.signInUser({ password: PASSWORD });

    const { body } = await submitPassword(email, PASSWORD);

    expect(body.account).toMatchObject({ userId, hasPassword: true });
  });

  test('answers a wrong password, no password and no account identically', async () => {
    const userWithPassword = await server.signInUser({ password: PASSWORD });
    const userWithoutPassword = await server.signInUser();
    const emails = [userWithPassword.email, userWithoutPassword.email, 'nobody@example.test'];

    const responses = await Promise.all(emails.map((email) => submitPassword(email, 'wrong')));

    const error = {
      code: 'wrong_credentials',
      message: 'The email address or the password is wrong',
    };
    expect(responses.map(({ body }) => body.error)).toEqual([error, error, error]);
  });

  test('refuses the right password after too many wrong ones', async () => {
    const { email } = await server.signInUser({ password: PASSWORD });
    await submitPassword(email, 'wrong');

    const { body } = await submitPassword(email, PASSWORD);

    expect(body.error.code).toBe('too_many_attempts');
  });

  test('does not count a successful sign-in towards the limit', async () => {
    const { email } = await server.signInUser({ password: PASSWORD });
    await submitPassword(email, PASSWORD);

    expect((await submitPassword(email, PASSWORD)).status).toBe(200);
  });
});

describe('setting a password', () => {
  test('needs no current password for the first one', async () => {
    const user = await server.signInUser();

    await putPassword(user, undefined);

    expect((await submitPassword(user.email, NEW_PASSWORD)).status).toBe(200);
  });

  test('replaces the previous password', async () => {
    const user = await server.signInUser({ password: PASSWORD });

    await putPassword(user, PASSWORD);

    expect((await submitPassword(user.email, PASSWORD)).status).toBe(403);
  });

  test.each([
    [undefined, 'invalid_request'],
    ['wrong', 'wrong_credentials'],
  ])('answers currentPassword=%s with %s', async (currentPassword, expectedCode) => {
    const user = await server.signInUser({ password: PASSWORD });

    const { body } = await putPassword(user, currentPassword);

    expect(body.error.code).toBe(expectedCode);
  });

  test("revokes the user's other sessions", async () => {
    const user = await server.signInUser();
    const otherPhone = await server.signInUser({ email: user.email });

    await putPassword(user, undefined);

    await expect(otherPhone.pullPage()).rejects.toThrow('invalid_session');
  });
});
