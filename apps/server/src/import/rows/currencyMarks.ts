import { isCurrencyCode } from '@inventory/core';
import { listCurrencies } from '@inventory/extraction';

const MARK_PATTERN = /\p{L}+\.|[\p{L}\p{Sc}]+/gu;

/** Returns the currencies that the most specific symbol or code in `text` can stand for. */
export function findCurrencyCandidates(text: string): string[] | undefined {
  if (isCurrencyCode(text)) {
    return [text];
  }
  const marks = text.normalize('NFKC').match(MARK_PATTERN) ?? [];
  // The period is part of "Fr.", but not of "EUR.".
  return marks
    .flatMap((mark) => [mark, mark.replace('.', '')])
    .map((mark) => listCurrencies(mark).filter(isCurrencyCode))
    .filter((candidates) => candidates.length > 0)
    .sort((first, second) => first.length - second.length)[0];
}

/** Returns the candidates of a column whose cells with a symbol or code all agree. */
export function findColumnCurrencies(cells: readonly string[]): string[] | undefined {
  const [first, ...others] = cells.map(findCurrencyCandidates).filter(Boolean);
  return others.every((candidates) => candidates?.[0] === first?.[0]) ? first : undefined;
}
