import { sumValues } from '../collections';

const CODE = String.raw`(?=[A-Z/.-]{0,12}\d)[A-Z\d][A-Z\d/.-]{1,30}[A-Z\d]`;
const LABEL_END = String.raw`(?: ?(?:number|nummer|no|nr|n°|name|code))?(?:[.:#\s]{1,4}|(?=\d))`;
const MODEL_PATTERN = new RegExp(
  String.raw`\b(?:model[lo]{0,2}|mod[èe]le|mod|m/n|type?)${LABEL_END}(${CODE})`,
  'i',
);
const SERIAL_PATTERN = new RegExp(
  String.raw`\b(?:seriale?|serien?|série|matricola|s/?n|ser)${LABEL_END}(${CODE})`,
  'i',
);
const UNLABELLED_MODEL_PATTERN = /^(?=.{4,20}$)\d{0,3}[A-Z]{1,6}-?[A-Z]{0,3}\d{2,}[A-Z\d/-]*$/;
/** Standards and ratings have the form of a model number. */
const SPECIFICATION_PATTERN =
  /^(?:IPX?|AC|DC|UV|SPF|ISO|EN|UL|HDR|CR|GU|ISBN|USD|EUR|RM)-?\d|^\d+X\d+/;
const ISBN_LABEL_PATTERN = /\b[I1l]SBN\b/;

/** @param text - The photo's lines, separated by line breaks. */
export function findSerialNumber(text: string): string | undefined {
  return SERIAL_PATTERN.exec(text)?.[1];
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
  return MODEL_PATTERN.exec(text)?.[1] ?? (hasBrand ? unlabelledCode : undefined);
}

function hasValidCheckDigit(ean: string): boolean {
  const terms = Array.from(ean, (digit, index) => Number(digit) * (index % 2 === 0 ? 1 : 3));
  return sumValues(terms) % 10 === 0;
}

export function hasIsbn(text: string): boolean {
  const bookCodes = text.replace(/[ -]/g, '').match(/(?<!\d)97[89]\d{10}/g) ?? [];
  return ISBN_LABEL_PATTERN.test(text) || bookCodes.some(hasValidCheckDigit);
}
