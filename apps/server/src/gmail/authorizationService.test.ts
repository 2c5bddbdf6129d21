import { findTablesContaining, startTestServer } from '../../test';
import {
  createMailbox,
  signInGmailUser,
  startGmailTestServer,
  submitConsent,
  TENT_EMAIL,
} from '../../test/gmail';
import { IN_THREAD_EXTRACTION } from '../../test/inThreadExtraction';
import { findRedisKeysContaining } from '../../test/redisScan';

let server;
let user;
let mailbox;

beforeAll(async () => {
  server = await startGmailTestServer({ adapters: IN_THREAD_EXTRACTION });
});
afterAll(() => server.stop());
beforeEach(async () => {
  server.google.setIsDown(false);
  user = await signInGmailUser(server);
  mailbox = await createMailbox(server);
});

test('requests offline access to gmail.readonly only, with a PKCE challenge', async () => {
  const { searchParams } = new URL(await user.requestAuthorizationUrl());

  expect(Object.fromEntries(searchParams)).toMatchObject({
    scope: 'https://www.googleapis.com/auth/gmail.readonly',
    access_type: 'offline',
    prompt: 'consent',
    code_challenge_method: 'S256',
  });
});

test('refuses an unknown import period', async () => {
  const response = await user.sendRequest('POST', '/gmail/authorizations', { importPeriod: '2y' });

  expect(response.body.error).toMatchObject({ code: 'invalid_request', field: 'importPeriod' });
});

describe('the callback', () => {
  test('passes only the code and the state to the configured app URL', async () => {
    const response = await server.sendRequest('GET', '/gmail/callback?code=4%2Fa&state=b&next=/c');

    expect(response.headers.get('location')).toBe('purchaseinventory://gmail?code=4%2Fa&state=b');
  });

  test('passes a refusal to the app', async () => {
    const authorizationUrl = await user.requestAuthorizationUrl();

    const appUrl = await submitConsent(server, authorizationUrl, { decision: 'deny' });

    expect(appUrl).toMatch(/^purchaseinventory:\/\/gmail\?error=access_denied&state=/);
  });

  test('does not connect the mailbox', async () => {
    await user.authorizeMailbox(mailbox);

    expect(await user.pullGmail()).toMatchObject({ status: 'disconnected' });
  });
});

describe('completion', () => {
  test('connects the mailbox', async () => {
    await user.importMailbox(mailbox);

    expect(await user.pullGmail()).toEqual({
      status: 'connected',
      mailboxAddress: mailbox.address,
      lastSyncAt: expect.any(String),
      progress: null,
    });
  });

  test('is refused for a user who did not start the authorization', async () => {
    const otherUser = await signInGmailUser(server);

    const response = await otherUser.completeAuthorization(await user.authorizeMailbox(mailbox));

    expect(response.body.error.code).toBe('gmail_authorization_failed');
    expect(mailbox.refreshTokens.size).toBe(0);
  });

  test('succeeds for two simultaneous requests and exchanges the code once', async () => {
    const redirect = await user.authorizeMailbox(mailbox);

    const responses = await Promise.all([redirect, redirect].map(user.completeAuthorization));

    expect(responses).toMatchObject([{ status: 204 }, { status: 204 }]);
    expect(mailbox.refreshTokens.size).toBe(1);
  });

  test('does not reconnect when it is repeated after a disconnection', async () => {
    const redirect = await user.authorizeMailbox(mailbox);
    await user.completeAuthorization(redirect);
    await user.disconnectMailbox();

    await user.completeAuthorization(redirect);

    expect(await user.pullGmail()).toMatchObject({ status: 'disconnected' });
  });

  test('is refused after 30 minutes', async () => {
    const redirect = await user.authorizeMailbox(mailbox);
    server.clock.advanceTime({ minutes: 30 });

    const response = await user.completeAuthorization(redirect);

    expect(response.body.error.code).toBe('gmail_authorization_failed');
  });

  test('is refused with the code of another authorization', async () => {
    const { code } = await user.authorizeMailbox(mailbox);
    const { state } = await user.authorizeMailbox(mailbox);

    const response = await user.completeAuthorization({ code, state });

    expect(response.body.error.code).toBe('gmail_authorization_failed');
  });

  test('is refused when the user did not grant the scope', async () => {
    const response = await user.connectMailbox(mailbox, { isScopeGranted: '' });

    expect(response.body.error.code).toBe('gmail_scope_missing');
  });

  test('reports an outage of Google as service_unavailable', async () => {
    const redirect = await user.authorizeMailbox(mailbox);
    server.google.setIsDown(true);

    const response = await user.completeAuthorization(redirect);

    expect(response.body.error.code).toBe('service_unavailable');
  });
});

test('exposes the refresh token nowhere, also after a failed refresh', async () => {
  await mailbox.addMessage(TENT_EMAIL);
  await user.importMailbox(mailbox);
  const [refreshToken] = mailbox.refreshTokens;

  mailbox.revokeTokens();
  await user.syncMailbox();

  expect(await findTablesContaining(server.database, refreshToken)).toEqual([]);
  expect(await findRedisKeysContaining(server, refreshToken)).toEqual([]);
  expect(JSON.stringify([server.logLines, await user.pullPages()])).not.toContain(refreshToken);
});

describe('without Google credentials', () => {
  let unconfiguredServer;

  beforeAll(async () => {
    const environment = { ROLES: 'api' };
    unconfiguredServer = await startTestServer({ storage: server.storage, environment });
  });
  afterAll(() => unconfiguredServer.stop());

  test('the status is unavailable', async () => {
    const { account } = await unconfiguredServer.signInUser();

    expect(account.gmail.status).toBe('unavailable');
  });

  test('an authorization is refused', async () => {
    const { sendRequest } = await unconfiguredServer.signInUser();

    const response = await sendRequest('POST', '/gmail/authorizations', {
      importPeriod: 'one_year',
    });

    expect(response.body.error.code).toBe('gmail_unavailable');
  });
});
