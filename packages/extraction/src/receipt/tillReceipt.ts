import type { OcrPage } from '@inventory/core';

import type { Order } from '../email/orders';
import { convertRowsToLines } from '../normalize/line';
import { listTextBoxes } from './boxes';
import { findReceiptCurrency } from './fields/receiptCurrency';
import { findReceiptDate } from './fields/receiptDate';
import { findReceiptId } from './fields/receiptId';
import { findReceiptMerchant } from './fields/receiptMerchant';
import { findReceiptTotals } from './fields/receiptTotals';
import { readReceiptItems, type ReceiptItems } from './items/receiptItems';
import { listLevelLayouts } from './rows/deskew';
import { buildPrintedRows, joinCells, type PrintedRow } from './rows/printedRows';
import { parseRows } from './rows/receiptRow';
import { splitIntoSections, type Sections } from './sections';

export type Receipt = Order & ReceiptItems;

/** Omits the items' prices and attributes, whose "Ref" identifies a product. */
function listFieldRows({ header, body, summary }: Sections): PrintedRow[] {
  const bodyRows = body.filter(({ kind, line }) => kind !== 'remark' && line.amounts.length === 0);
  return [...header, ...bodyRows, ...summary].map(({ cells }) => cells);
}

function readRows(printedRows: PrintedRow[], homeCurrency: string): Receipt {
  const lines = convertRowsToLines(printedRows.map((row) => [joinCells(row)]));
  const currency = findReceiptCurrency(lines, homeCurrency);
  const rows = parseRows(printedRows, currency);
  const sections = splitIntoSections(rows);
  const totals = findReceiptTotals(sections);
  return {
    merchant: findReceiptMerchant(sections),
    orderDate: findReceiptDate(lines, currency),
    transactionId: findReceiptId(listFieldRows(sections)),
    currency,
    totals,
    // The footer advertises plans and memberships, which say nothing about this purchase.
    lines: [...sections.header, ...sections.body].map(({ line }) => line),
    ...readReceiptItems(sections.body, totals, currency),
  };
}

/** Reads pages whose rows are level, as those of a PDF are. */
export function readLevelReceipt(pages: OcrPage[], homeCurrency: string): Receipt {
  return readRows(pages.map(listTextBoxes).flatMap(buildPrintedRows), homeCurrency);
}

/** Reads a photo with its likeliest skew, unless the items add up only with another one. */
export function readPhotographedReceipt(page: OcrPage, homeCurrency: string): Receipt {
  const receipts: Receipt[] = [];
  for (const boxes of listLevelLayouts(listTextBoxes(page))) {
    const receipt = readRows(buildPrintedRows(boxes), homeCurrency);
    if (receipt.agreement === 'exact') {
      return receipt;
    }
    receipts.push(receipt);
  }
  return (
    receipts.find(({ items }) => items.length > 0) ?? receipts[0] ?? readRows([], homeCurrency)
  );
}
