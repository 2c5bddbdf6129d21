import { randomUUID } from 'node:crypto';
import { buildCreatePurchase } from '@inventory/core/test';
import { createHeadlessDevice } from '../fakes/headlessDevice';
import { createHeadlessClient } from '../headlessClient';
import { syncAndUpload, takePhoto } from '../photos';
import { callTestServer } from '../server/callTestServer';

let phone;
let dataAtBackup;
let dataAfterRestore;
let dataAfterSync;

async function addAssetWithPhoto(name) {
  const assetId = randomUUID();
  await phone.getSession().localFiles.addFiles([await takePhoto(phone.device)], ([file]) => {
    const attachments = [{ ...file, kind: 'photo', parentId: assetId }];
    return phone.commitMutations(
      buildCreatePurchase({ assets: [{ id: assetId, name }], attachments }),
    );
  });
  return assetId;
}

function listNames(assets) {
  return assets.map(({ name }) => name).sort();
}

beforeAll(async () => {
  const apiUrl = await callTestServer('startRestorableServer');
  phone = createHeadlessClient(createHeadlessDevice({ apiUrl }));
  await phone.startSession(await callTestServer('signInToRestorableServer'));

  const tentId = await addAssetWithPhoto('Tent');
  await syncAndUpload(phone);
  // The backup has the lamp's attachment but not yet its file.
  await addAssetWithPhoto('Lamp');
  await phone.runSync();
  await callTestServer('createBackup');
  dataAtBackup = await callTestServer('readRestorableServerData');

  await phone.commitMutations({ type: 'deleteAssets', assetIds: [tentId] });
  await addAssetWithPhoto('Synced after the backup');
  await syncAndUpload(phone);
  await phone.runSync();
  await addAssetWithPhoto('Unsent');

  phone.device.services.apiUrl = await callTestServer('restoreBackup');
  dataAfterRestore = await callTestServer('readRestorableServerData');

  await phone.restart();
  await syncAndUpload(phone);
  await phone.runSync();
  dataAfterSync = await callTestServer('readRestorableServerData');
});
afterAll(() => callTestServer('stopRestorableServer'));

describe('a server that is restored with the documented commands', () => {
  test('has every row of the backup, with a new sync epoch', () => {
    const { users, ...otherRows } = dataAtBackup.rowsByTableName;
    const syncEpoch = expect.not.stringContaining(users[0].syncEpoch);

    expect(dataAfterRestore.rowsByTableName).toEqual({
      ...otherRows,
      users: [{ ...users[0], syncEpoch }],
    });
  });

  test('has every file of the backup', () => {
    expect(Object.keys(dataAtBackup.contentByMediaPath)).toHaveLength(2); // Photo and thumbnail.
    expect(dataAfterRestore.contentByMediaPath).toEqual(dataAtBackup.contentByMediaPath);
  });
});

describe('a phone that synced after the backup', () => {
  test('ends with the assets of the backup and its unsent one', async () => {
    expect(listNames(await phone.listRows('assets'))).toEqual(['Lamp', 'Tent', 'Unsent']);
  });

  test('sends its unsent asset', () => {
    expect(listNames(dataAfterSync.rowsByTableName.assets)).toEqual(['Lamp', 'Tent', 'Unsent']);
  });

  test('uploads the photos that the backup lacks', () => {
    const { attachments } = dataAfterSync.rowsByTableName;

    expect(attachments.map(({ isUploaded }) => isUploaded)).toEqual([true, true, true]);
  });
});
