import { splitIntoFontRuns, type FontWeight } from './fonts';

export type TextStyle = { weight: FontWeight; size: number; lineHeight: number; color: string };

export type Paragraph = {
  /** An empty text takes no space. */
  text: string;
  style: TextStyle;
  /** An amount shrinks to fit on one line. Any other text wraps. */
  isAmount?: boolean;
  /** The named destination that a click on the text opens. */
  destination?: string;
};

export type Alignment = 'left' | 'center' | 'right';

/** Text that has been measured, and can be drawn with its top left corner at any position. */
export type TextBox = { height: number; draw: (left: number, top: number) => void };

type Line = Paragraph & { width: number };

const OFFSET_FRACTION_BY_ALIGNMENT: Record<Alignment, number> = { left: 0, center: 0.5, right: 1 };
const MIN_KERNED_SIZE = 10;
const CAP_HEIGHT_FRACTION = 0.73;
// In order of preference: after a separator, after a space, and anywhere, as Japanese text needs.
const BREAK_PATTERNS = [/(?<= · )/, /(?<= )/, /(?<=.)/u];
const TRAILING_SEPARATOR_PATTERN = /( ·)? $/;
// Emoji and invisible formatting characters, which neither font has.
const UNPRINTABLE_PATTERN = /[\p{Emoji_Presentation}\p{Default_Ignorable_Code_Point}]/gu;

function cleanText(text: string): string {
  return text
    .normalize()
    .replace(UNPRINTABLE_PATTERN, '')
    .replace(/[\p{Cc} ]+/gu, ' ')
    .trim();
}

/**
 * Inter's contextual alternates would draw the serial number "12x34" with a multiplication sign,
 * and the other disabled features are slow. pdfkit's types lack fontkit's form for disabling one.
 */
function getFontOptions({ style, isAmount = false }: Paragraph): object {
  const kern = style.size >= MIN_KERNED_SIZE;
  return { features: { calt: false, ccmp: false, mark: false, mkmk: false, kern, tnum: isAmount } };
}

function measureText(document: PDFKit.PDFDocument, paragraph: Paragraph): number {
  const { weight, size } = paragraph.style;
  return splitIntoFontRuns(paragraph.text, weight).reduce(
    (width, { text, fontPath }) =>
      width + document.font(fontPath, size).widthOfString(text, getFontOptions(paragraph)),
    0,
  );
}

/** pdfkit wraps text of one font only, and cannot measure a paragraph that mixes fonts. */
function wrapParagraph(
  document: PDFKit.PDFDocument,
  paragraph: Paragraph,
  maxWidth: number,
): Line[] {
  function createLine(text: string): Line {
    return { ...paragraph, text, width: measureText(document, { ...paragraph, text }) };
  }

  let segments = [createLine(cleanText(paragraph.text))];
  for (const pattern of BREAK_PATTERNS) {
    segments = segments.flatMap((segment) =>
      segment.width > maxWidth ? segment.text.split(pattern).map(createLine) : segment,
    );
  }
  if (segments.length === 1) {
    return segments;
  }
  const lines: Line[] = [];
  for (const segment of segments) {
    const lastLine = lines.at(-1);
    if (lastLine && lastLine.width + segment.width <= maxWidth) {
      lastLine.text += segment.text;
      lastLine.width += segment.width;
    } else {
      lines.push(segment);
    }
  }
  return lines.map(({ text }) => createLine(text.replace(TRAILING_SEPARATOR_PATTERN, '')));
}

function shrinkParagraph(
  document: PDFKit.PDFDocument,
  paragraph: Paragraph,
  maxWidth: number,
): Line {
  const { style } = paragraph;
  const width = measureText(document, paragraph);
  const scale = Math.min(1, maxWidth / width);
  return { ...paragraph, width: width * scale, style: { ...style, size: style.size * scale } };
}

function drawLine(document: PDFKit.PDFDocument, line: Line, left: number, top: number): void {
  const { weight, size, lineHeight, color } = line.style;
  const baseline = top + (lineHeight + size * CAP_HEIGHT_FRACTION) / 2;
  let runLeft = left;
  document.fillColor(color);
  for (const { text, fontPath } of splitIntoFontRuns(line.text, weight)) {
    document.font(fontPath, size);
    document.text(text, runLeft, baseline, {
      ...getFontOptions(line),
      lineBreak: false,
      baseline: 'alphabetic',
    });
    runLeft = document.x;
  }
  if (line.destination !== undefined) {
    document.goTo(left, top, line.width, lineHeight, line.destination);
  }
}

/** Stacks `paragraphs` in a column of `width` points. No text is ever truncated. */
export function layOutText(
  document: PDFKit.PDFDocument,
  paragraphs: Paragraph[],
  width: number,
  alignment: Alignment = 'left',
): TextBox {
  const lines = paragraphs
    .filter(({ text }) => text !== '')
    .flatMap((paragraph) =>
      paragraph.isAmount
        ? shrinkParagraph(document, paragraph, width)
        : wrapParagraph(document, paragraph, width),
    );
  return {
    height: lines.reduce((height, { style }) => height + style.lineHeight, 0),
    draw(left, top) {
      let lineTop = top;
      for (const line of lines) {
        const offset = (width - line.width) * OFFSET_FRACTION_BY_ALIGNMENT[alignment];
        drawLine(document, line, left + offset, lineTop);
        lineTop += line.style.lineHeight;
      }
    },
  };
}
