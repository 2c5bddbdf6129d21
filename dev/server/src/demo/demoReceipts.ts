import { randomUUID } from 'node:crypto';
import { createAttachmentId, type Attachment, type Purchase } from '@inventory/core';
import { uploadFile } from '@inventory/server/attachments/fileService';
import type { Dependencies } from '@inventory/server/dependencies';
import { readRows } from '@inventory/server/sync/readRows';
import { runUserTransaction } from '@inventory/server/sync/userTransaction';
import { writeRowChanges } from '@inventory/server/sync/writeRowChanges';
import sharp from 'sharp';
import { drawReceiptSvg } from './receiptSvg';

const DOTS_PER_INCH = 144;

function createReceiptAttachment({ id: parentId, createdAt }: Purchase): Attachment {
  const fileId = randomUUID();
  return {
    id: createAttachmentId(parentId, fileId),
    kind: 'receipt',
    parentId,
    fileId,
    contentType: 'image/jpeg',
    isUploaded: false,
    createdAt,
  };
}

/** Attaches a generated receipt image to each of the user's purchases whose source is `photo`. */
export async function writeDemoReceipts(dependencies: Dependencies, userId: string): Promise<void> {
  const { database } = dependencies;
  const purchases = await readRows({ database, userId }, 'purchases');
  const assets = await readRows({ database, userId }, 'assets');

  for (const purchase of purchases.filter(({ source }) => source === 'photo')) {
    const attachment = createReceiptAttachment(purchase);
    await runUserTransaction(database, userId, (transaction) =>
      writeRowChanges(transaction, { upserts: { attachments: [attachment] } }),
    );
    const items = assets.filter(({ purchaseId }) => purchaseId === purchase.id);
    const svg = Buffer.from(drawReceiptSvg({ ...purchase, items }));
    const jpeg = await sharp(svg, { density: DOTS_PER_INCH }).jpeg().toBuffer();
    await uploadFile(dependencies, { userId, fileId: attachment.fileId }, jpeg);
  }
}
