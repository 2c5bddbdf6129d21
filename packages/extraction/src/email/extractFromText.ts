import type { ExtractionResult } from '@inventory/core';

import type { ExtractionOptions, TextDocument } from './textDocument';

export function extractFromText(
  document: TextDocument,
  { homeCurrency }: ExtractionOptions,
): ExtractionResult[] {
  return [
    {
      isPurchase: false,
      isReversal: false,
      merchant: document.sender?.name ?? null,
      orderDate: document.sentDate,
      transactionId: null,
      currency: homeCurrency,
      subtotalMinor: null,
      totalMinor: null,
      items: [],
    },
  ];
}
