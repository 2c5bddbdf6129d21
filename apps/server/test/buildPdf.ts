import { buffer } from 'node:stream/consumers';
import PdfDocument from 'pdfkit';

/** Returns a one-page PDF with one row of text for each array of cells. */
export function buildPdf(...rows: string[][]) {
  const pdf = new PdfDocument();
  rows.forEach((cells, rowIndex) =>
    cells.forEach((text, cellIndex) => pdf.text(text, 50 + cellIndex * 150, 50 + rowIndex * 20)),
  );
  pdf.end();
  return buffer(pdf);
}
