import { formatDate, getScopeLabel } from '@inventory/core';
import { AMOUNT_LABELS, type AmountKind } from './amountColumns';
import type { Block } from './blocks';
import type { ReportContext } from './reportContext';
import { describeTotal, formatQuantity, joinParts } from './reportText';
import { COLORS, PAGE_MARGIN, TEXT_STYLES } from './reportTheme';
import { layOutText, type Paragraph } from './typesetter';

const HERO_GAP = 24;
const FIELD_WIDTH = 96;
const TILE_GAP = 8;
const TILE_PADDING = 13;
const TILE_RADIUS = 12;

/** The first block of the report. Its background extends to the edges of the page. */
export function createHero({ document, claim, title, locale, contentWidth }: ReportContext): Block {
  const { scope, lossDate } = claim.request;
  // The report's reader never saw the selection, so its label would mean nothing.
  const scopeLabel = scope.type === 'selection' ? null : getScopeLabel(scope);
  const subtitle = joinParts(scopeLabel, formatQuantity(claim.items.length, 'item'));
  const headingParagraphs = [
    { text: title, style: TEXT_STYLES.display },
    { text: subtitle, style: TEXT_STYLES.heroSubtitle },
  ];
  const heading = layOutText(document, headingParagraphs, contentWidth);
  const fields = [
    { label: 'Owner', value: claim.email, width: contentWidth - 3 * FIELD_WIDTH },
    {
      label: lossDate === null ? 'Values as of' : 'Date of loss',
      value: formatDate(claim.date, locale),
    },
    { label: 'Prepared on', value: formatDate(claim.today, locale) },
    { label: 'Totals in', value: claim.conversion.homeCurrency },
  ].map(({ label, value, width = FIELD_WIDTH }) => {
    const paragraphs = [
      { text: label, style: TEXT_STYLES.heroCaption },
      { text: value, style: TEXT_STYLES.heroBody },
    ];
    return { width, box: layOutText(document, paragraphs, width - TILE_GAP) };
  });
  const height = heading.height + Math.max(...fields.map(({ box }) => box.height)) + 2 * HERO_GAP;

  function drawHero(top: number): void {
    const gradient = document.linearGradient(0, 0, document.page.width, top + height);
    gradient.stop(0, COLORS.heroStart).stop(1, COLORS.heroEnd);
    document.rect(0, 0, document.page.width, top + height).fill(gradient);
    heading.draw(PAGE_MARGIN, top);
    let left = PAGE_MARGIN;
    for (const { width, box } of fields) {
      box.draw(left, top + heading.height + HERO_GAP);
      left += width;
    }
  }

  return { height, draw: drawHero };
}

function listTileContents({ claim, locale }: ReportContext): Paragraph[][] {
  const { totals } = claim;

  function describeAmount(kind: AmountKind, caption: string): Paragraph[] {
    return [
      { text: AMOUNT_LABELS[kind], style: TEXT_STYLES.proof },
      ...describeTotal(totals[kind], TEXT_STYLES.figure, locale),
      { text: caption, style: TEXT_STYLES.caption },
    ];
  }

  const provenText = `${totals.provenItemCount} of ${formatQuantity(totals.itemCount, 'item')}`;
  return [
    describeAmount('paid', 'When bought'),
    describeAmount('replacement', 'Before depreciation'),
    [
      { text: 'Value with proof', style: TEXT_STYLES.proof },
      { text: `${claim.proofPercent}%`, style: TEXT_STYLES.figure },
      { text: provenText, style: TEXT_STYLES.caption },
    ],
    ...(claim.request.hasEstimates
      ? [describeAmount('estimate', `On ${formatDate(claim.date, locale)}`)]
      : []),
  ];
}

export function createTotalTiles(context: ReportContext): Block {
  const { document, contentWidth } = context;
  const contents = listTileContents(context);
  const tileWidth = (contentWidth + TILE_GAP) / contents.length - TILE_GAP;
  const boxes = contents.map((paragraphs) =>
    layOutText(document, paragraphs, tileWidth - 2 * TILE_PADDING),
  );
  const height = Math.max(...boxes.map((box) => box.height)) + 2 * TILE_PADDING;

  function drawTiles(top: number): void {
    boxes.forEach((box, index) => {
      const left = PAGE_MARGIN + index * (tileWidth + TILE_GAP);
      document.roundedRect(left, top, tileWidth, height, TILE_RADIUS).fill(COLORS.background);
      box.draw(left + TILE_PADDING, top + TILE_PADDING);
    });
  }

  return { height, draw: drawTiles };
}
