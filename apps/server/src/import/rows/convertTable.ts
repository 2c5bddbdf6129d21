import {
  groupBy,
  IMPORT_FIELD_LABELS,
  type ColumnMapping,
  type ImportAmbiguities,
  type ImportRow,
} from '@inventory/core';
import type { IncomingItem, IncomingOrder } from '../../purchases/incomingOrder';
import type { ItemTable } from '../itemTable';
import { summarizeCell } from '../selectableTables';
import { createItemKeyGenerator } from './itemKeys';
import { parseRow, type ParsedItem, type SkippedRow } from './parseRow';
import { createValueParser, type ConversionOptions } from './valueParser';

type SourceRow = Omit<ImportRow, 'name' | 'item' | 'problem'>;

export type ImportItem = IncomingItem & { sourceRow: SourceRow };

export type ImportOrder = Omit<IncomingOrder, 'items'> & { items: ImportItem[] };

export type ConvertedTable = {
  orders: ImportOrder[];
  skippedRows: { outcome: SkippedRow['outcome']; row: ImportRow }[];
  ambiguities: ImportAmbiguities;
};

type OrderLine = { parsedItem: ParsedItem; item: ImportItem };

/** `mapping` replaces every guess that the user can edit. */
function applyMapping(table: ItemTable, mapping: ColumnMapping): ItemTable {
  const fixedColumns = Object.entries(table.columnIndexes).filter(
    ([field]) => !(field in IMPORT_FIELD_LABELS),
  );
  const { name: nameIndex, merchant: merchantIndex } = table.columnIndexes;
  const isClassificationValid = mapping.name === nameIndex && mapping.merchant === merchantIndex;
  const rows = isClassificationValid
    ? table.rows
    : table.rows.map(({ classification, ...row }) => row);
  return { ...table, rows, columnIndexes: { ...Object.fromEntries(fixedColumns), ...mapping } };
}

/** A row without a purchase ID or a transaction ID is an order of its own. */
function createGroupKey({ parsedItem: { order, purchaseId }, item }: OrderLine): string {
  const orderId = purchaseId ?? order.transactionId ?? item.sourceRow.rowIndex;
  return JSON.stringify([
    orderId,
    order.transactionId,
    order.merchant,
    order.orderDate,
    order.currency,
  ]);
}

function sumLineTotals(lines: readonly OrderLine[]): number | null {
  const totalsMinor = lines.flatMap(({ parsedItem }) => parsedItem.lineTotalMinor ?? []);
  return totalsMinor.length === lines.length
    ? totalsMinor.reduce((sum, totalMinor) => sum + totalMinor, 0)
    : null;
}

function groupIntoOrders(allLines: readonly OrderLine[]): ImportOrder[] {
  return [...groupBy(allLines, createGroupKey).values()].flatMap((lines) => {
    const order = lines[0]?.parsedItem.order;
    const items = lines.map(({ item }) => item);
    return order ? { items, ...order, totalMinor: order.totalMinor ?? sumLineTotals(lines) } : [];
  });
}

/** Converts a table to the orders for ingestion. Every row is in an order or in `skippedRows`. */
export function convertTable(guessedTable: ItemTable, options: ConversionOptions): ConvertedTable {
  const table = applyMapping(guessedTable, options.mapping);
  const parser = createValueParser(table, options);
  const generateItemKey = createItemKeyGenerator(table);
  const includedRowIndexes = new Set(options.includedRowIndexes);
  const lines: OrderLine[] = [];
  const skippedRows: ConvertedTable['skippedRows'] = [];

  for (const [rowIndex, row] of table.rows.entries()) {
    const { sheetName, lineNumber } = row;
    const result = parseRow(table, row, parser, options.today);
    if (result.outcome === 'parsed') {
      const item = {
        sourceRow: { rowIndex, sheetName, lineNumber, nonPhysicalKind: result.nonPhysicalKind },
        itemKey: generateItemKey(row, result),
        ...result.item,
        isPhysical: result.item.isPhysical || includedRowIndexes.has(rowIndex),
      };
      lines.push({ parsedItem: result, item });
    } else {
      const { outcome, name, problem } = result;
      const skippedRow = { rowIndex, sheetName, lineNumber, name: summarizeCell(name), problem };
      skippedRows.push({ outcome, row: skippedRow });
    }
  }
  return { orders: groupIntoOrders(lines), skippedRows, ambiguities: parser.ambiguities };
}
