import { randomUUID } from 'node:crypto';
import { buildAsset } from '@inventory/core/test';
import { signInHeadlessClient } from '../../test/headlessClient';
import { syncAndUpload, takePhoto } from '../../test/photos';
import { callTestServer } from '../../test/server/callTestServer';
import {
  createInterceptedDevice,
  FILES_PATH,
  loseRequest,
  PULL_PATH,
  runBeforeResponse,
} from '../../test/sync/faultInjection';
import { createTestUser, writeServerRows } from '../../test/testUser';

let asset;
let user;
let phone;
let tablet;

beforeEach(async () => {
  asset = buildAsset({ quantity: 2 });
  user = await createTestUser({ assets: [asset] });
  phone = await signInHeadlessClient(user, await createInterceptedDevice());
  tablet = await signInHeadlessClient(user);
});

async function attachPhoto(photoOptions?) {
  const photo = await takePhoto(phone.device, photoOptions);
  await phone.getSession().localFiles.addFiles([photo], ([file]) =>
    phone.commitMutations({
      type: 'addAttachment',
      attachment: { ...file, kind: 'photo', parentId: asset.id },
    }),
  );
}

async function pullAttachment(client) {
  await client.runSync();
  const [attachment] = await client.listRows('attachments');
  return attachment;
}

function deleteAsset() {
  return phone.commitMutations({ type: 'deleteAssets', assetIds: [asset.id] });
}

function listFiles({ device }) {
  return device.listStoredFileNames(user.userId);
}

describe('an upload', () => {
  beforeEach(() => attachPhoto());

  test('waits until its mutation is pushed', async () => {
    expect(await phone.runUploads()).toEqual([]);
  });

  test('counts as unsent after its mutation is pushed', async () => {
    await phone.runSync();

    expect(phone.getState().unsentChangeCount).toBe(1);
  });

  test('reaches a device that had already pulled the attachment', async () => {
    await phone.runSync();
    await tablet.runSync();

    await phone.runUploads();

    expect(await pullAttachment(tablet)).toMatchObject({ isUploaded: true });
  });

  test('is retried after a failure and a restart', async () => {
    await phone.runSync();
    phone.device.goOffline();
    await phone.runUploads();
    await phone.restart();
    phone.device.goOnline();

    await phone.runUploads();

    expect(await pullAttachment(tablet)).toMatchObject({ isUploaded: true });
  });

  test('is retried after the server has failed to write it', async () => {
    const body = { error: { code: 'internal_error', message: 'Unexpected server error' } };
    phone.device.interceptRequest(FILES_PATH, () => ({ ok: false, json: async () => body }));
    await syncAndUpload(phone);

    await phone.runUploads();

    expect(await pullAttachment(tablet)).toMatchObject({ isUploaded: true });
  });

  test('is retained when the session is revoked', async () => {
    await phone.runSync();
    await tablet.getSession().apiClient.sendRequest({ method: 'DELETE', path: '/sessions/others' });
    await Promise.all([phone.waitForSessionChange(), phone.runUploads()]);
    await phone.signIn(user);

    await syncAndUpload(phone);

    expect(await pullAttachment(tablet)).toMatchObject({ isUploaded: true });
  });

  test('does not delay an edit', async () => {
    const renameAsset = async () => {
      await phone.commitMutations({
        type: 'updateAssets',
        assetIds: [asset.id],
        changes: { name: 'Tent' },
      });
      await phone.runSync();
      await tablet.runSync();
    };
    phone.device.interceptRequest(FILES_PATH, runBeforeResponse(renameAsset));

    await syncAndUpload(phone);

    expect(await tablet.listRows('assets')).toMatchObject([{ name: 'Tent' }]);
  });

  test('is dropped with its files when its asset is deleted first', async () => {
    await deleteAsset();

    const outcomes = await syncAndUpload(phone);

    expect([outcomes, listFiles(phone), phone.getState().unsentChangeCount]).toEqual([[], [], 0]);
  });

  test('is retained while a later page can still link a split asset to its file', async () => {
    await phone.runSync();
    // These rows fill the first page of the phone's next pull.
    await writeServerRows(user, { assets: [buildAsset(), buildAsset()] });
    await tablet.commitMutations({
      type: 'removeAsset',
      assetId: asset.id,
      quantity: 1,
      splitAssetId: randomUUID(),
      removalReason: 'stolen',
      removalDate: '2026-05-01',
    });
    await tablet.runSync();
    await deleteAsset();
    phone.device.interceptRequest(PULL_PATH, loseRequest, 1);

    await syncAndUpload(phone);
    await syncAndUpload(phone);

    expect(await pullAttachment(tablet)).toMatchObject({ isUploaded: true });
  });

  test('is repeated when a restored server no longer has the file', async () => {
    await syncAndUpload(phone);
    const attachment = await pullAttachment(phone);
    await writeServerRows(user, { attachments: [{ ...attachment, isUploaded: false }] });
    await callTestServer('resetSyncEpoch', user);

    await syncAndUpload(phone);

    expect(await pullAttachment(tablet)).toMatchObject({ isUploaded: true });
  });
});

describe('a refused upload', () => {
  beforeEach(async () => {
    await attachPhoto({ bytes: Buffer.from('Not a photo') });
    await syncAndUpload(phone);
  });

  test('is reported with the reason', () => {
    expect(phone.getState().refusedUploads).toMatchObject([
      { attachment: { parentId: asset.id }, refusalCode: 'unsupported_file_type' },
    ]);
  });

  test('retains its original and thumbnail on the device', async () => {
    await syncAndUpload(phone);

    expect(listFiles(phone)).toHaveLength(2);
  });

  test('is not sent again by itself', async () => {
    expect(await syncAndUpload(phone)).toEqual([]);
  });

  test('is sent again on request', async () => {
    await phone.getSession().uploader.clearRefusals();

    expect(await phone.runUploads()).toEqual(['refused']);
  });
});

describe('a viewed photo', () => {
  let attachment;

  beforeEach(async () => {
    await attachPhoto();
    await syncAndUpload(phone);
    attachment = await pullAttachment(tablet);
    await tablet.getSession().localFiles.loadFile(attachment, 'original');
  });

  test('is available offline after a restart', async () => {
    tablet.device.goOffline();
    await tablet.restart();

    const uri = await tablet.getSession().localFiles.loadFile(attachment, 'original');

    expect(uri).toContain(attachment.fileId);
  });

  test('is deleted from the device with its attachment', async () => {
    await deleteAsset();
    await phone.runSync();

    await syncAndUpload(tablet);

    expect(listFiles(tablet)).toEqual([]);
  });
});

test('attaches nothing when the disk is full', async () => {
  phone.device.setIsDiskFull(true);

  await expect(attachPhoto()).rejects.toThrow();

  expect(await phone.listRows('attachments')).toEqual([]);
});
