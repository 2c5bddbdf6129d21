const PRINTABLE_ASCII_PATTERN = /^[ -~]*$/;
const COMBINING_ACCENT_PATTERN = /[\u0300-\u036f]/g;

// Characters that Unicode normalization does not decompose.
const REPLACEMENT_BY_CHARACTER: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACEABLE_PATTERN = new RegExp(`[${Object.keys(REPLACEMENT_BY_CHARACTER).join('')}]`, 'g');

/** Removes case and accents, for comparison and search: "Étagère" becomes "etagere". */
export function normalizeText(text: string): string {
  if (PRINTABLE_ASCII_PATTERN.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENT_PATTERN, '')
    .replace(REPLACEABLE_PATTERN, (character) => REPLACEMENT_BY_CHARACTER[character] ?? character);
}

/** Returns a key that is equal for names that differ only in case, accents or whitespace. */
export function createNameKey(name: string): string {
  return normalizeText(name).replace(/\s+/g, ' ').trim();
}
