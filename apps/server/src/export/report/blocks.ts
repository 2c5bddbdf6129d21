import type { ReportContext } from './reportContext';
import { CELL_PADDING, COLORS, CORNER_RADIUS, PAGE_MARGIN } from './reportTheme';
import { layOutText, type Alignment, type Paragraph } from './typesetter';

const RULE_WIDTH = 0.6;
const DEFAULT_ROW_PADDING = 5;

/** A full-width part of a page that is never split. */
export type Block = {
  height: number;
  draw: (top: number) => Promise<void> | void;
  /** True for a heading, which must not be the last block of a page. */
  isKeptWithNext?: boolean;
  /** The headings to repeat above this block when it starts a page. */
  continuationBlocks?: Block[];
};

export type Cell = { width: number; paragraphs: Paragraph[]; alignment?: Alignment };

type RowOptions = {
  verticalPadding?: number;
  minContentHeight?: number;
  /** A row with no fill has a rule under it. */
  fillColor?: string;
};

export function createSpacer(height: number): Block {
  return { height, draw: () => undefined, isKeptWithNext: true };
}

export function createTextBlock(context: ReportContext, paragraphs: Paragraph[]): Block {
  const { height, draw } = layOutText(context.document, paragraphs, context.contentWidth);
  return { height, draw: (top) => draw(PAGE_MARGIN, top) };
}

export function drawRule({ document, contentWidth }: ReportContext, top: number): void {
  document.rect(PAGE_MARGIN, top - RULE_WIDTH, contentWidth, RULE_WIDTH).fill(COLORS.outline);
}

export function createRow(
  context: ReportContext,
  cells: Cell[],
  { verticalPadding = DEFAULT_ROW_PADDING, minContentHeight = 0, fillColor }: RowOptions = {},
): Block {
  const { document, contentWidth } = context;
  const columns = cells.map(({ width, paragraphs, alignment }) => ({
    width,
    box: layOutText(document, paragraphs, width - 2 * CELL_PADDING, alignment),
  }));
  const contentHeight = Math.max(minContentHeight, ...columns.map(({ box }) => box.height));
  const height = contentHeight + 2 * verticalPadding;
  return {
    height,
    draw(top) {
      if (fillColor === undefined) {
        drawRule(context, top + height);
      } else {
        document.roundedRect(PAGE_MARGIN, top, contentWidth, height, CORNER_RADIUS).fill(fillColor);
      }
      let left = PAGE_MARGIN;
      for (const { width, box } of columns) {
        box.draw(left + CELL_PADDING, top + verticalPadding);
        left += width;
      }
    },
  };
}

function sumHeights(blocks: Block[]): number {
  return blocks.reduce((sum, { height }) => sum + height, 0);
}

/** Distributes `blocks` over pages with `maxHeight` points of content each. */
export function paginateBlocks(blocks: Block[], maxHeight: number): Block[][] {
  const pages: Block[][] = [];
  let pendingBlocks: Block[] = [];
  for (const block of blocks) {
    pendingBlocks.push(block);
    if (block.isKeptWithNext) {
      continue;
    }
    const page = pages.at(-1);
    if (page && sumHeights(page) + sumHeights(pendingBlocks) <= maxHeight) {
      page.push(...pendingBlocks);
    } else {
      pages.push([...(pendingBlocks[0]?.continuationBlocks ?? []), ...pendingBlocks]);
    }
    pendingBlocks = [];
  }
  return pages;
}

/** Starts every block before it waits for any, so that a page's photos are read in parallel. */
export async function drawBlocks(blocks: Block[]): Promise<void> {
  await Promise.all(
    blocks.map(async ({ draw }, index) => draw(PAGE_MARGIN + sumHeights(blocks.slice(0, index)))),
  );
}
