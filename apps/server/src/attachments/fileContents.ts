import {
  hasPdfHeader,
  MAX_IMAGE_PIXELS,
  THUMBNAIL_EDGE_PIXELS,
  type AttachmentContentType,
} from '@inventory/core';
import { fileTypeFromBuffer } from 'file-type';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { ApiError } from '../http/apiError';
import type { FileContents } from './mediaStore';

const ORIGINAL_QUALITY = 85;
const THUMBNAIL_QUALITY = 72;

const IMAGE_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

// sharp shares Node's four pool threads with file access and password hashing.
const limitImageConcurrency = pLimit(2);

function throwUnreadableError(): never {
  throw new ApiError('unreadable_file', 'The image cannot be decoded');
}

export function validatePdfType(body: Buffer): void {
  if (!hasPdfHeader(body)) {
    throw new ApiError('unsupported_file_type', 'Expected a file with a PDF header');
  }
}

async function validateImageType(body: Buffer): Promise<void> {
  const detectedType = (await fileTypeFromBuffer(body))?.mime ?? 'unknown';
  if (!IMAGE_MIME_TYPES.includes(detectedType)) {
    const message = `Expected a JPEG, PNG or WebP image: detectedType=${detectedType}`;
    throw new ApiError('unsupported_file_type', message);
  }
}

/** Reads only the image's header. */
async function validatePixelCount(body: Buffer): Promise<void> {
  const { width, height } = await sharp(body, { limitInputPixels: false })
    .metadata()
    .catch(throwUnreadableError);
  if (width * height > MAX_IMAGE_PIXELS) {
    const message = `Expected at most ${MAX_IMAGE_PIXELS} pixels: width=${width}, height=${height}`;
    throw new ApiError('image_too_large', message);
  }
}

/** sharp writes no metadata, so the results have no location. */
async function encodeImage(body: Buffer): Promise<FileContents> {
  const image = sharp(body, { autoOrient: true, failOn: 'truncated' }).flatten({
    background: 'white',
  });
  const original = await image.clone().jpeg({ quality: ORIGINAL_QUALITY }).toBuffer();
  const thumbnail = await image
    .resize(THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .jpeg({ quality: THUMBNAIL_QUALITY })
    .toBuffer();
  return { original, thumbnail };
}

/** Converts an upload to what is stored. Throws an ApiError when `body` is not a `contentType`. */
export async function createFileContents(
  body: Buffer,
  contentType: AttachmentContentType,
): Promise<FileContents> {
  if (contentType === 'application/pdf') {
    validatePdfType(body);
    return { original: body };
  }
  await validateImageType(body);
  await validatePixelCount(body);
  return limitImageConcurrency(encodeImage, body).catch(throwUnreadableError);
}
