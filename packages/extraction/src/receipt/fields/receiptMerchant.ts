import { MAX_SHORT_TEXT_LENGTH } from '@inventory/core';

import { findMaximum } from '../../collections';
import { createKey } from '../../labels/phraseSet';
import { calculateMedian } from '../boxes';
import { capitalizeName } from '../capitalization';
import type { ReceiptRow } from '../rows/receiptRow';
import { isAddress } from '../rows/rowKind';
import type { Sections } from '../sections';
import { createCompactKey, findEmbeddedRetailer, findKnownRetailer } from './knownRetailer';
import { hasLegalForm, INTRODUCTIONS, readLetterheadName } from './letterheadName';

const LETTERHEAD_ROW_COUNT = 8;
const LARGE_TEXT_RATIO = 1.4;
/** Each candidate scores one less than the one above it. */
const SCORES = { mention: 4, legalForm: 2.5, wholeWord: 2, largeText: 1 };

const DOMAIN_PATTERN = /([a-z][a-z\d-]{1,40}) ?\. ?(?:com?|de|fr|es|it|nl|ca|ch|at|be|net)\b/gi;
const WEBSITE_PATTERN = /www ?\. ?([a-z-]{3,40}) ?\./i;
const ADDRESS_START_PATTERN = /^\d{4,5} \p{L}|\p{Ll} \d{1,3}$|[Aa]dd?res|\b(?:Bill|Ship) [Tt]o\b/u;

/** Returns the keys of web addresses, and of what follows "Thank you for shopping at". */
function listMentions(rows: ReceiptRow[]): string[] {
  return rows.flatMap(({ line }) => [
    ...INTRODUCTIONS.splitKey(line.key).slice(1),
    ...Array.from(line.text.matchAll(DOMAIN_PATTERN), ([, domain = '']) => createKey(domain)),
  ]);
}

function getTextHeight({ cells }: ReceiptRow): number {
  return calculateMedian(cells.map(({ height }) => height));
}

function selectName(
  candidateRows: ReceiptRow[],
  allRows: ReceiptRow[],
  mentionKeys: string[],
): string | undefined {
  const mentions = mentionKeys.map(createCompactKey);
  const minLargeHeight = calculateMedian(allRows.map(getTextHeight)) * LARGE_TEXT_RATIO;
  const candidates = candidateRows.flatMap((row) => {
    const name = readLetterheadName(row);
    return name === null ? [] : { name, row };
  });
  const bestCandidate = findMaximum(
    candidates,
    ({ name, row }, index) =>
      (mentions.some((mention) => mention.includes(createCompactKey(name))) ? SCORES.mention : 0) +
      (hasLegalForm(row) ? SCORES.legalForm : 0) +
      (/\p{Lu}\p{L}{3}/u.test(row.line.text) ? SCORES.wholeWord : 0) +
      (getTextHeight(row) > minLargeHeight ? SCORES.largeText : 0) -
      index,
  );
  return bestCandidate && capitalizeName(bestCandidate.name).slice(0, MAX_SHORT_TEXT_LENGTH);
}

function findWebsiteName(rows: ReceiptRow[]): string | undefined {
  const domain = rows.map(({ line }) => WEBSITE_PATTERN.exec(line.text)?.[1]).find(Boolean);
  return domain && capitalizeName(domain.replaceAll('-', ' ').toUpperCase());
}

function listRowsAboveAddress(rows: ReceiptRow[]): ReceiptRow[] {
  const addressIndex = rows.findIndex(
    ({ line }) => isAddress(line) || ADDRESS_START_PATTERN.test(line.text),
  );
  return addressIndex === -1 ? rows : rows.slice(0, addressIndex);
}

/** OCR reads a textured background as rows of fragments, which do not count. */
function listLetterheadRows(header: ReceiptRow[]): ReceiptRow[] {
  const legibleRows = header.filter(({ line }) => /\p{Lu}\p{L}{3}|\d{3}/u.test(line.text));
  const nextRow = legibleRows[LETTERHEAD_ROW_COUNT];
  return nextRow ? header.slice(0, header.indexOf(nextRow)) : header;
}

/** A logo is often illegible, so the footer is searched too. */
export function findReceiptMerchant({ header, body, summary }: Sections): string | null {
  const rows = [...header, ...body, ...summary];
  const letterhead = listLetterheadRows(header);
  const mentions = listMentions(rows.filter(({ line }) => line.amounts.length === 0));
  return (
    findKnownRetailer(letterhead, mentions) ??
    selectName(listRowsAboveAddress(letterhead), rows, mentions) ??
    selectName(header.filter(hasLegalForm), rows, mentions) ??
    findEmbeddedRetailer(summary) ??
    findWebsiteName(rows) ??
    selectName(summary.filter(hasLegalForm), rows, mentions) ??
    null
  );
}
