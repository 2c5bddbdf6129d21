import type { OcrLine, OcrPage } from '@inventory/core';
import { getDocumentProxy } from 'unpdf';

type PdfDocument = Awaited<ReturnType<typeof getDocumentProxy>>;

const MAX_PAGE_COUNT = 10;
// At a higher level pdf.js prints warnings that quote the file.
const ERRORS_ONLY_VERBOSITY = 0;

async function readPage(pdf: PdfDocument, pageNumber: number): Promise<OcrPage> {
  const page = await pdf.getPage(pageNumber);
  const viewport = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  const lines = items
    .filter((item) => 'str' in item)
    .filter((item) => item.str.trim() !== '')
    .map(({ str: text, transform, width, height }): OcrLine => {
      const [pdfX, pdfY] = transform.slice(-2) as [number, number];
      const [x, baselineY] = viewport.convertToViewportPoint(pdfX, pdfY) as [number, number];
      return { text, x, y: baselineY - height, width, height };
    });
  return { width: viewport.width, height: viewport.height, lines };
}

/**
 * Returns the text of the first `MAX_PAGE_COUNT` pages as positioned lines, in points.
 * A scanned page has no lines. Rejects for a damaged or password-protected file.
 */
export async function readPdfPages(pdfBytes: Uint8Array): Promise<OcrPage[]> {
  // pdf.js refuses a Buffer and detaches the array that it is given, so it gets a copy.
  const pdf = await getDocumentProxy(new Uint8Array(pdfBytes), {
    verbosity: ERRORS_ONLY_VERBOSITY,
  });
  try {
    const pageCount = Math.min(pdf.numPages, MAX_PAGE_COUNT);
    const pageNumbers = Array.from({ length: pageCount }, (_, index) => index + 1);
    return await Promise.all(pageNumbers.map((pageNumber) => readPage(pdf, pageNumber)));
  } finally {
    await pdf.loadingTask.destroy();
  }
}
