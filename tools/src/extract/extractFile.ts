import { readFile } from 'node:fs/promises';

import { imageEvidenceSchema, type CaptureMode, type ExtractionResult } from '@inventory/core';
import {
  createTextDocument,
  extractFromImage,
  extractFromText,
  type TextDocument,
} from '@inventory/extraction';
import { recognizeText } from '@inventory/fakes/ocr/recognizeText';
import { extractFromPdf } from '@inventory/server/extraction/extractFromPdf';
import { parseMimeMessage } from '@inventory/server/extraction/mimeMessage';

type FileExtractor = (
  content: Buffer,
  mode: CaptureMode,
) => ExtractionResult[] | Promise<ExtractionResult[]>;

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

function extractPage(page: unknown, mode: CaptureMode): ExtractionResult[] {
  const validation = imageEvidenceSchema.validate(
    { mode, page, labels: [] },
    { stripUnknown: true },
  );
  if (validation.error) {
    throw validation.error;
  }
  return [extractFromImage(validation.value, OPTIONS)];
}

async function extractImage(content: Buffer, mode: CaptureMode): Promise<ExtractionResult[]> {
  return extractPage(await recognizeText(content), mode);
}

const EXTRACTOR_BY_EXTENSION: Record<string, FileExtractor> = {
  '.eml': extractMessage,
  '.html': (content) => extractDocument({ html: content.toString() }),
  '.txt': (content) => extractDocument({ text: content.toString() }),
  '.pdf': async (content) => [await extractFromPdf(content, OPTIONS)],
  '.ocr.json': (content, mode) => extractPage(JSON.parse(content.toString()), mode),
  '.jpg': extractImage,
  '.jpeg': extractImage,
  '.png': extractImage,
  '.webp': extractImage,
};

/**
 * Reads a file with the functions that the server's worker threads run.
 * @param mode - Applies to images and recognized text.
 */
export async function extractFile(
  filePath: string,
  mode: CaptureMode = 'receipt',
): Promise<ExtractionResult[]> {
  const extractor = Object.entries(EXTRACTOR_BY_EXTENSION).find(([extension]) =>
    filePath.toLowerCase().endsWith(extension),
  )?.[1];
  if (!extractor) {
    const extensions = Object.keys(EXTRACTOR_BY_EXTENSION).join(' ');
    throw new Error(`Expected one of the extensions ${extensions}: filePath=${filePath}`);
  }
  return extractor(await readFile(filePath), mode);
}
