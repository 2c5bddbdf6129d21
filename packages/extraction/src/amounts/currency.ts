import { groupBy } from '@inventory/core';

import { findMaximum } from '../collections';
import type { Line } from '../normalize/line';
import { CURRENCY_BY_TOP_LEVEL_DOMAIN, CURRENCY_CODES, listCurrencies } from './currencyMarks';

export type CurrencyHints = { homeCurrency: string; senderAddress?: string };

// A code elsewhere in the text may be part of a product name, such as "CAD workstation".
const STATED_CODE_PATTERN = /(?:\b[ie]n |\(|: |^)([A-Z]{3})(?:[).]|$)/;

const CANADIAN_TAX_PATTERN = /^(?:GST\/)?(?:HST|QST|TVQ)\b.*\$/;

/**
 * Returns the currency of the most frequent mark. A symbol of several currencies is resolved by a
 * code or tax in the document, then the sender's country domain, then `homeCurrency`.
 */
export function resolveCurrency(lines: Line[], hints: CurrencyHints): string {
  const marks = lines.flatMap((line) => line.amounts.flatMap(({ mark }) => mark ?? []));
  const markGroups = [...groupBy(marks, (mark) => mark).values()];
  const mainMark = findMaximum(markGroups, (group) => group.length)?.[0];
  const candidates = mainMark === undefined ? CURRENCY_CODES : listCurrencies(mainMark);
  const evidence = [
    ...marks.map(listCurrencies).flatMap((codes) => (codes.length === 1 ? codes : [])),
    ...lines.map((line) => STATED_CODE_PATTERN.exec(line.text)?.[1]),
    lines.some(({ text }) => CANADIAN_TAX_PATTERN.test(text)) ? 'CAD' : undefined,
    CURRENCY_BY_TOP_LEVEL_DOMAIN.get(hints.senderAddress?.split('.').at(-1) ?? ''),
    hints.homeCurrency,
  ];
  const defaultCurrency = mainMark === undefined ? undefined : candidates[0];
  const evidentCurrency = evidence.find((code) => code && candidates.includes(code));
  return evidentCurrency ?? defaultCurrency ?? hints.homeCurrency;
}
