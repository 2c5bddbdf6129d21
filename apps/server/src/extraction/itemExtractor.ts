import type { ExtractionResult, ImageEvidence } from '@inventory/core';
import type { ExtractionOptions, TextDocument } from '@inventory/extraction';

/** Each method rejects with an `ExtractionError`. */
export type ItemExtractor = {
  /** Returns one result per order. */
  extractFromText: (
    document: TextDocument,
    options: ExtractionOptions,
  ) => Promise<ExtractionResult[]>;
  extractFromImage: (
    evidence: ImageEvidence,
    options: ExtractionOptions,
  ) => Promise<ExtractionResult>;
  extractFromPdf: (pdfBytes: Uint8Array, options: ExtractionOptions) => Promise<ExtractionResult>;
};
