import { readFile } from 'node:fs/promises';

import type { ExtractionResult } from '@inventory/core';
import { createTextDocument, extractFromText, type TextDocument } from '@inventory/extraction';
import { parseMimeMessage } from '@inventory/server/extraction/mimeMessage';
import { readPdfPages } from '@inventory/server/extraction/pdfPages';

type FileExtractor = (content: Buffer) => ExtractionResult[] | Promise<ExtractionResult[]>;

const OPTIONS = { homeCurrency: 'USD', timeZone: 'UTC' };

function extractDocument(parts: Partial<TextDocument>): ExtractionResult[] {
  return extractFromText(createTextDocument(parts), OPTIONS);
}

/** The note around attached orders gets no result of its own. */
async function extractMessage(content: Buffer): Promise<ExtractionResult[]> {
  const { documents } = await parseMimeMessage(content, OPTIONS);
  const results = documents.flatMap(extractDocument);
  const orders = results.filter(({ isPurchase, isReversal }) => isPurchase || isReversal);
  return orders.length > 0 ? orders : results.slice(0, 1);
}

const EXTRACTOR_BY_EXTENSION: Record<string, FileExtractor> = {
  '.eml': extractMessage,
  '.html': (content) => extractDocument({ html: content.toString() }),
  '.txt': (content) => extractDocument({ text: content.toString() }),
  '.pdf': async (content) => extractDocument({ pdfAttachments: [await readPdfPages(content)] }),
};

/** Reads a file with the functions that the server's worker threads run. */
export async function extractFile(filePath: string): Promise<ExtractionResult[]> {
  const extractor = Object.entries(EXTRACTOR_BY_EXTENSION).find(([extension]) =>
    filePath.toLowerCase().endsWith(extension),
  )?.[1];
  if (!extractor) {
    const extensions = Object.keys(EXTRACTOR_BY_EXTENSION).join(' ');
    throw new Error(`Expected one of the extensions ${extensions}: filePath=${filePath}`);
  }
  return extractor(await readFile(filePath));
}
