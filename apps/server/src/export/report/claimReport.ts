import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { formatDate } from '@inventory/core';
import type { Claim } from '../claim';
import { createSpacer, drawBlocks, drawRule, paginateBlocks, type Block } from './blocks';
import { createItemBlocks } from './itemBlocks';
import { countReceiptPages, createReceiptPages } from './receiptPages';
import { createReportContext, type ReportContext } from './reportContext';
import type { UserMedia } from './reportFiles';
import { joinParts } from './reportText';
import { PAGE_MARGIN, SECTION_GAP, TEXT_STYLES } from './reportTheme';
import { createSummaryBlocks } from './summaryBlocks';
import { layOutText } from './typesetter';

const FOOTER_RULE_OFFSET = 12;
const FOOTER_TEXT_OFFSET = 18;
const PAGE_NUMBER_WIDTH = 90;

function drawFooter(context: ReportContext, pageNumber: number, pageCount: number): void {
  const { document, claim, title, locale, contentWidth, contentBottom } = context;
  const style = TEXT_STYLES.caption;
  const top = contentBottom + FOOTER_TEXT_OFFSET;
  const reportLabel = {
    text: joinParts(title, claim.email, formatDate(claim.date, locale)),
    style,
  };
  const pageLabel = { text: `Page ${pageNumber} of ${pageCount}`, style };
  drawRule(context, contentBottom + FOOTER_RULE_OFFSET);
  layOutText(document, [reportLabel], contentWidth - PAGE_NUMBER_WIDTH).draw(PAGE_MARGIN, top);
  layOutText(document, [pageLabel], contentWidth, 'right').draw(PAGE_MARGIN, top);
}

/** The items start on page 2, under the end of the summary if that needs more than a page. */
function createListPages(context: ReportContext): Block[][] {
  const maxHeight = context.contentBottom - PAGE_MARGIN;
  const summaryBlocks = createSummaryBlocks(context);
  const itemBlocks = createItemBlocks(context);
  const summaryPages = paginateBlocks(summaryBlocks, maxHeight);
  return summaryPages.length === 1
    ? [...summaryPages, ...paginateBlocks(itemBlocks, maxHeight)]
    : paginateBlocks([...summaryBlocks, createSpacer(SECTION_GAP), ...itemBlocks], maxHeight);
}

/** Pages are counted first and then written one at a time, so no image stays in memory. */
async function drawPages(context: ReportContext, output: Writable): Promise<void> {
  const { document, claim } = context;
  const listPages = createListPages(context);
  const pageCount = listPages.length + (await countReceiptPages(context));
  let pageNumber = 0;

  async function addPages(pages: Block[][]): Promise<void> {
    for (const blocks of pages) {
      pageNumber += 1;
      document.addPage();
      await drawBlocks(blocks);
      drawFooter(context, pageNumber, pageCount);
      // pdfkit ignores backpressure.
      while (output.writableNeedDrain) {
        await once(output, 'drain');
      }
    }
  }

  await addPages(listPages);
  for (const receipt of claim.receipts) {
    await addPages(await createReceiptPages(context, receipt));
  }
  document.end();
}

export async function writeClaimReport(
  claim: Claim,
  media: UserMedia,
  outputPath: string,
): Promise<void> {
  const context = createReportContext(claim, media);
  const output = createWriteStream(outputPath);
  await Promise.all([pipeline(context.document, output), drawPages(context, output)]);
}
