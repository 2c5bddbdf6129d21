import { MAX_FILE_MEGABYTES, MAX_IMAGE_PIXELS } from '@inventory/core';
import type { ApiFailureCode } from '../../api';

const PIXELS_PER_MEGAPIXEL = 1_000_000;

const REASON_BY_REFUSAL_CODE: Partial<Record<ApiFailureCode, string>> = {
  payload_too_large: `It’s over ${MAX_FILE_MEGABYTES} MB.`,
  image_too_large: `It’s over ${MAX_IMAGE_PIXELS / PIXELS_PER_MEGAPIXEL} megapixels.`,
  storage_limit_exceeded: 'Your storage is full. Delete other photos or receipts to make room.',
  unsupported_file_type: 'It isn’t a photo or a PDF.',
};

/** Returns the user's text for why the server refused a file. */
export function describeRefusal(refusalCode: ApiFailureCode): string {
  return REASON_BY_REFUSAL_CODE[refusalCode] ?? 'The file is damaged.';
}
