import type { CalendarDate, OcrPage } from '@inventory/core';

import type { Sender } from '../fields/merchant';

/** One decoded email. A missing subject or body is an empty string. */
export type TextDocument = {
  subject: string;
  sender: Sender | null;
  sentDate: CalendarDate | null;
  html: string;
  text: string;
  /** The pages of each attached PDF, as positioned lines. */
  pdfAttachments: OcrPage[][];
};

export type ExtractionOptions = {
  /** ISO 4217 code. It resolves `$`, `kr` and `¥`, and applies when no currency is printed. */
  homeCurrency: string;
};

export function createTextDocument(parts: Partial<TextDocument>): TextDocument {
  return {
    subject: '',
    sender: null,
    sentDate: null,
    html: '',
    text: '',
    pdfAttachments: [],
    ...parts,
  };
}
