import type { ExtractionResult } from '@inventory/core';
import { extractFromPdfPages, type ExtractionOptions } from '@inventory/extraction';

import { readPdfPages } from './pdfPages';

/** Reads a receipt or an invoice. Rejects for a damaged or password-protected file. */
export async function extractFromPdf(
  pdfBytes: Uint8Array,
  options: ExtractionOptions,
): Promise<ExtractionResult> {
  return extractFromPdfPages(await readPdfPages(pdfBytes), options);
}
