import type { ExtractionResult, OcrPage } from '@inventory/core';

import { extractFromText } from '../email/extractFromText';
import { createTextDocument, type ExtractionOptions } from '../email/textDocument';

export function extractFromPdfPages(
  pages: OcrPage[],
  options: ExtractionOptions,
): ExtractionResult {
  const document = createTextDocument({ subject: 'Receipt', pdfAttachments: [pages] });
  const [result] = extractFromText(document, options);
  if (!result) {
    throw new Error('Expected at least one extraction result');
  }
  return result;
}
