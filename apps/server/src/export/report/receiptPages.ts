import { formatDate } from '@inventory/core';
import type { ClaimReceipt } from '../claim';
import { createSpacer, createTextBlock, type Block } from './blocks';
import type { PdfPage, Rectangle } from './pdfPages';
import type { ReportContext } from './reportContext';
import { readReceiptImage, readReceiptPdf } from './reportFiles';
import { joinParts } from './reportText';
import { CELL_PADDING, COLORS, CORNER_RADIUS, PAGE_MARGIN, TEXT_STYLES } from './reportTheme';
import { layOutText } from './typesetter';

const MAX_PAGES_PER_RECEIPT = 20;
const HEADING_GAP = 10;

const UNAVAILABLE_PAGE: PdfPage = {
  draw(document, { left, top, width, height }) {
    const paragraphs = [
      { text: 'This receipt could not be included', style: TEXT_STYLES.bodyStrong },
      {
        text: 'Its file is missing, damaged or protected by a password.',
        style: TEXT_STYLES.caption,
      },
    ];
    layOutText(document, paragraphs, width, 'center').draw(left, top + height / 2);
  },
};

/** The title is also the named destination of the receipt's first page. */
export function getReceiptTitle({ receiptNumber }: ClaimReceipt): string {
  return `Receipt ${receiptNumber}`;
}

function createImagePage(image: Buffer): PdfPage {
  return {
    draw(document, { left, top, width, height }) {
      document.image(image, left, top, { fit: [width, height], align: 'center', valign: 'center' });
    },
  };
}

/** Resolves to at least one page, so that every reference from an item leads somewhere. */
async function readSourcePages(
  { media }: ReportContext,
  { attachment }: ClaimReceipt,
): Promise<PdfPage[]> {
  if (attachment.contentType === 'application/pdf') {
    const pages = await readReceiptPdf(media, attachment);
    return pages.length > 0 ? pages : [UNAVAILABLE_PAGE];
  }
  const image = await readReceiptImage(media, attachment);
  return [image ? createImagePage(image) : UNAVAILABLE_PAGE];
}

function createHeading(
  context: ReportContext,
  receipt: ClaimReceipt,
  pageIndex: number,
  pageCount: number,
): Block {
  const { merchant, orderDate, transactionId } = receipt.purchase;
  const isDateExact = receipt.items.every(({ asset }) => !asset.isPurchaseDateEstimated);
  const title = joinParts(
    getReceiptTitle(receipt),
    pageCount > 1 && `${pageIndex + 1} of ${pageCount}`,
  );
  const details = joinParts(
    merchant,
    isDateExact && orderDate && formatDate(orderDate, context.locale),
    transactionId && `Transaction ID ${transactionId}`,
    pageCount > MAX_PAGES_PER_RECEIPT && `Only its first ${MAX_PAGES_PER_RECEIPT} pages are shown`,
  );
  const itemNumbers = receipt.items.map(({ itemNumber }) => itemNumber);
  const itemsText = `Proof for ${itemNumbers.length > 1 ? 'items' : 'item'} ${itemNumbers.join(', ')}`;
  return createTextBlock(context, [
    { text: title, style: TEXT_STYLES.title },
    { text: details, style: TEXT_STYLES.caption },
    { text: itemsText, style: TEXT_STYLES.proof },
  ]);
}

function createFrame(
  { document, contentWidth }: ReportContext,
  page: PdfPage,
  height: number,
): Block {
  function drawFrame(top: number): void {
    const frame: Rectangle = {
      left: PAGE_MARGIN + CELL_PADDING,
      top: top + CELL_PADDING,
      width: contentWidth - 2 * CELL_PADDING,
      height: height - 2 * CELL_PADDING,
    };
    document
      .roundedRect(PAGE_MARGIN, top, contentWidth, height, CORNER_RADIUS)
      .fill(COLORS.background);
    try {
      page.draw(document, frame);
    } catch {
      // A PDF that parses can still have an object that cannot be copied, such as a cyclic array.
      UNAVAILABLE_PAGE.draw(document, frame);
    }
  }
  return { height, draw: drawFrame };
}

export async function countReceiptPages(context: ReportContext): Promise<number> {
  let pageCount = 0;
  for (const receipt of context.claim.receipts) {
    const isImage = receipt.attachment.contentType === 'image/jpeg';
    const sourcePageCount = isImage ? 1 : (await readSourcePages(context, receipt)).length;
    pageCount += Math.min(sourcePageCount, MAX_PAGES_PER_RECEIPT);
  }
  return pageCount;
}

/** Resolves to the blocks of each page. They retain the receipt's file until they are released. */
export async function createReceiptPages(
  context: ReportContext,
  receipt: ClaimReceipt,
): Promise<Block[][]> {
  const sourcePages = await readSourcePages(context, receipt);
  const destination: Block = {
    height: 0,
    draw: () => context.document.addNamedDestination(getReceiptTitle(receipt), 'Fit'),
  };
  return sourcePages.slice(0, MAX_PAGES_PER_RECEIPT).map((page, pageIndex) => {
    const heading = createHeading(context, receipt, pageIndex, sourcePages.length);
    const frameHeight = context.contentBottom - PAGE_MARGIN - heading.height - HEADING_GAP;
    const blocks = [heading, createSpacer(HEADING_GAP), createFrame(context, page, frameHeight)];
    return pageIndex === 0 ? [destination, ...blocks] : blocks;
  });
}
