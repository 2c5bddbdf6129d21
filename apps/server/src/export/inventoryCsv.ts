import {
  calculateAssetValue,
  CATEGORY_LABELS,
  CONDITION_LABELS,
  convertMinorToDecimal,
  getDisposalDate,
  isPricedAsset,
  PURCHASE_SOURCE_LABELS,
  REMOVAL_REASON_LABELS,
  splitIntoBatches,
  VALUE_BASIS_LABELS,
  type Asset,
  type CalendarDate,
} from '@inventory/core';
import { stringify, type Options } from 'csv-stringify/sync';
import { escapeTextCell } from '../tabular/textCell';
import type { ExportEntry } from './exportEntries';
import {
  BOOLEAN_LABELS,
  INVENTORY_CSV_HEADERS,
  MARKET_PRICE_SOURCE_LABELS,
  REVIEW_REASON_LABELS,
  STATUS_LABELS,
} from './inventoryCsvLabels';

/** `stringify` retains its intermediate strings until it returns, which slows garbage collection. */
const ROWS_PER_CHUNK = 100;
const CSV_OPTIONS: Options = {
  record_delimiter: 'windows',
  // Some locales split an unquoted cell at a semicolon, and the part after it could be a formula.
  quoted_match: /[\n\r\t;]/,
};

/** The importer ignores the columns that are added here, because it derives their values. */
const HEADERS = {
  ...INVENTORY_CSV_HEADERS,
  unitValue: 'Estimated value each',
  totalValue: 'Estimated value total',
  valueBasis: 'Value basis',
  valuationDate: 'Valued on',
  source: 'Added by',
  gmailUrl: 'Gmail link',
  createdAt: 'Added at',
};

const COLUMN_KEYS = [
  'name',
  'category',
  'status',
  'quantity',
  'unitPrice',
  'totalPrice',
  'currency',
  'purchaseDate',
  'isPurchaseDateEstimated',
  'merchant',
  'transactionId',
  'orderTotal',
  'room',
  'brand',
  'modelNumber',
  'serialNumber',
  'condition',
  'warrantyEndDate',
  'replacementCost',
  'unitValue',
  'totalValue',
  'valueBasis',
  'valuationDate',
  'manualValue',
  'marketPrice',
  'marketPriceDate',
  'marketPriceSource',
  'saleTotal',
  'saleDate',
  'buyerNote',
  'removalReason',
  'removalDate',
  'reviewReason',
  'notes',
  'source',
  'gmailUrl',
  'createdAt',
  'itemId',
  'purchaseId',
] as const;

type CsvRecord = Record<(typeof COLUMN_KEYS)[number], string | null>;

function formatText(text: string | null): string | null {
  return text === null ? null : escapeTextCell(text);
}

function createRecord({ asset, purchase }: ExportEntry<Asset>, date: CalendarDate): CsvRecord {
  function formatAmount(amountMinor: number | null = null): string | null {
    return amountMinor === null ? null : convertMinorToDecimal(amountMinor, asset.currency);
  }

  const disposalDate = getDisposalDate(asset);
  const valuationDate = disposalDate !== null && disposalDate < date ? disposalDate : date;
  const value = isPricedAsset(asset) ? calculateAssetValue(asset, valuationDate) : null;
  return {
    name: formatText(asset.name),
    category: CATEGORY_LABELS[asset.category],
    status: STATUS_LABELS[asset.status],
    quantity: String(asset.quantity),
    unitPrice: formatAmount(asset.unitPriceMinor),
    totalPrice: formatAmount(asset.unitPriceMinor && asset.unitPriceMinor * asset.quantity),
    currency: asset.currency,
    purchaseDate: asset.purchaseDate,
    isPurchaseDateEstimated: BOOLEAN_LABELS[`${asset.isPurchaseDateEstimated}`],
    merchant: formatText(purchase.merchant),
    transactionId: formatText(purchase.transactionId),
    orderTotal: purchase.currency === asset.currency ? formatAmount(purchase.totalMinor) : null,
    room: formatText(asset.room),
    brand: formatText(asset.brand),
    modelNumber: formatText(asset.modelNumber),
    serialNumber: formatText(asset.serialNumber),
    condition: asset.condition && CONDITION_LABELS[asset.condition],
    warrantyEndDate: asset.warrantyEndDate,
    replacementCost: formatAmount(asset.replacementCostMinor),
    unitValue: formatAmount(value?.unitValueMinor),
    totalValue: formatAmount(value?.totalValueMinor),
    valueBasis: value && VALUE_BASIS_LABELS[value.basis],
    valuationDate: value && valuationDate,
    manualValue: formatAmount(asset.manualValueMinor),
    marketPrice: formatAmount(asset.marketPriceMinor),
    marketPriceDate: asset.marketPriceDate,
    marketPriceSource:
      asset.marketPriceSource && MARKET_PRICE_SOURCE_LABELS[asset.marketPriceSource],
    saleTotal: formatAmount(asset.saleTotalMinor),
    saleDate: asset.saleDate,
    buyerNote: formatText(asset.buyerNote),
    removalReason: asset.removalReason && REMOVAL_REASON_LABELS[asset.removalReason],
    removalDate: asset.removalDate,
    reviewReason: asset.reviewReason && REVIEW_REASON_LABELS[asset.reviewReason],
    notes: formatText(asset.notes),
    source: PURCHASE_SOURCE_LABELS[purchase.source],
    gmailUrl: purchase.gmailUrl,
    createdAt: asset.createdAt,
    itemId: asset.id,
    purchaseId: purchase.id,
  };
}

function formatRows(entries: readonly ExportEntry<Asset>[], valuationDate: CalendarDate): string {
  const rows = entries.map((entry) => {
    const record = createRecord(entry, valuationDate);
    return COLUMN_KEYS.map((key) => record[key]);
  });
  return stringify(rows, CSV_OPTIONS);
}

/**
 * Returns one row per entry, with a byte order mark so that Excel reads the text as UTF-8.
 * @param valuationDate - An asset that was sold or removed earlier is valued on that date instead.
 */
export function createInventoryCsv(
  entries: readonly ExportEntry<Asset>[],
  valuationDate: CalendarDate,
): string {
  const headerRow = COLUMN_KEYS.map((key) => HEADERS[key]);
  const chunks = splitIntoBatches(entries, ROWS_PER_CHUNK).map((chunkEntries) =>
    formatRows(chunkEntries, valuationDate),
  );
  return [stringify([headerRow], { ...CSV_OPTIONS, bom: true }), ...chunks].join('');
}
