import {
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

const DETECTED_TYPES_BY_CONTENT_TYPE: Record<AttachmentContentType, string[]> = {
  'image/jpeg': ['image/jpeg', 'image/png', 'image/webp'],
  'application/pdf': ['application/pdf'],
};

// sharp shares Node's four pool threads with file access and password hashing.
const limitImageConcurrency = pLimit(2);

function throwUnreadableError(): never {
  throw new ApiError('unreadable_file', 'The image cannot be decoded');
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
  const detectedType = (await fileTypeFromBuffer(body))?.mime ?? 'unknown';
  if (!DETECTED_TYPES_BY_CONTENT_TYPE[contentType].includes(detectedType)) {
    const message = `Content does not match: contentType=${contentType}, detectedType=${detectedType}`;
    throw new ApiError('unsupported_file_type', message);
  }
  if (contentType === 'application/pdf') {
    return { original: body };
  }
  await validatePixelCount(body);
  return limitImageConcurrency(encodeImage, body).catch(throwUnreadableError);
}
