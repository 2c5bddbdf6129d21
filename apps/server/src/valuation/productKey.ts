import { normalizeText } from '@inventory/core';

/** A number with its decimals, a run of letters, or the plus sign of "Galaxy S24+". */
const TOKEN_PATTERN = /\p{N}+(?:[.,]\p{N}+)*|[\p{L}\p{M}]+|\+/gu;

/**
 * Returns a key that is equal only for names with the same words and numbers in the same order.
 * "WH-1000XM5" and "wh1000 xm5" have one key; "iPhone 15" and "iPhone 15 Pro" have two.
 */
export function createProductKey(name: string): string {
  const tokens = normalizeText(name.replaceAll('™', '')).match(TOKEN_PATTERN) ?? [];
  return tokens.join(' ').replaceAll('+', 'plus').replaceAll(',', '.');
}
