import type { ExtractionResult, ImageEvidence } from '@inventory/core';

import type { ExtractionOptions } from './email/textDocument';
import { extractFromItemPhoto } from './itemPhoto/extractItemPhoto';
import { extractFromReceiptPhoto } from './receipt/extractReceipt';

/** The result has no items when nothing was read, and at most one in Item mode. */
export function extractFromImage(
  evidence: ImageEvidence,
  options: ExtractionOptions,
): ExtractionResult {
  return evidence.mode === 'item'
    ? extractFromItemPhoto(evidence, options)
    : extractFromReceiptPhoto(evidence.page, options);
}
