import type { ImportFormat } from '@inventory/core';
import { INVENTORY_CSV_HEADERS } from '../export/inventoryCsvLabels';
import { findTable, type TableRow } from '../tabular/table';

const DISTINCTIVE_HEADERS = {
  orderId: ['Order ID'],
  amazon: ['ASIN', 'ASIN/ISBN', 'Unit Price Tax', 'Carrier Name & Tracking Number'],
  amazonPrice: ['Unit Price', 'Purchase Price Per Unit'],
  refund: ['Refund Amount', 'Amount Refunded', 'Return Reason'],
  homebox: ['HB.name', 'Import Ref'],
  itemId: [INVENTORY_CSV_HEADERS.itemId],
  inventoryPrice: [INVENTORY_CSV_HEADERS.unitPrice],
};

export function detectSheetFormat(rows: readonly TableRow[]): ImportFormat | 'refunds' {
  const { columnIndexes: columns } = findTable(rows, DISTINCTIVE_HEADERS);
  if ('orderId' in columns && 'refund' in columns && !('amazonPrice' in columns)) {
    return 'refunds';
  }
  if ('orderId' in columns && 'amazon' in columns) {
    return 'amazon';
  }
  if ('itemId' in columns && 'inventoryPrice' in columns) {
    return 'inventory';
  }
  return 'homebox' in columns ? 'homebox' : 'generic';
}
