import { formatDate } from '@inventory/core';
import type { ClaimTotals } from '../claim';
import { calculateLeadingWidth, createColumnHeader, createTotalCells } from './amountColumns';
import { createRow, createSpacer, createTextBlock, type Block, type Cell } from './blocks';
import type { ReportContext } from './reportContext';
import { COLORS, SECTION_GAP, TEXT_STYLES } from './reportTheme';
import { createHero, createTotalTiles } from './summaryHeader';
import type { TextStyle } from './typesetter';

const COUNT_COLUMN_WIDTH = 60;
const TOTAL_ROW_GAP = 6;

function createLeadingCells(
  context: ReportContext,
  title: string,
  countTexts: string[],
  style: TextStyle,
): Cell[] {
  const titleWidth = calculateLeadingWidth(context) - countTexts.length * COUNT_COLUMN_WIDTH;
  return [
    { width: titleWidth, paragraphs: [{ text: title, style }] },
    ...countTexts.map((text): Cell => ({
      width: COUNT_COLUMN_WIDTH,
      paragraphs: [{ text, style }],
      alignment: 'right',
    })),
  ];
}

function createGroupTable(context: ReportContext): Block[] {
  const { request, groups, totals: claimTotals } = context.claim;

  function createCells(title: string, totals: ClaimTotals, style: TextStyle): Cell[] {
    const countTexts = [totals.itemCount, totals.provenItemCount].map(String);
    return [
      ...createLeadingCells(context, title, countTexts, style),
      ...createTotalCells(context, totals, style),
    ];
  }

  const groupLabel = request.grouping === 'room' ? 'Room' : 'Category';
  const header = createColumnHeader(
    context,
    createLeadingCells(context, groupLabel, ['Items', 'With proof'], TEXT_STYLES.captionStrong),
  );
  const totalCells = createCells('Total', claimTotals, TEXT_STYLES.bodyStrong);
  return [
    createTextBlock(context, [
      { text: `Summary by ${request.grouping}`, style: TEXT_STYLES.title },
    ]),
    header,
    ...groups.map(({ title, totals }) => ({
      ...createRow(context, createCells(title, totals, TEXT_STYLES.body)),
      continuationBlocks: [header],
    })),
    { ...createSpacer(TOTAL_ROW_GAP), continuationBlocks: [header] },
    createRow(context, totalCells, { fillColor: COLORS.primaryContainer }),
  ];
}

function listNotes({ claim, locale }: ReportContext): string[] {
  const { items, receipts, request } = claim;
  const { rateDate, unconverted } = claim.totals.paid;
  const notes = [
    `Items are those owned on ${formatDate(claim.date, locale)}, and ages are counted to that day. Details come from the owner’s records.`,
    'Prices are after discounts, and exclude shipping and any sales tax added at checkout.',
    'Proof is a receipt or a transaction ID. Its share is measured by replacement cost.',
    receipts.length > 0 && 'Receipts follow the items, under the numbers that the items refer to.',
    items.some(({ asset }) => asset.replacementCostMinor === null) &&
      'A replacement cost marked “as paid” is the price paid, because the owner entered no other cost.',
    items.some(({ asset }) => asset.isPurchaseDateEstimated) &&
      'A date marked “approximate” comes from a rough age that the owner gave.',
    rateDate !== null &&
      `Totals convert other currencies at the exchange rates of ${formatDate(rateDate, locale)}.`,
    unconverted.length > 0 &&
      'An amount after “+” has no exchange rate, and is in addition to the total above it.',
    request.hasEstimates &&
      'A resale estimate is a second-hand value from depreciation, a market price or the owner. It is not an appraisal.',
  ];
  return notes.filter((note) => note !== false);
}

export function createSummaryBlocks(context: ReportContext): Block[] {
  return [
    createHero(context),
    createSpacer(SECTION_GAP),
    createTotalTiles(context),
    createSpacer(SECTION_GAP),
    ...createGroupTable(context),
    createSpacer(SECTION_GAP),
    createTextBlock(context, [
      { text: 'About these figures', style: TEXT_STYLES.bodyStrong },
      ...listNotes(context).map((text) => ({
        text,
        style: TEXT_STYLES.caption,
      })),
    ]),
  ];
}
