import {
  groupBy,
  IMPORT_OUTCOMES,
  MAX_NAME_LENGTH,
  type ImportOutcome,
  type ImportPreview,
  type ImportRow,
  type ImportRowGroup,
} from '@inventory/core';
import type { ItemResult, OrderResult } from '../purchases/incomingOrder';
import { shortenText } from '../purchases/storableText';
import type { ConvertedTable, ImportItem, ImportOrder } from './rows/convertTable';

const MAX_LISTED_ROW_COUNT = 500;
/** The user includes or corrects these rows one by one, so all of them are listed. */
const FULLY_LISTED_OUTCOMES: readonly ImportOutcome[] = ['not_physical', 'invalid'];

type RowOutcome = { outcome: ImportOutcome; row: ImportRow };

function getOutcome(result: ItemResult): ImportOutcome {
  const isPendingReview = result.outcome === 'added' && result.asset.status === 'pending_review';
  return isPendingReview ? 'pending_review' : result.outcome;
}

function describeRow(order: ImportOrder, item: ImportItem, result: ItemResult): ImportRow {
  const { unitPriceMinor: amountMinor, quantity } = item;
  return {
    name: shortenText(item.name, MAX_NAME_LENGTH),
    item: {
      category: result.outcome === 'added' ? result.asset.category : item.category,
      quantity,
      unitPrice: amountMinor === null ? null : { amountMinor, currency: order.currency },
      purchaseDate: order.orderDate,
    },
    ...item.sourceRow,
  };
}

function listRowOutcomes(order: ImportOrder, orderResult: OrderResult = []): RowOutcome[] {
  return order.items.flatMap((item, itemIndex) => {
    const result = orderResult[itemIndex];
    return result ? { outcome: getOutcome(result), row: describeRow(order, item, result) } : [];
  });
}

function createGroup(outcome: ImportOutcome, rowOutcomes: RowOutcome[] = []): ImportRowGroup {
  const rows = rowOutcomes.map(({ row }) => row);
  return {
    rowCount: rows.length,
    rows: FULLY_LISTED_OUTCOMES.includes(outcome) ? rows : rows.slice(0, MAX_LISTED_ROW_COUNT),
  };
}

/** @param orderResults - The result of ingestion for each of `orders`. */
export function createImportPreview(
  { orders, skippedRows, ambiguities }: ConvertedTable,
  orderResults: readonly OrderResult[],
  includedRowIndexes: ReadonlySet<number>,
): ImportPreview {
  const itemRows = orders.flatMap((order, index) => listRowOutcomes(order, orderResults[index]));
  const rowsByOutcome = groupBy([...itemRows, ...skippedRows], ({ outcome }) => outcome);
  const groups = Object.fromEntries(
    IMPORT_OUTCOMES.map((outcome) => [outcome, createGroup(outcome, rowsByOutcome.get(outcome))]),
  ) as ImportPreview['groups'];
  const includedRows = itemRows
    .map(({ row }) => row)
    .filter(({ rowIndex }) => includedRowIndexes.has(rowIndex));
  return { groups, includedRows, ambiguities };
}
