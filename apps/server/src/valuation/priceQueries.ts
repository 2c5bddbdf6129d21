import type { Asset } from '@inventory/core';

export type Product = Pick<Asset, 'name' | 'brand'>;

const COLOR =
  '(?:space )?(?:black|white|silver|gr[ae]y|blue|green|red|pink|purple|yellow|graphite)';

/** Without the punctuation, a color can be part of a model name, as in "HERO12 Black". */
const COLOR_SUFFIX_PATTERN = new RegExp(String.raw`(?:, | [-–] )${COLOR}$| \(${COLOR}\)$`, 'i');

/** Returns the names under which a price list can have `product`, the most specific first. */
export function listPriceQueries({ name, brand }: Product): string[] {
  const names = [...new Set([name, name.replace(COLOR_SUFFIX_PATTERN, '')])];
  return brand === null ? names : names.flatMap((variant) => [`${brand} ${variant}`, variant]);
}
