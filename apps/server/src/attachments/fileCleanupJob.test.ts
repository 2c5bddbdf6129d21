import { randomUUID } from 'node:crypto';
import { mkdir, utimes } from 'node:fs/promises';
import { join } from 'node:path';
import { buildMutation } from '@inventory/core/test';
import { startTestServer } from '../../test';
import { createAttachment, createImage, listMediaPaths, uploadAttachment } from '../../test/files';
import { accountCleanupJob } from '../accounts/accountCleanupJob';
import { fileCleanupJob } from './fileCleanupJob';
import { uploadFile } from './fileService';

let server;
let user;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  user = await server.signInUser();
});
afterAll(() => server.stop());

function deleteAsset(assetId) {
  return user.pushMutations(buildMutation({ type: 'deleteAssets', assetIds: [assetId] }));
}

test('deletes the files of a deleted asset', async () => {
  const { assetId } = await uploadAttachment(user);
  await deleteAsset(assetId);

  await fileCleanupJob.run(server.dependencies);

  expect(await listMediaPaths(server, user)).toEqual([user.userId]);
});

test('retains a file that the other part of a split asset links to', async () => {
  const { assetId, path } = await uploadAttachment(user);
  await user.pushMutations(
    buildMutation({
      type: 'removeAsset',
      assetId,
      quantity: 1,
      splitAssetId: randomUUID(),
      removalReason: 'lost',
      removalDate: '2026-06-01',
    }),
  );
  await deleteAsset(assetId);

  await fileCleanupJob.run(server.dependencies);

  expect((await user.sendRequest('GET', `${path}/original`)).status).toBe(200);
});

test('deletes what a killed process had staged', async () => {
  const stagedPath = join(server.config.mediaDirectory, 'staging', randomUUID());
  await mkdir(stagedPath, { recursive: true });
  await utimes(stagedPath, 0, 0);

  await fileCleanupJob.run(server.dependencies);

  expect(await listMediaPaths(server, user)).toEqual([]);
});

test('leaves no file when the account is deleted during an upload', async () => {
  const { dependencies } = server;
  const { fileId } = await createAttachment(user);
  const stageFile = (contents, operation) =>
    dependencies.mediaStore.stageFile(contents, async (publishFile) => {
      await user.sendRequest('DELETE', '/account');
      await accountCleanupJob.run(dependencies);
      await operation(publishFile);
    });

  const upload = uploadFile(
    { ...dependencies, mediaStore: { stageFile } },
    { userId: user.userId, fileId },
    await createImage().jpeg().toBuffer(),
  );

  await expect(upload).rejects.toMatchObject({ code: 'account_deleted' });
  expect(await listMediaPaths(server, user)).toEqual([]);
});
