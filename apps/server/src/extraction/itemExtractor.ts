import type { ExtractionResult } from '@inventory/core';
import type { ExtractionOptions, TextDocument } from '@inventory/extraction';

/** Each method returns one result per order, and rejects with an `ExtractionError`. */
export type ItemExtractor = {
  extractFromText: (
    document: TextDocument,
    options: ExtractionOptions,
  ) => Promise<ExtractionResult[]>;
};
