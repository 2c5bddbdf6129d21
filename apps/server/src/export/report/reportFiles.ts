import type { Attachment } from '@inventory/core';
import sharp from 'sharp';
import type { MediaStore } from '../../attachments/mediaStore';
import { parsePdfPages, type PdfPage } from './pdfPages';

// About 300 dots per inch for a photo and 200 for a receipt, so that a report can be emailed.
const PHOTO_EDGE_PIXELS = 240;
const RECEIPT_SIZE_PIXELS = { width: 1500, height: 2000 };
const JPEG_OPTIONS = { quality: 72 };

export type UserMedia = { mediaStore: MediaStore; userId: string };

/** Resolves to a square JPEG, or to null when the file is missing or damaged. */
export function readPhoto(
  { mediaStore, userId }: UserMedia,
  { fileId }: Attachment,
): Promise<Buffer | null> {
  return sharp(mediaStore.getFilePath({ userId, fileId }, 'thumbnail'))
    .resize(PHOTO_EDGE_PIXELS, PHOTO_EDGE_PIXELS)
    .jpeg(JPEG_OPTIONS)
    .toBuffer()
    .catch(() => null);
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
