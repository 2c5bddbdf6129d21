import { Parser, type Handler } from 'htmlparser2';

import {
  isBlockElement,
  isCellElement,
  isEmphasizedElement,
  isOmittedElement,
  listOmittedClasses,
} from './htmlStyles';
import {
  cleanText,
  createLine,
  hasContent,
  MAX_LINE_COUNT,
  type Line,
  type LinePosition,
  type LineStyle,
} from './line';

export type HtmlContent = { title: string; lines: Line[] };

type OpenElement = LinePosition & {
  tagName: string;
  elementIndex: number;
  firstLineIndex: number;
  isBlock: boolean;
  isOmitted: boolean;
  isEmphasized: boolean;
  isPreformatted: boolean;
};

const ROOT_ELEMENT: OpenElement = {
  tagName: '',
  elementIndex: 0,
  firstLineIndex: 0,
  rowIndex: 0,
  cellIndex: 0,
  isBlock: true,
  isOmitted: false,
  isEmphasized: false,
  isPreformatted: false,
};

/** Smaller images are spacers, icons and tracking pixels. */
const MIN_IMAGE_SIZE_PX = 20;
const WHOLE_AMOUNT_END_PATTERN = /(?<![.,]\d?)\d$/;

/** Adds the decimal point or the space that only styling shows between two inline elements. */
function formatFragment(text: string, previousText: string, tagName: string): string {
  if (
    tagName === 'sup' &&
    /^\d\d$/.test(text.trim()) &&
    WHOLE_AMOUNT_END_PATTERN.test(previousText)
  ) {
    return `.${text.trim()}`;
  }
  const startsNewWord = /^\p{Lu}\p{L}/u.test(text) && /\p{Ll}{2}/u.test(previousText.slice(-2));
  return startsNewWord ? ` ${text}` : text;
}

/** Collects lines from parser events. It builds no tree, so deep nesting needs no recursion. */
class LineCollector implements Partial<Handler> {
  readonly lines: Line[] = [];
  title = '';
  private readonly openElements: OpenElement[] = [];
  private readonly omittedClasses = new Set<string>();
  private readonly rowIndexByCellIndex = new Map<number, number>();
  private elementCount = 0;
  private fragments: string[] = [];
  private firstTextElement: OpenElement | null = null;

  private get element(): OpenElement {
    return this.openElements.at(-1) ?? ROOT_ELEMENT;
  }

  onopentag(tagName: string, attributes: Record<string, string>): void {
    const parent = this.element;
    const isOmitted =
      parent.isOmitted || isOmittedElement(tagName, attributes, this.omittedClasses);
    const isBlock = !isOmitted && isBlockElement(tagName, attributes);
    const isCell = isBlock && isCellElement(tagName, attributes);
    if (isBlock) {
      this.endLine();
    }
    this.elementCount += 1;
    this.openElements.push({
      tagName,
      elementIndex: this.elementCount,
      firstLineIndex: this.lines.length,
      rowIndex: isCell ? parent.elementIndex : parent.rowIndex,
      cellIndex: isCell ? this.elementCount : parent.cellIndex,
      isBlock,
      isOmitted,
      isEmphasized: isEmphasizedElement(tagName, attributes, parent.isEmphasized),
      isPreformatted: parent.isPreformatted || tagName === 'pre',
    });
    if (tagName === 'img' && !isOmitted) {
      this.addImage(attributes);
    }
  }

  ontext(text: string): void {
    const { tagName, isOmitted, isPreformatted } = this.element;
    if (tagName === 'title') {
      this.title += text;
    } else if (tagName === 'style') {
      listOmittedClasses(text).forEach((className) => this.omittedClasses.add(className));
    } else if (!isOmitted) {
      const [firstLine = '', ...otherLines] = isPreformatted ? text.split('\n') : [text];
      this.addText(firstLine);
      for (const otherLine of otherLines) {
        this.endLine();
        this.addText(otherLine);
      }
    }
  }

  onclosetag(): void {
    const element = this.openElements.pop();
    if (element?.isBlock) {
      this.endLine();
    }
    if (element && element.cellIndex === element.elementIndex) {
      this.unwrapOnlyCell(element);
    }
  }

  onend(): void {
    this.endLine();
    for (const line of this.lines) {
      line.rowIndex = this.rowIndexByCellIndex.get(line.cellIndex) ?? line.rowIndex;
    }
  }

  /** A table with one cell only adds padding, so its content belongs to the row around it. */
  private unwrapOnlyCell({ firstLineIndex, rowIndex }: OpenElement): void {
    const cellIndex = this.lines[firstLineIndex]?.cellIndex;
    if (cellIndex !== undefined && cellIndex === this.lines.at(-1)?.cellIndex) {
      this.rowIndexByCellIndex.set(cellIndex, rowIndex);
    }
  }

  private addLine(text: string, position: LinePosition, style: LineStyle): void {
    if (this.lines.length < MAX_LINE_COUNT) {
      this.lines.push(createLine(text, position, style));
    }
  }

  private addImage({ alt = '', width = '', height = '' }: Partial<Record<string, string>>): void {
    const isSmall = [width, height].some((size) => parseInt(size, 10) < MIN_IMAGE_SIZE_PX);
    if (!isSmall) {
      this.addLine(alt, this.element, 'image');
    }
  }

  private addText(text: string): void {
    this.fragments.push(formatFragment(text, this.fragments.at(-1) ?? '', this.element.tagName));
    if (this.firstTextElement === null && hasContent(text)) {
      this.firstTextElement = this.element;
    }
  }

  private endLine(): void {
    const element = this.firstTextElement;
    if (element) {
      const style = element.isEmphasized ? 'emphasized' : 'plain';
      this.addLine(this.fragments.join(''), element, style);
    }
    this.fragments = [];
    this.firstTextElement = null;
  }
}

/** Returns the visible text of `html`, without struck-through prices. */
export function readHtml(html: string): HtmlContent {
  const collector = new LineCollector();
  new Parser(collector).end(html);
  return { title: cleanText(collector.title), lines: collector.lines };
}
