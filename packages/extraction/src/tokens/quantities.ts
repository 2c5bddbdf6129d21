import { compileLabels } from '../labels/labels';
import { createKey, hasLetter } from '../labels/phraseSet';

const QUANTITY_LABELS = compileLabels('quantityLabel');
const QUANTITY_UNITS = compileLabels('quantityUnit');

/** 1 to 999, optionally written with zero decimals as invoices do. */
const COUNT = String.raw`(?<count>[1-9]\d{0,2})(?:[.,]00?)?(?![.,]?\d)`;
const LABELLED_PATTERNS = [
  new RegExp(String.raw`^(?<label>[\p{L}. ]{2,20}): ?[x×]? ?${COUNT}`, 'gu'),
  new RegExp(String.raw`\(?(?<!\p{L})(?<label>\p{L}{3,12})\.? ?[:=]? ?${COUNT}\)?`, 'gu'),
];
const STANDALONE_PATTERN = new RegExp(
  String.raw`^\(?(?<signBefore>[x×] ?)?${COUNT}\)? ?(?<signAfter>[x×@*])?(?<unit>[\p{L}. ]*)[@×)/|]?$`,
  'iu',
);
const MULTIPLIED_NAME_PATTERNS = [
  // "2 x Mug", but not "2 x 4 Lumber".
  /^(?<count>[1-9]\d{0,2})(?: ?[x×] | ?×| of: | (?="))(?!\d+ )(?<name>.+)$/i,
  /^(?<name>.+?) ?× ?(?<count>[1-9]\d{0,2})$/,
  // "Mug x 2", but not the dimensions in "Rug 5 x 8".
  /^(?<name>.*[^\d"'”]) x ?(?<count>[1-9]\d{0,2})$/,
  /^(?<name>.+) x ?(?<count>1)$/,
  /^(?<name>.+) \([x×] ?(?<count>[1-9]\d{0,2})\)$/,
  /^(?<name>.+) x ?(?<count>[1-9]\d{0,2}) ?=$/i,
  /^(?<name>.+) \(?(?<count>[1-9]\d{0,2})\)? [x×@]$/,
];

/** Finds "Qty: 2" anywhere in `text`, and returns the text without it. */
export function findLabelledQuantity(text: string): { quantity: number; rest: string } | null {
  const match = LABELLED_PATTERNS.flatMap((pattern) => [...text.matchAll(pattern)]).find(
    ({ groups }) => QUANTITY_LABELS.matchesWhole(createKey(groups?.label ?? '')),
  );
  return match
    ? { quantity: Number(match.groups?.count), rest: text.replace(match[0], '').trim() }
    : null;
}

/** Parses text that is only a count. `isMarked` is true for "x2" or "2 pcs", and false for "2". */
export function parseCount(text: string): { quantity: number; isMarked: boolean } | null {
  const { count, signBefore, signAfter, unit = '' } = STANDALONE_PATTERN.exec(text)?.groups ?? {};
  if (count === undefined || (hasLetter(unit) && !QUANTITY_UNITS.matchesWhole(createKey(unit)))) {
    return null;
  }
  return { quantity: Number(count), isMarked: hasLetter(unit) || !!(signBefore ?? signAfter) };
}

/** Splits "2 x Mug" or "Mug × 2". */
export function parseMultipliedName(text: string): { quantity: number; name: string } | null {
  for (const pattern of MULTIPLIED_NAME_PATTERNS) {
    const { count, name } = pattern.exec(text)?.groups ?? {};
    if (name !== undefined && hasLetter(name)) {
      return { quantity: Number(count), name };
    }
  }
  return null;
}
