import { buffer } from 'node:stream/consumers';
import { PDFDocument } from '@cantoo/pdf-lib';
import { buildAsset, buildAttachment, buildPurchase } from '@inventory/core/test';
import { extractText } from 'unpdf';
import yauzl from 'yauzl';
import { uploadFile } from '../src/attachments/fileService';

/** Signs in a new user with one purchase. Each element of `assetOverrides` is one of its assets. */
export async function createOwner(server, assetOverrides = [{}], purchaseOverrides = {}) {
  const user = await server.signInUser();
  const { userId } = user;
  const purchase = buildPurchase(purchaseOverrides);
  const assets = assetOverrides.map((overrides) =>
    buildAsset({ purchaseId: purchase.id, ...overrides }),
  );
  await server.writeRows(userId, { upserts: { purchases: [purchase], assets } });

  async function attachFile(overrides, bytes) {
    const attachment = buildAttachment({ ...overrides, isUploaded: false });
    const fileKey = { userId, fileId: attachment.fileId };
    await server.writeRows(userId, { upserts: { attachments: [attachment] } });
    await uploadFile(server.dependencies, fileKey, Buffer.from(bytes));
    return fileKey;
  }

  return {
    ...user,
    purchase,
    assets,
    attachPhoto: (bytes) => attachFile({ parentId: assets[0].id }, bytes),
    attachReceipt: (bytes, contentType = 'application/pdf') =>
      attachFile({ parentId: purchase.id, kind: 'receipt', contentType }, bytes),
    exportFile: (request) => user.postJson('/exports', request),
    /** Resolves to the text of each page, on one line. */
    async exportReportPages(request = {}) {
      const bytes = await user.postJson('/exports', { format: 'pdf', ...request });
      const { text } = await extractText(new Uint8Array(bytes));
      return text.map((pageText) => pageText.replace(/\s+/g, ' '));
    },
  };
}

export async function createTextPdf(pageTexts, securityOptions?) {
  const document = await PDFDocument.create();
  pageTexts.forEach((text) => document.addPage().drawText(text, { x: 50, y: 700 }));
  if (securityOptions) {
    document.encrypt(securityOptions);
  }
  return document.save();
}

/** Resolves to the contents of each entry, by path. */
export async function readArchive(bytes) {
  const archive = await yauzl.fromBufferPromise(bytes);
  const contentsByPath = {};
  for await (const entry of archive.eachEntry()) {
    contentsByPath[entry.fileName] = await buffer(await archive.openReadStreamPromise(entry));
  }
  return contentsByPath;
}
