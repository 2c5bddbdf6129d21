import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buildAttachment, buildCreatePurchase, buildMutation } from '@inventory/core/test';
import { findTablesContaining, startTestServer, waitUntil } from '../../test';
import { accountCleanupJob } from './accountCleanupJob';

let server;
let user;

beforeAll(async () => {
  server = await startTestServer({
    now: '2027-01-08T12:00:00.000Z',
    environment: { ROLES: 'api' },
  });
});
beforeEach(async () => {
  user = await createUserWithData();
});
afterAll(() => server.stop());

async function createUserWithData() {
  const newUser = await server.signInUser();
  const creation = buildCreatePurchase({
    assets: [{ manualValueMinor: 500, isCategoryCorrected: true }, {}],
  });
  const [asset, deletedAsset] = creation.assets;
  await newUser.pushMutations(
    creation,
    buildMutation({ type: 'deleteAssets', assetIds: [deletedAsset.id] }),
  );
  await server.writeRows(newUser.userId, {
    upserts: {
      attachments: [buildAttachment({ parentId: asset.id })],
      recaps: [{ id: '2027-01-01', weekStart: '2027-01-01' }],
    },
  });
  await server.postJson('/auth/codes', { email: newUser.email, purpose: 'sign_in' });
  const mediaDirectory = join(server.config.mediaDirectory, newUser.userId);
  await mkdir(mediaDirectory, { recursive: true });
  await writeFile(join(mediaDirectory, 'photo.jpg'), 'photo');
  return { ...newUser, mediaDirectory };
}

test('regenerating the forwarding address sends a new one in the next pull', async () => {
  const { cursor } = await user.pullPage();

  await user.sendRequest('POST', '/account/forwarding-address');

  const { account } = await user.pullPage({ cursor });
  expect(account.forwardingAddress).not.toBe(user.account.forwardingAddress);
});

describe('account deletion', () => {
  beforeEach(() => user.sendRequest('DELETE', '/account'));

  test('at once leaves the user ID only in the pending clean-up', async () => {
    expect(await findTablesContaining(server.database, user.userId)).toEqual(['account_cleanups']);
  });

  test.each(['userId', 'email'])(
    'leaves the %s in no table once its job has run',
    async (field) => {
      await accountCleanupJob.run(server.dependencies);

      expect(await findTablesContaining(server.database, user[field])).toEqual([]);
    },
  );

  test("answers the user's sessions with account_deleted, also after the job", async () => {
    await accountCleanupJob.run(server.dependencies);

    const response = await user.sendRequest('POST', '/sync/push', { mutations: [] });

    expect(response).toMatchObject({ status: 401, body: { error: { code: 'account_deleted' } } });
  });

  test("has a worker remove the user's files", async () => {
    const worker = await startTestServer({
      storage: server.storage,
      environment: { ROLES: 'worker' },
    });

    await waitUntil(() => !existsSync(user.mediaDirectory)).finally(worker.stop);

    expect(existsSync(user.mediaDirectory)).toBe(false);
  });

  test('retries a failed clean-up step in the next run', async () => {
    const config = { ...server.config, mediaDirectory: 'invalid\0path' };
    await accountCleanupJob.run({ ...server.dependencies, config });

    await accountCleanupJob.run(server.dependencies);

    expect(existsSync(user.mediaDirectory)).toBe(false);
  });

  test("retains another user's rows and files", async () => {
    const retainedUser = await createUserWithData();
    const deletedUser = await createUserWithData();

    await deletedUser.sendRequest('DELETE', '/account');
    await accountCleanupJob.run(server.dependencies);

    expect((await retainedUser.pullRows()).assets).toHaveLength(1);
    expect(existsSync(retainedUser.mediaDirectory)).toBe(true);
  });

  test('lets the same address start an empty account', async () => {
    const newUser = await server.signInUser({ email: user.email });

    expect((await newUser.pullRows()).assets).toEqual([]);
  });
});
