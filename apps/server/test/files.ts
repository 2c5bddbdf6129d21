import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { buildCreatePurchase } from '@inventory/core/test';
import sharp from 'sharp';

export function createImage(width = 1200, height = 900) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

/** Creates an asset of quantity 2 with one attachment whose file is not uploaded yet. */
export async function createAttachment(user, contentType = 'image/jpeg') {
  const assetId = randomUUID();
  const fileId = randomUUID();
  const attachments = [{ kind: 'photo', parentId: assetId, fileId, contentType }];
  await user.pushMutations(
    buildCreatePurchase({ assets: [{ id: assetId, quantity: 2 }], attachments }),
  );
  return { assetId, fileId, path: `/files/${fileId}` };
}

export async function uploadAttachment(user, body?, contentType?) {
  const attachment = await createAttachment(user, contentType);
  const bytes = body ?? (await createImage().jpeg().toBuffer());
  return { ...attachment, response: await user.sendRequest('PUT', attachment.path, bytes) };
}

/** Returns the user's directory with its files, and anything that is staged. */
export async function listMediaPaths(server, { userId }) {
  const paths = await readdir(server.config.mediaDirectory, { recursive: true });
  return paths.filter((path) => path.startsWith(userId) || path.startsWith('staging/'));
}
