/** The labels on which the structure of a receipt depends. */
const STRUCTURAL_WORDS = `total totale totaal subtotal subtotale subtotaal summe zwischensumme
  gesamt charge balance discount savings coupon rabatt rounding mastercard ruckgeld regular return
  change`.split(/\s+/);
const MIN_CORRECTED_WORD_LENGTH = 4;

const LETTER_BY_LOOKALIKE: Record<string, string> = {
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
  const [shorter, longer] = first.length <= second.length ? [first, second] : [second, first];
  const lengthDifference = longer.length - shorter.length;
  if (lengthDifference > 1) {
    return false;
  }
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

/** Restores misread labels in `key`: "tctal" becomes "total". */
export function correctLabelSpelling(key: string): string {
  return key.split(' ').map(correctWord).join(' ');
}

/** Returns a key that is equal for words whose characters look alike, such as "food" and "f00d". */
export function createShapeKey(key: string): string {
  const replaceLookalikes = (word: string): string =>
    word.replace(/./g, (character) => LETTER_BY_LOOKALIKE[character] ?? character);
  return key.replace(/\b\p{L}\S*/gu, replaceLookalikes);
}
