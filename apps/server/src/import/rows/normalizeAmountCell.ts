import { CURRENCY_CODES } from '@inventory/extraction';

/** Without a period, "ca" must precede a digit, because "CA$40" names a currency. */
const APPROXIMATION_PATTERN = /^(?:[~≈]|ca\.|ca(?=\s?\d)|circa|approx\.?|about|around)\s*/i;

/** Only a word next to the number matches, so "40 Canadian dollars" is not read as "$". */
const ADJACENT_WORD_PATTERN = /^[a-z]+(?=\s?\d)|(?<=[\d–-]\s?)[a-z]+$/gi;

const MARK_BY_WORD = new Map([
  ...CURRENCY_CODES.map((code) => [code.toLowerCase(), code] as const),
  ...Object.entries({
    bucks: '$',
    dollar: '$',
    dollars: '$',
    euro: '€',
    euros: '€',
    pounds: '£',
    quid: '£',
    yen: 'JPY',
  }),
]);

/** Removes a prefix such as "~" or "ca.", and replaces a currency's name with its symbol or code. */
export function normalizeAmountCell(cell: string): string {
  return cell
    .replace(APPROXIMATION_PATTERN, '')
    .replace(ADJACENT_WORD_PATTERN, (word) => MARK_BY_WORD.get(word.toLowerCase()) ?? word);
}
