/** The labels on which the structure of a receipt depends. */
const STRUCTURAL_WORDS = `total totale totaal subtotal subtotale subtotaal summe zwischensumme
  gesamt charge balance discount savings coupon rabatt rounding mastercard ruckgeld regular return
  change invoice receipt rechnung`.split(/\s+/);
const MIN_CORRECTED_WORD_LENGTH = 4;
const SPACED_LETTERS_PATTERN = /\b(?:[a-z] ){3,}[a-z]\b/g;
const MISREAD_LETTER_PATTERN = /[05](?<=\b[a-z]+.)(?=[a-z]*\b)/g;

const LETTER_BY_HOMOGLYPH: Record<string, string> = {
  0: 'o',
  1: 'i',
  2: 'z',
  5: 's',
  6: 'g',
  8: 'b',
  l: 'i',
  t: 'i',
};

/** Returns true when at most one character was replaced, added or lost. */
export function isWithinOneEdit(first: string, second: string): boolean {
  const lengthDifference = Math.abs(first.length - second.length);
  if (lengthDifference > 1) {
    return false;
  }
  const [shorter, longer] = first.length <= second.length ? [first, second] : [second, first];
  let index = 0;
  while (index < shorter.length && shorter[index] === longer[index]) {
    index += 1;
  }
  return shorter.slice(index + 1 - lengthDifference) === longer.slice(index + 1);
}

function correctWord(word: string): string {
  if (word.length < MIN_CORRECTED_WORD_LENGTH || STRUCTURAL_WORDS.includes(word)) {
    return word;
  }
  return STRUCTURAL_WORDS.find((label) => isWithinOneEdit(word, label)) ?? word;
}

function replaceHomoglyph(character: string): string {
  return LETTER_BY_HOMOGLYPH[character] ?? character;
}

/** Restores the labels in `key`: "tctal" and "t o t a l" become "total", and "ca5h" "cash". */
export function correctLabelSpelling(key: string): string {
  return key
    .replace(SPACED_LETTERS_PATTERN, (letters) => letters.replaceAll(' ', ''))
    .replace(MISREAD_LETTER_PATTERN, replaceHomoglyph)
    .split(' ')
    .map(correctWord)
    .join(' ');
}

/** Returns a key that is equal for words whose characters look alike, such as "food" and "f00d". */
export function createShapeKey(key: string): string {
  return key.replace(/\b\p{L}\S*/gu, (word) => word.replace(/./g, replaceHomoglyph));
}

/** Restores the letters of words in capitals: "F00D MlXER" becomes "FOOD MIXER". */
export function correctCapitals(text: string): string {
  return text.replace(/\b[A-Z][A-Z0l]+[A-Z]\b/g, (word) =>
    word.replaceAll('0', 'O').replaceAll('l', 'I'),
  );
}
