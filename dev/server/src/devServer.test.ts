import {
  createApiClient,
  createTestStorage,
  createTestUser,
  signInUser,
  TEST_ENVIRONMENT,
} from '@inventory/server/test';
import { seedDemoAccount } from './demo/demoAccount';
import { startDevServer } from './devServer';

let storage;
let server;

beforeAll(async () => {
  storage = await createTestStorage();
  // The dev server has to create its database.
  await storage.remove();
  server = await startDevServer({ environment: { ...TEST_ENVIRONMENT, ...storage.environment } });
});
afterAll(async () => {
  await server.stop();
  await storage.remove();
});

async function pullDemoRows() {
  const credentials = { email: 'demo@example.com', password: 'demo-password' };
  const session = await createApiClient(server.apiUrl).postJson(
    '/auth/password-sign-in',
    credentials,
  );
  return createTestUser(server.apiUrl, session).pullRows();
}

test('seeds a demo account with active, sold, removed and unreviewed items', async () => {
  const { assets } = await pullDemoRows();

  expect(new Set(assets.map(({ status }) => status))).toEqual(
    new Set(['active', 'sold', 'removed', 'pending_review']),
  );
});

test('stores a receipt for each photographed purchase of the demo account', async () => {
  const { attachments } = await pullDemoRows();

  expect(attachments.filter(({ isUploaded }) => isUploaded)).toHaveLength(5);
});

test('seeds the demo account only once', async () => {
  const { assets: assetsBefore } = await pullDemoRows();

  await seedDemoAccount(server.dependencies);

  const { assets } = await pullDemoRows();
  expect(assets).toHaveLength(assetsBefore.length);
});

test('captures the sign-in code that the server sends over SMTP', async () => {
  const { apiUrl, getLatestCode } = server;

  const user = await signInUser({ url: apiUrl, getLatestCode }, { email: 'ada@example.test' });

  expect(user.account.email).toBe('ada@example.test');
});

test.each([
  ['http://localhost:8080', 'http://localhost:8080'],
  ['https://shop.example.test', null],
])('answers origin %s with allowed origin %s', async (origin, expectedOrigin) => {
  const response = await fetch(`${server.apiUrl}/health`, { headers: { origin } });

  expect(response.headers.get('access-control-allow-origin')).toBe(expectedOrigin);
});
