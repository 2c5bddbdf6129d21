import { findTablesContaining, startTestServer } from '../../test';
import { credentialExpiryJob } from './credentialExpiryJob';

let server;
let phone;
let otherPhone;
let otherUser;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  phone = await server.signInUser();
  otherPhone = await server.signInUser({ email: phone.email });
  otherUser = await server.signInUser();
});
afterAll(() => server.stop());

async function getPushStatus({ sendRequest }) {
  const { status } = await sendRequest('POST', '/sync/push', { mutations: [] });
  return status;
}

test('stores no session token', async () => {
  expect(await findTablesContaining(server.database, phone.token)).toEqual([]);
});

test('signing out revokes only the current session', async () => {
  await phone.sendRequest('DELETE', '/sessions/current');

  expect(await getPushStatus(phone)).toBe(401);
  expect(await getPushStatus(otherPhone)).toBe(200);
});

test("signing out other devices revokes only the user's other sessions", async () => {
  await phone.sendRequest('DELETE', '/sessions/others');

  expect(await getPushStatus(otherPhone)).toBe(401);
  expect(await getPushStatus(phone)).toBe(200);
  expect(await getPushStatus(otherUser)).toBe(200);
});

test('a session expires when it is unused for more than 365 days', async () => {
  server.clock.advanceTime({ days: 366 });

  expect(await getPushStatus(phone)).toBe(401);
});

test('using a session postpones its expiry', async () => {
  server.clock.advanceTime({ days: 200 });
  await phone.pullPage();
  server.clock.advanceTime({ days: 200 });

  expect(await getPushStatus(phone)).toBe(200);
});

test('the expiry job deletes the address of an unused code', async () => {
  await server.postJson('/auth/codes', { email: 'unused@example.test', purpose: 'sign_in' });
  server.clock.advanceTime({ minutes: 10 });

  await credentialExpiryJob.run(server.dependencies);

  expect(await findTablesContaining(server.database, 'unused@example.test')).toEqual([]);
});

test('the expiry job deletes only expired sessions', async () => {
  server.clock.advanceTime({ days: 366 });
  const { userId } = await server.signInUser();

  await credentialExpiryJob.run(server.dependencies);

  expect(await server.database.selectFrom('sessions').select('userId').execute()).toEqual([
    { userId },
  ]);
});
