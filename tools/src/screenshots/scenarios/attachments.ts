import { randomUUID } from 'node:crypto';
import { createAttachmentId, type Attachment } from '@inventory/core';
import { readRows } from '@inventory/server/sync/readRows';
import { runUserTransaction } from '@inventory/server/sync/userTransaction';
import { writeRowChanges } from '@inventory/server/sync/writeRowChanges';
import { drawLaptopPhoto, drawReceiptPhoto, SAMPLE_PDF } from '../samplePhotos';
import type { Scenario, ScenarioContext } from '../scenario';
import { buildLaptopOrder, openOnlyItem, scrollToText } from '../singleItemScenario';

const OPEN_LAPTOP = openOnlyItem(buildLaptopOrder());

async function waitForUploads({ page }: ScenarioContext): Promise<void> {
  await page.getByText('Upload pending').first().waitFor({ state: 'detached' });
}

async function addPhotos({ tapControl, chooseFiles, waitForText }: ScenarioContext): Promise<void> {
  await tapControl('Add a photo');
  await chooseFiles('Choose from library', [
    await drawLaptopPhoto(),
    await drawLaptopPhoto('#1F9E78'),
  ]);
  await waitForText('2 of 2');
}

function addPhotosAndTap(...controlNames: (string | RegExp)[]): Scenario['interact'] {
  return async (context) => {
    await addPhotos(context);
    await waitForUploads(context);
    for (const name of controlNames) {
      await context.tapControl(name);
    }
  };
}

async function addReceipts(context: ScenarioContext): Promise<void> {
  await context.tapControl('Add a receipt');
  await context.tapControl('Take a photo');
  await context.chooseFiles('Take photo', await drawReceiptPhoto());
  await context.tapControl('Add another receipt');
  await context.chooseFiles('Choose a PDF', SAMPLE_PDF);
  await context.waitForText('Receipt 2');
  await waitForUploads(context);
  await scrollToText('Proof of purchase')(context);
}

/** Gives each asset a photo that another device has attached and not uploaded yet. */
function seedPendingPhotos({ server, session }: ScenarioContext): Promise<void> {
  const { database } = server.dependencies;
  return runUserTransaction(database, session.account.userId, async (transaction) => {
    const fileId = randomUUID();
    const assets = await readRows(transaction, 'assets');
    const attachments = assets.map(({ id: parentId, createdAt }): Attachment => ({
      id: createAttachmentId(parentId, fileId),
      kind: 'photo',
      parentId,
      fileId,
      contentType: 'image/jpeg',
      isUploaded: false,
      createdAt,
    }));
    await writeRowChanges(transaction, { upserts: { attachments } });
  });
}

const refuseUploads: Scenario['prepare'] = ({ failRequests }) =>
  failRequests('/files/*', 'storage_limit_exceeded');

const LAPTOP_SCENARIOS: Scenario[] = [
  { name: 'attachments-pager', isMain: true, interact: addPhotosAndTap() },
  { name: 'attachments-list', interact: addPhotosAndTap('Back') },
  {
    name: 'attachments-form',
    interact: addPhotosAndTap('Edit', 'Photos, 2'),
    expectedText: 'Take a photo',
  },
  {
    name: 'attachments-upload-pending',
    prepare: ({ stallRequests }) => stallRequests('/files/*'),
    interact: addPhotos,
  },
  {
    name: 'attachments-upload-refused',
    prepare: refuseUploads,
    interact: addPhotosAndTap(),
    expectedText: 'Couldn’t upload 2 files',
  },
  { name: 'attachments-viewer', interact: addPhotosAndTap('Photo 2 of 2'), expectedText: 'Share' },
  {
    name: 'attachments-viewer-refused',
    isMain: true,
    prepare: refuseUploads,
    interact: addPhotosAndTap('View'),
    expectedText: 'Only this phone has it',
  },
  {
    name: 'attachments-viewer-delete',
    interact: addPhotosAndTap('Photo 2 of 2', 'Delete photo'),
    expectedText: 'Delete this photo?',
  },
  {
    name: 'attachments-viewer-other-device',
    prepare: seedPendingPhotos,
    interact: ({ tapControl }) => tapControl(/^Photo 1 of 1/),
    expectedText: 'Still on your other device',
  },
  { name: 'attachments-receipts', interact: addReceipts },
  {
    name: 'attachments-viewer-pdf',
    async interact(context) {
      await addReceipts(context);
      await context.tapControl('Receipt 2');
    },
    expectedText: 'Open PDF',
  },
];

export const scenarios = LAPTOP_SCENARIOS.map((scenario) => ({ ...OPEN_LAPTOP, ...scenario }));
