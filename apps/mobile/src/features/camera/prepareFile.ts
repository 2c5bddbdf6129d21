import { hasPdfHeader, MAX_FILE_BYTES, MAX_FILE_MEGABYTES } from '@inventory/core';
import type { Bytes, ImageEncoder, LocalImage, PickedDocument } from '../../device/deviceServices';

/** Retains the small print of a long receipt, in a file of about 1 MB. */
const MAX_PHOTO_EDGE_PIXELS = 2560;

export const USER_MESSAGE_BY_FILE_REFUSAL = {
  too_large: `That file is over ${MAX_FILE_MEGABYTES} MB. Choose a smaller one.`,
  unsupported_type: 'That file isn’t a photo or a PDF we can open.',
};

type FileRefusal = keyof typeof USER_MESSAGE_BY_FILE_REFUSAL;

export type PreparedFile =
  | (LocalImage & { contentType: 'image/jpeg' })
  | { contentType: 'application/pdf'; uri: string; bytes: Bytes };

export type PreparationResult = { file: PreparedFile } | { refusal: FileRefusal };

export async function preparePhoto(
  imageEncoder: ImageEncoder,
  uri: string,
): Promise<PreparationResult> {
  try {
    const image = await imageEncoder.encodeUprightJpeg(uri, MAX_PHOTO_EDGE_PIXELS);
    return { file: { ...image, contentType: 'image/jpeg' } };
  } catch {
    return { refusal: 'unsupported_type' };
  }
}

/** The content determines the type, because file providers declare it unreliably. */
export async function prepareDocument(
  imageEncoder: ImageEncoder,
  { uri, sizeBytes, readBytes }: PickedDocument,
): Promise<PreparationResult> {
  if (sizeBytes > MAX_FILE_BYTES) {
    return { refusal: 'too_large' };
  }
  const bytes = await readBytes();
  return hasPdfHeader(bytes)
    ? { file: { contentType: 'application/pdf', uri, bytes } }
    : preparePhoto(imageEncoder, uri);
}
