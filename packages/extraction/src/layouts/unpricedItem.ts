import { compileLabels } from '../labels/labels';
import type { Token } from '../tokens/token';
import type { ItemRow } from './itemRow';

const ITEMS_HEADINGS = compileLabels('itemsHeading');
const QUOTED_ITEM_PATTERN =
  /(?:\b(?<count>[1-9]\d{0,2}) (?:x )?)?["“„«] ?(?<name>[^"“”»]{4,})["“”»]/;

function findNameBelowHeading(tokens: Token[]): string | undefined {
  const headingIndex = tokens.findIndex(({ line }) => ITEMS_HEADINGS.matchesWhole(line.key));
  const token = tokens.slice(headingIndex + 1).find(({ kind }) => kind !== 'image');
  return headingIndex !== -1 && token?.kind === 'name' ? token.name : undefined;
}

/** Names one item of an order without a list: below "Your item", or quoted in the subject. */
export function findUnpricedItem(subject: string, tokens: Token[]): ItemRow | null {
  const quotedItem = QUOTED_ITEM_PATTERN.exec(subject)?.groups;
  const name = findNameBelowHeading(tokens) ?? quotedItem?.name?.trim();
  return name
    ? { name, quantity: Number(quotedItem?.count ?? 1), prices: [], discountMinor: 0 }
    : null;
}
