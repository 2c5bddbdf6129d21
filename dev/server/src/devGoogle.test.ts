import { DEMO_MAILBOX_ADDRESS } from '@inventory/fakes/google/demoEmails';
import { createTestStorage, signInUser, TEST_ENVIRONMENT, waitUntil } from '@inventory/server/test';
import { startDevServer } from './devServer';

const PREVIEW_URL = 'preview://localhost';

let storage;
let server;
let user;

beforeAll(async () => {
  storage = await createTestStorage();
  server = await startDevServer({
    environment: {
      ...TEST_ENVIRONMENT,
      ...storage.environment,
      GMAIL_MESSAGES_PER_MINUTE: '1000000',
    },
    previewUrl: PREVIEW_URL,
  });
  user = await signInUser({ url: server.apiUrl, getLatestCode: server.getLatestCode });
});
afterAll(async () => {
  await server.stop();
  await storage.remove();
});

/** Returns the first URL of the redirect chain that is not an HTTP URL. */
async function followRedirects(url, { headers, ...request }) {
  if (!url.startsWith('http:')) {
    return url;
  }
  const response = await fetch(url, { ...request, headers, redirect: 'manual' });
  return followRedirects(response.headers.get('location'), { headers });
}

async function authorizeDemoMailbox(userAgent) {
  const { authorizationUrl } = await user.postJson('/gmail/authorizations', {
    importPeriod: 'everything',
  });
  const form = { address: DEMO_MAILBOX_ADDRESS, decision: 'allow', isScopeGranted: 'on' };
  return followRedirects(authorizationUrl, {
    method: 'POST',
    headers: { 'user-agent': userAgent },
    body: new URLSearchParams(form),
  });
}

test.each([
  ['Mozilla/5.0 (iPhone)', 'purchaseinventory://gmail'],
  ['Mozilla/5.0 (Macintosh)', `${PREVIEW_URL}/app-link/gmail`],
])('returns the browser %s to %s', async (userAgent, expectedUrl) => {
  const appUrl = await authorizeDemoMailbox(userAgent);

  expect(appUrl.split('?')[0]).toBe(expectedUrl);
});

test('imports the demo mailbox, with its refund and its PayPal duplicate in review', async () => {
  const { searchParams } = new URL(await authorizeDemoMailbox('Android'));

  await user.sendRequest('PUT', '/gmail/connection', Object.fromEntries(searchParams));
  await waitUntil(async () => (await user.pullAccount()).gmail.lastSyncAt);

  const { assets } = await user.pullRows();
  expect(assets).toHaveLength(17);
  expect(assets.flatMap(({ reviewReason }) => reviewReason ?? []).sort()).toEqual([
    'possible_duplicate',
    'possible_return',
  ]);
});
