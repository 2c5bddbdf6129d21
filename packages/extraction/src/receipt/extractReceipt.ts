import type { ExtractionResult, OcrPage } from '@inventory/core';

import { listMessageParts } from '../email/messageParts';
import { readOrders, type Order } from '../email/orders';
import { createTextDocument, type ExtractionOptions } from '../email/textDocument';
import { createInventoryItems } from './items/inventoryItems';
import { readLevelReceipt, readPhotographedReceipt, type Receipt } from './tillReceipt';

const MAX_TILL_ROLL_WIDTH_POINTS = 350;

/** Reads `pages` with the layouts of an invoice that is attached to an email. */
function readInvoice(pages: OcrPage[], homeCurrency: string): Order | undefined {
  const [part] = listMessageParts(createTextDocument({ pdfAttachments: [pages] }));
  const orders = part ? readOrders(part, homeCurrency) : [];
  return orders.length === 1 ? orders[0] : undefined;
}

function createResult(receipt: Receipt): ExtractionResult {
  const { merchant, orderDate, transactionId, currency, totals } = receipt;
  const items = createInventoryItems(receipt, { merchant, lines: receipt.lines });
  return {
    isPurchase: items.length > 0 || totals.totalMinor !== null,
    isReversal: false,
    merchant,
    orderDate,
    transactionId,
    currency,
    subtotalMinor: totals.subtotalMinor,
    totalMinor: totals.totalMinor,
    items,
  };
}

export function extractFromReceiptPhoto(
  page: OcrPage,
  { homeCurrency }: ExtractionOptions,
): ExtractionResult {
  return createResult(readPhotographedReceipt(page, homeCurrency));
}

/** A full page holds an invoice or a copy of a till receipt, so it is read as both. */
export function extractFromPdfPages(
  pages: OcrPage[],
  { homeCurrency }: ExtractionOptions,
): ExtractionResult {
  const receipt = readLevelReceipt(pages, homeCurrency);
  const isTillRoll = pages.every(({ width }) => width <= MAX_TILL_ROLL_WIDTH_POINTS);
  const invoice = isTillRoll ? undefined : readInvoice(pages, receipt.currency);
  if (!invoice) {
    return createResult(receipt);
  }
  const isReceipt =
    invoice.agreement !== 'exact' && (receipt.agreement === 'exact' || invoice.items.length === 0);
  return createResult({
    ...(isReceipt ? receipt : { ...receipt, ...invoice }),
    merchant: receipt.merchant,
    orderDate: invoice.orderDate ?? receipt.orderDate,
    transactionId: invoice.transactionId ?? receipt.transactionId,
  });
}
