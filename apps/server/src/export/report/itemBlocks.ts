import { groupBy } from '@inventory/core';
import type { ClaimGroup, ClaimItem, ClaimReceipt } from '../claim';
import {
  calculateLeadingWidth,
  createAmountCells,
  createColumnHeader,
  createTotalCells,
} from './amountColumns';
import { createRow, createSpacer, createTextBlock, type Block, type Cell } from './blocks';
import { describeItem, describeItemAmount } from './itemText';
import type { ReportContext } from './reportContext';
import { readPhoto } from './reportFiles';
import { CELL_PADDING, COLORS, CORNER_RADIUS, PAGE_MARGIN, TEXT_STYLES } from './reportTheme';
import { layOutText } from './typesetter';

const PHOTO_SIZE = 60;
const GROUP_GAP = 10;

type ItemLayout = {
  /** 0 when no item of the claim has a photo. */
  photoSize: number;
  columnHeader: Block;
  receiptsByPurchaseId: Map<string, ClaimReceipt[]>;
};

async function drawPhoto(
  { document, media }: ReportContext,
  { photo }: ClaimItem,
  top: number,
): Promise<void> {
  const image = photo && (await readPhoto(media, photo));
  document.save().roundedRect(PAGE_MARGIN, top, PHOTO_SIZE, PHOTO_SIZE, CORNER_RADIUS);
  if (image) {
    document.clip().image(image, PAGE_MARGIN, top, {
      cover: [PHOTO_SIZE, PHOTO_SIZE],
      align: 'center',
      valign: 'center',
    });
  } else {
    document.fill(COLORS.background);
    const paragraph = {
      text: photo ? 'Photo unavailable' : 'No photo',
      style: TEXT_STYLES.caption,
    };
    const label = layOutText(document, [paragraph], PHOTO_SIZE, 'center');
    label.draw(PAGE_MARGIN, top + (PHOTO_SIZE - label.height) / 2);
  }
  document.restore();
}

function createItemRow(context: ReportContext, layout: ItemLayout, item: ClaimItem): Block {
  const { photoSize, receiptsByPurchaseId } = layout;
  const receipts = receiptsByPurchaseId.get(item.purchase.id) ?? [];
  const cells = [
    { width: photoSize, paragraphs: [] },
    {
      width: calculateLeadingWidth(context) - photoSize,
      paragraphs: describeItem(context, item, receipts),
    },
    ...createAmountCells(context, (kind) => describeItemAmount(context, item.asset, kind)),
  ];
  const row = createRow(context, cells, {
    verticalPadding: CELL_PADDING,
    minContentHeight: photoSize,
  });
  if (photoSize === 0) {
    return row;
  }
  return {
    height: row.height,
    async draw(top) {
      await Promise.all([row.draw(top), drawPhoto(context, item, top + CELL_PADDING)]);
    },
  };
}

function createGroupBlocks(context: ReportContext, layout: ItemLayout, group: ClaimGroup): Block[] {
  const { columnHeader } = layout;

  function createHeading(text: string, amountCells: Cell[]): Block {
    const titleCell = {
      width: calculateLeadingWidth(context),
      paragraphs: [{ text, style: TEXT_STYLES.section }],
    };
    const row = createRow(context, [titleCell, ...amountCells], {
      fillColor: COLORS.primaryContainer,
    });
    return { ...row, isKeptWithNext: true };
  }

  const spacer = createSpacer(GROUP_GAP);
  const continuationBlocks = [
    columnHeader,
    spacer,
    createHeading(`${group.title} (continued)`, []),
  ];
  return [
    { ...spacer, continuationBlocks: [columnHeader] },
    createHeading(group.title, createTotalCells(context, group.totals, TEXT_STYLES.bodyStrong)),
    ...group.items.map((item) => ({ ...createItemRow(context, layout, item), continuationBlocks })),
  ];
}

export function createItemBlocks(context: ReportContext): Block[] {
  const { groups, items, receipts } = context.claim;
  const paragraphs = [
    { text: 'Description and proof of purchase', style: TEXT_STYLES.captionStrong },
  ];
  const layout: ItemLayout = {
    photoSize: items.some(({ photo }) => photo) ? PHOTO_SIZE : 0,
    columnHeader: createColumnHeader(context, [
      { width: calculateLeadingWidth(context), paragraphs },
    ]),
    receiptsByPurchaseId: groupBy(receipts, ({ purchase }) => purchase.id),
  };
  const title = createTextBlock(context, [{ text: 'Items', style: TEXT_STYLES.title }]);
  return [
    { ...title, isKeptWithNext: true },
    layout.columnHeader,
    ...groups.flatMap((group) => createGroupBlocks(context, layout, group)),
  ];
}
