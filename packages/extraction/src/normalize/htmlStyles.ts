type Attributes = Record<string, string | undefined>;

const OMITTED_TAGS = new Set(['script', 'style', 'title', 'template', 'del', 's', 'strike']);
const BLOCK_TAGS = new Set(
  `address article aside blockquote br caption center dd div dl dt figcaption figure footer h1 h2 h3
  h4 h5 h6 header hr li main nav ol p pre section table td th tr ul`.split(/\s+/),
);
const EMPHASIS_TAGS = new Set(['a', 'b', 'strong', 'h1', 'h2', 'h3', 'h4', 'h5', 'h6']);

const OMITTING_STYLE_PATTERN =
  /(?<![\w-])(?:display\s?:\s?none|visibility\s?:\s?hidden|max-height\s?:\s?0(?![.\d]))|line-through/i;
const DISPLAY_STYLE_PATTERN = /display\s?:/i;
const BLOCK_STYLE_PATTERN = /display\s?:\s?(?:block|flex|table)|float\s?:\s?(?:left|right)/i;
const CELL_STYLE_PATTERN = /display\s?:\s?(?:inline-block|table-cell)|float\s?:\s?(?:left|right)/i;
const BOLD_STYLE_PATTERN = /font-weight\s?:\s?(?:bold|[6-9]00)/i;
const NORMAL_WEIGHT_PATTERN = /font-weight\s?:\s?(?:normal|[1-4]00)/i;
const CLASS_SELECTOR_PATTERN = /^[\w*]*(?:\.([\w-]+)|\[class~?=["']?([\w-]+)["']?\])$/;

/**
 * Lists the classes that a style sheet hides or strikes through. Rules inside `@media` are skipped,
 * which leaves exactly one of a responsive email's desktop and mobile copies.
 */
export function listOmittedClasses(styleSheet: string): string[] {
  const classNames: string[] = [];
  const openSelectors: string[] = [];
  const rules = styleSheet.replace(/\/\*[^]*?(?:\*\/|$)/g, '').replace(/\s+/g, ' ');
  for (const [, text = '', brace] of rules.matchAll(/([^{}]*)([{}]|$)/g)) {
    if (brace === '{') {
      openSelectors.push(text);
      continue;
    }
    const selectors = openSelectors.pop() ?? '';
    if (openSelectors.length === 0 && OMITTING_STYLE_PATTERN.test(text)) {
      for (const selector of selectors.split(',')) {
        const match = CLASS_SELECTOR_PATTERN.exec(selector.trim());
        classNames.push(match?.[1] ?? match?.[2] ?? '');
      }
    }
  }
  return classNames.filter((className) => className !== '');
}

/** Returns true for an element that is invisible or struck through. */
export function isOmittedElement(
  tagName: string,
  { style = '', class: classList = '', hidden }: Attributes,
  omittedClasses: ReadonlySet<string>,
): boolean {
  if (OMITTED_TAGS.has(tagName) || hidden !== undefined || OMITTING_STYLE_PATTERN.test(style)) {
    return true;
  }
  const hasOmittedClass = classList.split(/\s+/).some((name) => omittedClasses.has(name));
  return hasOmittedClass && !DISPLAY_STYLE_PATTERN.test(style);
}

export function isBlockElement(tagName: string, { style = '' }: Attributes): boolean {
  return BLOCK_TAGS.has(tagName) || BLOCK_STYLE_PATTERN.test(style);
}

/** Returns true for a table cell, and for a block that stands beside its siblings. */
export function isCellElement(tagName: string, { style = '' }: Attributes): boolean {
  return tagName === 'td' || tagName === 'th' || CELL_STYLE_PATTERN.test(style);
}

export function isEmphasizedElement(
  tagName: string,
  { style = '' }: Attributes,
  isParentEmphasized: boolean,
): boolean {
  const isInherited = isParentEmphasized && !NORMAL_WEIGHT_PATTERN.test(style);
  return isInherited || EMPHASIS_TAGS.has(tagName) || BOLD_STYLE_PATTERN.test(style);
}
