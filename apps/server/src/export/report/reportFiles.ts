import type { Attachment } from '@inventory/core';
import sharp from 'sharp';
import type { MediaStore } from '../../attachments/mediaStore';
import { parsePdfPages, type PdfPage } from './pdfPages';

// About 200 dots per inch, which keeps a report small enough to email.
const RECEIPT_SIZE_PIXELS = { width: 1500, height: 2000 };
const JPEG_OPTIONS = { quality: 72 };

export type UserMedia = { mediaStore: MediaStore; userId: string };

/** Resolves to the stored thumbnail, or to null when it is missing or damaged. */
export async function readPhoto(
  { mediaStore, userId }: UserMedia,
  { fileId }: Attachment,
): Promise<Buffer | null> {
  const thumbnail = await mediaStore.readFile({ userId, fileId }, 'thumbnail');
  const metadata =
    thumbnail &&
    (await sharp(thumbnail)
      .metadata()
      .catch(() => null));
  return metadata ? thumbnail : null;
}

/** Resolves to a JPEG, or to null when the file is missing or damaged. */
export function readReceiptImage(
  { mediaStore, userId }: UserMedia,
  { fileId }: Attachment,
): Promise<Buffer | null> {
  return sharp(mediaStore.getFilePath({ userId, fileId }, 'original'))
    .resize({ ...RECEIPT_SIZE_PIXELS, fit: 'inside', withoutEnlargement: true })
    .jpeg(JPEG_OPTIONS)
    .toBuffer()
    .catch(() => null);
}

/** Resolves to no pages when the file is missing, damaged or needs a password. */
export async function readReceiptPdf(
  { mediaStore, userId }: UserMedia,
  { fileId }: Attachment,
): Promise<PdfPage[]> {
  const bytes = await mediaStore.readFile({ userId, fileId }, 'original');
  return bytes ? parsePdfPages(bytes).catch(() => []) : [];
}
