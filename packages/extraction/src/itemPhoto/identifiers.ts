import { sumValues } from '../collections';

const RATING = String.raw`[\d.-]+(?:V|W|Hz|mAh)\b`;
const CODE = String.raw`(?!${RATING})(?=[A-Z/.-]{0,12}\d)[A-Z\d][A-Z\d/.-]{1,30}[A-Z\d]`;
/** The second half of "Model/Modelo:" or "Serial No. (Seriennummer):". */
const TRANSLATION = String.raw`\.? ?[/(][^:\d\n]{1,30}(?=:)`;
const LABEL_END = String.raw`(?:[ .-]{0,2}(?:number|nummer|no|nr|n°|name|code))?(?:${TRANSLATION})?(?:[.:#\s]{1,4}|(?=\d))`;
/** A plate with both has the product family after "Type". */
const MODEL_PATTERNS = ['model[lo]{0,2}|mod[èe]le|mod|m/n|e-nr', 'type?'].map(createFieldPattern);
const SERIAL_PATTERN = createFieldPattern('seriale?|serien?|série|matricola|s/?n|ser|service tag');
const UNLABELLED_MODEL_PATTERN = /^(?=.{4,20}$)\d{0,3}[A-Z]{1,6}-?[A-Z]{0,3}\d{2,}[A-Z\d/-]*$/;
/** Standards and ratings have the form of a model number. */
const SPECIFICATION_PATTERN =
  /^(?:IPX?|AC|DC|UV|SPF|ISO|EN|UL|HDR|CR|GU|ISBN|USD|EUR|RM)-?\d|^\d+X\d+/;
const MIN_SERIAL_LENGTH = 4;
const ISBN_LABEL_PATTERN = /\b[I1l]SBN\b/;

function createFieldPattern(labels: string): RegExp {
  return new RegExp(String.raw`\b(?:${labels})${LABEL_END}(${CODE})`, 'i');
}

/** @param text - The photo's lines, separated by line breaks. */
export function findSerialNumber(text: string): string | undefined {
  const code = SERIAL_PATTERN.exec(text)?.[1] ?? '';
  return code.length >= MIN_SERIAL_LENGTH ? code : undefined;
}

/** Without a label, a code counts as the model number only on a product that shows its brand. */
export function findModelNumber(text: string, hasBrand: boolean): string | undefined {
  const words = text
    .replace(SERIAL_PATTERN, '')
    .replace(/: *\S+/g, '')
    .split(/\s+/);
  const unlabelledCode = words.find(
    (word) => UNLABELLED_MODEL_PATTERN.test(word) && !SPECIFICATION_PATTERN.test(word),
  );
  const labelledCode = MODEL_PATTERNS.map((pattern) => pattern.exec(text)?.[1]).find(Boolean);
  return labelledCode ?? (hasBrand ? unlabelledCode : undefined);
}

function hasValidCheckDigit(ean: string): boolean {
  const terms = Array.from(ean, (digit, index) => Number(digit) * (index % 2 === 0 ? 1 : 3));
  return sumValues(terms) % 10 === 0;
}

export function hasIsbn(text: string): boolean {
  const bookCodes = text.replace(/[ -]/g, '').match(/(?<!\d)97[89]\d{10}/g) ?? [];
  return ISBN_LABEL_PATTERN.test(text) || bookCodes.some(hasValidCheckDigit);
}
