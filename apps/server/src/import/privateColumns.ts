import { normalizeText } from '@inventory/core';

const SAMPLE_CELL_COUNT = 100;
const SAMPLE_CELL_LENGTH = 200;

const PRIVATE_HEADER_PATTERN = new RegExp(
  `add?res anschrift direccion indirizzo street strasse straat \\bcity zip post(al|code|leit) plz
  (ship|bill|deliver)(ped|ed)?.?to billing recipient e.?mail phone telefo card karte carte tarjeta
  carta kaart iban payment.?(method|type|instrument) paid.?with last.?(4|four)`
    .split(/\s+/)
    .join('|'),
);

const PRIVATE_CELL_PATTERNS = [
  // "7 Harbor Lane"
  /\b\d+[a-z]? (?:\S+ ){1,3}(?:street|st|road|rd|avenue|ave|lane|ln|dr|boulevard|blvd|court)\b/,
  // "Hafenstraße 7"
  /(?:stra(?:ss|ß)e|str\.|weg|platz|allee|gasse|straat|laan|plein|gracht) \d/,
  // "7 rue du Port" and "Calle del Puerto 7"
  /\d,? (?:rue|avenue|boulevard|chemin) |^(?:calle|avenida|plaza|viale|via|piazza) \D+\d/,
  // "Visa ending in 4242", "****4242" and a whole card number
  /(?:visa|mastercard|amex|american express|maestro|[*•x]{4})\D{0,15}\d{4}|(?:\d{4} ){3}\d{4}/,
];

function isPrivateCell(cell: string): boolean {
  const text = normalizeText(cell.slice(0, SAMPLE_CELL_LENGTH));
  return PRIVATE_CELL_PATTERNS.some((pattern) => pattern.test(text));
}

/**
 * Returns true for a column of addresses, contacts or payment cards.
 * @param cells - Its non-empty cells. Most must match, because an item's name can by coincidence.
 */
export function isPrivateColumn(header: string, cells: readonly string[]): boolean {
  const sampleCells = cells.slice(0, SAMPLE_CELL_COUNT);
  return (
    PRIVATE_HEADER_PATTERN.test(normalizeText(header)) ||
    sampleCells.filter(isPrivateCell).length > sampleCells.length / 2
  );
}
