import type { ClaimTotals } from '../claim';
import { createRow, type Block, type Cell } from './blocks';
import type { ReportContext } from './reportContext';
import { describeTotal } from './reportText';
import { TEXT_STYLES } from './reportTheme';
import type { Paragraph, TextStyle } from './typesetter';

const AMOUNT_COLUMN_WIDTH = 88;

export const AMOUNT_LABELS = {
  paid: 'Price paid',
  replacement: 'Replacement cost',
  estimate: 'Resale estimate',
};

export type AmountKind = keyof typeof AMOUNT_LABELS;

function listAmountKinds({ claim }: ReportContext): AmountKind[] {
  return claim.request.hasEstimates ? ['paid', 'replacement', 'estimate'] : ['paid', 'replacement'];
}

/** Returns the width that the amount columns leave for the other cells of a row. */
export function calculateLeadingWidth(context: ReportContext): number {
  return context.contentWidth - listAmountKinds(context).length * AMOUNT_COLUMN_WIDTH;
}

export function createAmountCells(
  context: ReportContext,
  describeAmount: (kind: AmountKind) => Paragraph[],
): Cell[] {
  return listAmountKinds(context).map((kind) => ({
    width: AMOUNT_COLUMN_WIDTH,
    paragraphs: describeAmount(kind),
    alignment: 'right',
  }));
}

export function createTotalCells(
  context: ReportContext,
  totals: ClaimTotals,
  style: TextStyle,
): Cell[] {
  return createAmountCells(context, (kind) => describeTotal(totals[kind], style, context.locale));
}

export function createColumnHeader(context: ReportContext, leadingCells: Cell[]): Block {
  const amountCells = createAmountCells(context, (kind) => [
    { text: AMOUNT_LABELS[kind], style: TEXT_STYLES.captionStrong },
  ]);
  return { ...createRow(context, [...leadingCells, ...amountCells]), isKeptWithNext: true };
}
