import {
  categorizeItem,
  type ExtractedItem,
  type ExtractionResult,
  type ImageEvidence,
  type ImageLabel,
  type OcrLine,
} from '@inventory/core';

import type { ExtractionOptions } from '../email/textDocument';
import { createKey } from '../labels/phraseSet';
import { listTextBoxes } from '../receipt/boxes';
import { buildPrintedRows, joinCells, listColumnFields } from '../receipt/rows/printedRows';
import { findModelNumber, findSerialNumber, hasIsbn } from './identifiers';
import { findDepictedObject, type DepictedObject } from './imageLabels';
import { readPrintedName } from './printedName';
import { findPrintedPrice } from './printedPrice';
import { isMostlyTexture } from './texture';

type Identity = Pick<ExtractedItem, 'name' | 'category' | 'brand' | 'modelNumber' | 'serialNumber'>;

const BOOK: DepictedObject = { name: 'Book', category: 'books' };
/** No total confirms what was read, so the user checks it. */
const UNCONFIRMED = { confidence: 0.6, reviewReason: 'low_confidence' } as const;

/** Omits a prefix that `description` already contains. */
function composeName(prefixes: (string | undefined)[], description = ''): string {
  const descriptionKey = createKey(description);
  const newPrefixes = prefixes.filter(
    (prefix) => prefix && !descriptionKey.includes(createKey(prefix)),
  );
  return [...newPrefixes, description].join(' ').trim();
}

/** A rating plate can print its labels above their values, so those pairs come first. */
function createPhotoText(boxes: OcrLine[]): string {
  const rows = buildPrintedRows(boxes);
  const columnFields = rows.flatMap((row, index) => listColumnFields(row, rows[index + 1]));
  return [...columnFields, ...rows.map(joinCells)].join('\n');
}

/** Printed text is better evidence than image labels, which also describe the background. */
function identifyItem(boxes: OcrLine[], labels: ImageLabel[], hasPrice: boolean): Identity {
  const text = createPhotoText(boxes);
  if (hasIsbn(text)) {
    return BOOK;
  }
  const { brand, productName, headline } = readPrintedName(isMostlyTexture(boxes) ? [] : boxes);
  const modelNumber = findModelNumber(text, brand !== undefined);
  const object = productName === undefined ? findDepictedObject(labels) : undefined;
  const description = productName ?? object?.name ?? (hasPrice ? headline : undefined);
  const name = composeName([brand, modelNumber], description);
  const { category } = object ?? categorizeItem({ name });
  return { name, category, brand, modelNumber, serialNumber: findSerialNumber(text) };
}

/** Returns at most one item. Its name is empty when only a price or a serial number is legible. */
export function extractFromItemPhoto(
  { page, labels }: ImageEvidence,
  { homeCurrency }: ExtractionOptions,
): ExtractionResult {
  const boxes = listTextBoxes(page);
  const price = findPrintedPrice(boxes, homeCurrency);
  const item: ExtractedItem = {
    ...identifyItem(boxes, labels, price !== null),
    unitPriceMinor: price?.amountMinor ?? null,
    quantity: 1,
    isPhysical: true,
    ...UNCONFIRMED,
  };
  const isRead = item.name !== '' || price !== null || item.serialNumber !== undefined;
  return {
    isPurchase: isRead,
    isReversal: false,
    merchant: null,
    orderDate: null,
    transactionId: null,
    currency: price?.currency ?? homeCurrency,
    subtotalMinor: null,
    totalMinor: null,
    items: isRead ? [item] : [],
  };
}
