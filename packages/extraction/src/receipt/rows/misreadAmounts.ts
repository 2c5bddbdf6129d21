const DIGIT_BY_HOMOGLYPH: Record<string, string> = {
  O: '0',
  o: '0',
  l: '1',
  I: '1',
  S: '5',
  B: '8',
};

/** Overlapping word boxes repeat characters, as in "20. 20.99", "20.99 20." and "20. .99". */
const REPEATED_FRAGMENT_PATTERN =
  /\b(\d{1,4}[.,]) (?=\1\d\d)| (\d{1,4}[.,])(?<=\b\2\d\d \2)(?= |$)|(?<=\d[.,]) [.,](?=\d)/g;
const SPACED_DECIMAL_MARK_PATTERN = /(?<=\d)(?: ([.,]) ?|([.,]) )(?=\d\d(?![\d.,]))/g;
const SPACED_THOUSANDS_MARK_PATTERN = / (?=\d{3}\.\d\d)(?<=\b\d\d?, )/g;
const MISREAD_DOLLAR_PATTERN = /(?<=^| )[S§](?=\d+\.\d\d)/g;
/** R is the rand's symbol, and E is a misread £ or €. */
const LETTER_SYMBOL_PATTERN = /(?<=^|[ @-])[RE](?=\d[\d,]*\.\d\d)/g;
const HOMOGLYPH_AMOUNT_PATTERN = /(?<=^|[ \p{Sc}])[\dOlI][\dOolISB]{0,4}[.,][\dOolISB]{2}(?= |$)/gu;
/** In "1,299,00", one of the two marks was misread. */
const REPEATED_MARK_PATTERN = /(?<=^|[ \p{Sc}])([1-9]\d?)([.,])(?=\d{3}\2\d\d(?: |$))/gu;
const MISSING_ZERO_PATTERN = /(?<=^|[ \p{Sc}@-])\.(?=\d\d(?![\d.]))/gu;
const PADDED_CENTS_PATTERN = /00(?<=[x*@] ?\d+\.\d{4})(?= |$)|0(?<=\d\.\d{3})(?= ?ea\b)/gi;

function replaceHomoglyphs(amountText: string): string {
  return /\d/.test(amountText)
    ? amountText.replace(/[a-z]/gi, (letter) => DIGIT_BY_HOMOGLYPH[letter] ?? letter)
    : amountText;
}

/** Rewrites "1O.99", "12, 99" and ".60" as amounts. No digit is replaced by another digit. */
export function correctAmounts(text: string): string {
  return text
    .replace(REPEATED_FRAGMENT_PATTERN, '')
    .replace(SPACED_DECIMAL_MARK_PATTERN, '$1$2')
    .replace(SPACED_THOUSANDS_MARK_PATTERN, '')
    .replace(MISREAD_DOLLAR_PATTERN, '$')
    .replace(LETTER_SYMBOL_PATTERN, '')
    .replace(HOMOGLYPH_AMOUNT_PATTERN, replaceHomoglyphs)
    .replace(REPEATED_MARK_PATTERN, '$1')
    .replace(MISSING_ZERO_PATTERN, '0.')
    .replace(PADDED_CENTS_PATTERN, '');
}
