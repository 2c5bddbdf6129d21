import type { ItemRow } from './itemRow';

const QUOTED_ITEM_PATTERN =
  /(?:\b(?<count>[1-9]\d{0,2}) (?:x )?)?["“„«] ?(?<name>[^"“”»]{4,})["“”»]/;

/** Reads the product that a subject quotes. Some of Amazon's confirmations name it nowhere else. */
export function readSubjectItem(subject: string): ItemRow | null {
  const { count, name } = QUOTED_ITEM_PATTERN.exec(subject)?.groups ?? {};
  if (name === undefined) {
    return null;
  }
  return { name: name.trim(), quantity: Number(count ?? 1), prices: [], discountMinor: 0 };
}
