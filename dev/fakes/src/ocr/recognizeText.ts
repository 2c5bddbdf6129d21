import { createRequire } from 'node:module';
import type { OcrPage } from '@inventory/core';
import { createWorker, OEM, PSM } from 'tesseract.js';
import { prepareImage } from './prepareImage';
import { splitIntoLines } from './wordLines';

const require = createRequire(import.meta.url);
// Without `langPath`, tesseract.js downloads its model.
const { langPath } = require('@tesseract.js-data/eng') as { langPath: string };

const PARAMETERS = {
  tessedit_pageseg_mode: PSM.SINGLE_BLOCK,
  user_defined_dpi: '300',
  // Otherwise Tesseract prints its diagnostics to standard error.
  debug_file: '/dev/null',
};

/** Replaces the phone's text recognizer with Tesseract. Rejects when `image` cannot be decoded. */
export async function recognizeText(image: Buffer): Promise<OcrPage> {
  const { png, width, height, scale } = await prepareImage(image);
  const worker = await createWorker('eng', OEM.LSTM_ONLY, { langPath, cacheMethod: 'none' });
  try {
    await worker.setParameters(PARAMETERS);
    const { data } = await worker.recognize(png, {}, { blocks: true });
    const lines = (data.blocks ?? [])
      .flatMap((block) => block.paragraphs)
      .flatMap((paragraph) => paragraph.lines)
      .flatMap((row) => splitIntoLines(row.words, scale));
    return { width, height, lines };
  } finally {
    await worker.terminate();
  }
}
