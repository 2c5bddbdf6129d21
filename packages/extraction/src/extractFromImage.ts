import type { ExtractionResult, ImageEvidence } from '@inventory/core';

import type { ExtractionOptions } from './email/textDocument';
import { extractFromReceiptPhoto } from './receipt/extractReceipt';

/** The result has no items when nothing was read, and at most one in Item mode. */
export function extractFromImage(
  { mode, page }: ImageEvidence,
  options: ExtractionOptions,
): ExtractionResult {
  const result = extractFromReceiptPhoto(page, options);
  return mode === 'item' ? { ...result, items: result.items.slice(0, 1) } : result;
}
