import { MAX_IMPORT_MEGABYTES } from '@inventory/core';
import { getApiErrorMessage, hasApiErrorCode } from '../../api';

export function describeUploadError(error: unknown): string {
  if (hasApiErrorCode(error, 'payload_too_large')) {
    return `That file is larger than ${MAX_IMPORT_MEGABYTES} MB. Split it or, if it’s a ZIP, open it and choose the order history inside.`;
  }
  if (hasApiErrorCode(error, 'unsupported_file_type')) {
    return 'We can’t read that kind of file. Open it in your spreadsheet app and save it as an Excel workbook (.xlsx) without a password, or as “CSV UTF-8”.';
  }
  return getApiErrorMessage(error);
}
