import {
  CONDITION_LABELS,
  convertCurrency,
  convertMinorToDecimal,
  convertMinorToMajor,
  getMinorUnitDigits,
  getUnitReplacementCost,
  type Money,
  type PricedAsset,
} from '@inventory/core';
import writeXlsxFile, { type Cell, type Row } from 'write-excel-file/node';
import type { Claim, ClaimItem } from './claim';

type Column = { header: string; width: number; getCell: (item: ClaimItem, claim: Claim) => Cell };

function createHeaderCell(value: string): Cell {
  return { value, fontWeight: 'bold', textColor: '#FFFFFF', backgroundColor: '#0E6B4C' };
}

/** A cell of type String is never evaluated, and the format "@" keeps it so after an edit. */
function createTextCell(value: string | null): Cell {
  return value ? { type: String, format: '@', value } : null;
}

function createAmountCell({ amountMinor, currency }: Money): Cell {
  const format = `#,##${(0).toFixed(getMinorUnitDigits(currency))}`;
  return { type: Number, format, value: convertMinorToMajor(amountMinor, currency) };
}

/** Returns minor units of the home currency, or undefined when the asset's currency has no rate. */
function convertUnitCost(asset: PricedAsset, { conversion }: Claim): number | undefined {
  const unitCost = { amountMinor: getUnitReplacementCost(asset), currency: asset.currency };
  return convertCurrency(unitCost, conversion.homeCurrency, conversion.exchangeRates);
}

/** An adjuster sums the cost columns, so a cost with no exchange rate goes in the notes instead. */
function createCostCell(asset: PricedAsset, quantity: number, claim: Claim): Cell {
  const unitCostMinor = convertUnitCost(asset, claim);
  const currency = claim.conversion.homeCurrency;
  return unitCostMinor === undefined
    ? null
    : createAmountCell({ amountMinor: unitCostMinor * quantity, currency });
}

function createNotesCell({ asset }: ClaimItem, claim: Claim): Cell {
  const { currency } = asset;
  const notes: string[] = [];
  if (asset.isPurchaseDateEstimated) {
    notes.push('Date and age are approximate.');
  }
  if (asset.replacementCostMinor === null) {
    notes.push('Cost is the price paid.');
  }
  if (currency !== claim.conversion.homeCurrency) {
    const cost = `${convertMinorToDecimal(getUnitReplacementCost(asset), currency)} ${currency}`;
    const hasRate = convertUnitCost(asset, claim) !== undefined;
    notes.push(hasRate ? `Converted from ${cost} each.` : `No exchange rate: ${cost} each.`);
  }
  return createTextCell(notes.join(' '));
}

/** Up to "Total Cost", these are the headers and the order that adjusters' software imports. */
const COLUMNS: Column[] = [
  { header: 'Item #', width: 8, getCell: ({ itemNumber }) => itemNumber },
  { header: 'Room', width: 16, getCell: ({ asset }) => createTextCell(asset.room) },
  {
    header: 'Brand or Manufacturer',
    width: 23,
    getCell: ({ asset }) => createTextCell(asset.brand),
  },
  { header: 'Model#', width: 16, getCell: ({ asset }) => createTextCell(asset.modelNumber) },
  { header: 'Item Description', width: 44, getCell: ({ asset }) => createTextCell(asset.name) },
  {
    header: 'Original Vendor',
    width: 22,
    getCell: ({ purchase }) => createTextCell(purchase.merchant),
  },
  { header: 'Quantity Lost', width: 14, getCell: ({ asset }) => asset.quantity },
  { header: 'Item Age (Years)', width: 17, getCell: ({ age }) => age.years },
  { header: 'Item Age (Months)', width: 19, getCell: ({ age }) => age.months },
  {
    header: 'Condition',
    width: 11,
    getCell: ({ asset }) => asset.condition && CONDITION_LABELS[asset.condition],
  },
  {
    header: 'Cost to Replace Pre-Tax (each)',
    width: 29,
    getCell: ({ asset }, claim) => createCostCell(asset, 1, claim),
  },
  {
    header: 'Total Cost',
    width: 18,
    getCell: ({ asset }, claim) => createCostCell(asset, asset.quantity, claim),
  },
  { header: 'Purchase Date', width: 15, getCell: ({ asset }) => asset.purchaseDate },
  {
    header: 'Serial Number',
    width: 20,
    getCell: ({ asset }) => createTextCell(asset.serialNumber),
  },
  {
    header: 'Transaction ID',
    width: 24,
    getCell: ({ purchase }) => createTextCell(purchase.transactionId),
  },
  { header: 'Notes', width: 60, getCell: createNotesCell },
];

/** The total is the sum of the "Total Cost" column, in which each unit cost is rounded. */
function createSummaryRows(claim: Claim): Row[] {
  const { currency, unconverted, rateDate } = claim.totals.replacement;
  const amountMinor = claim.items.reduce(
    (sum, { asset }) => sum + (convertUnitCost(asset, claim) ?? 0) * asset.quantity,
    0,
  );
  return [
    ['Owner', createTextCell(claim.email)],
    [claim.request.lossDate === null ? 'Ages as of' : 'Date of loss', claim.date],
    [`Total cost (${currency})`, createAmountCell({ amountMinor, currency })],
    ...unconverted.map((money) => [
      `Plus, with no exchange rate (${money.currency})`,
      createAmountCell(money),
    ]),
    ...(rateDate === null ? [] : [['Exchange rates of', rateDate]]),
  ];
}

/** The first sheet has only a header row and item rows, because importers read every row of it. */
export function writeClaimWorksheet(claim: Claim, outputPath: string): Promise<void> {
  const headerRow = COLUMNS.map(({ header }) => createHeaderCell(header));
  const itemRows = claim.items.map((item) => COLUMNS.map(({ getCell }) => getCell(item, claim)));
  return writeXlsxFile([
    {
      sheet: 'Contents',
      data: [headerRow, ...itemRows],
      columns: COLUMNS.map(({ width }) => ({ width })),
      stickyRowsCount: 1,
      orientation: 'landscape',
    },
    { sheet: 'Summary', data: createSummaryRows(claim), columns: [{ width: 34 }, { width: 30 }] },
  ]).toFile(outputPath);
}
