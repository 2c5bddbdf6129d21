import { groupBy } from '@inventory/core';

import type { Line } from '../normalize/line';
import type { PricedItem } from '../reconcile/reconcile';

const ELLIPSIS_PATTERN = / ?(?:\.{3}|…)$/;
const INDEXED_PREFIX_LENGTH = 12;

/** Replaces each name that ends in an ellipsis with the full name from an `alt` or another part. */
export function restoreTruncatedNames(items: PricedItem[], lines: Line[]): PricedItem[] {
  if (!items.some(({ name }) => ELLIPSIS_PATTERN.test(name))) {
    return items;
  }
  const fullTexts = new Set(lines.map(({ text }) => text).filter((text) => !/\.{3}|…/.test(text)));
  const textsByPrefix = groupBy(fullTexts, (text) => text.slice(0, INDEXED_PREFIX_LENGTH));
  return items.map((item) => {
    const prefix = item.name.replace(ELLIPSIS_PATTERN, '');
    const candidates = textsByPrefix.get(prefix.slice(0, INDEXED_PREFIX_LENGTH)) ?? [];
    const index =
      prefix === item.name ? -1 : candidates.findIndex((text) => text.startsWith(prefix));
    // Each full name is used once, because variants of a product share their truncated name.
    const [fullName = item.name] = index === -1 ? [] : candidates.splice(index, 1);
    return { ...item, name: fullName };
  });
}
