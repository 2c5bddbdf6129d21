import { findMaximum, sumValues } from '../../collections';
import { findTotals, type Totals } from '../../fields/totals';
import type { SummaryKind } from '../../labels/summaryLabel';
import type { Token } from '../../tokens/token';
import { listAmounts, type ReceiptRow } from '../rows/receiptRow';
import type { RowKind } from '../rows/rowKind';
import type { Sections } from '../sections';

export type ReceiptTotals = Totals & {
  /** The sum of the items, when two printed amounts agree on it and so neither was misread. */
  confirmedSumMinor: number | null;
};

type Evidence = { amountsMinor: number[]; weight: number };

const MAX_TAX_RATE = 0.3;
const MAX_ROUNDING_MINOR = 50;
const SUMMARY_KIND_BY_ROW_KIND: Partial<Record<RowKind, SummaryKind>> = {
  subtotal: 'subtotal',
  tax: 'tax',
  discount: 'discount',
  text: 'fee',
};

/** Tax tables, savings and loyalty statements follow the payment and have totals of their own. */
function listRowsBeforePayment(summary: ReceiptRow[]): ReceiptRow[] {
  const paymentIndex = summary.findIndex(({ kind }) => kind === 'payment' || kind === 'change');
  return paymentIndex === -1 ? summary : summary.slice(0, paymentIndex);
}

function listNetPayments(summary: ReceiptRow[]): number[] {
  const [changeMinor = 0] = listAmounts(summary, 'change');
  return listAmounts(summary, 'payment').map((paymentMinor) => paymentMinor - changeMinor);
}

/** Taxes are listed one by one, as their sum, or both, and sometimes with the taxable amount. */
function listTaxedSubtotals(rows: ReceiptRow[]): number[] {
  const [subtotalMinor] = listAmounts(rows, 'subtotal');
  if (subtotalMinor === undefined) {
    return [];
  }
  const taxes = listAmounts(rows, 'tax').filter(
    (taxMinor) => taxMinor <= subtotalMinor * MAX_TAX_RATE,
  );
  return [sumValues(taxes), ...taxes.slice(-1)]
    .filter((taxMinor) => taxMinor > 0)
    .map((taxMinor) => subtotalMinor + taxMinor);
}

/** A later total replaces an earlier one after a charge or rounding, unless it ends a table. */
function findFinalTotal(rows: ReceiptRow[]): ReceiptRow | undefined {
  return rows.findLast(({ kind, amountMinor, columns }, index) => {
    const previousRow = rows[index - 1];
    const previousTotalMinor = previousRow?.kind === 'total' ? previousRow.amountMinor : null;
    return (
      kind === 'total' &&
      amountMinor !== null &&
      columns.every(({ value }) => Number.isInteger(value)) &&
      Math.abs(amountMinor - (previousTotalMinor ?? amountMinor)) <= MAX_ROUNDING_MINOR
    );
  });
}

/** OCR drops minus signs, so the rounding is applied in both directions. */
function applyRounding(rows: ReceiptRow[], totalMinor: number): number[] {
  return listAmounts(rows, 'rounding')
    .filter((roundingMinor) => roundingMinor > 0 && roundingMinor <= MAX_ROUNDING_MINOR)
    .flatMap((roundingMinor) => [totalMinor - roundingMinor, totalMinor + roundingMinor]);
}

function listRoundedTotals(rows: ReceiptRow[]): number[] {
  const roundingIndex = rows.findIndex(({ kind }) => kind === 'rounding');
  const unroundedMinor = listAmounts(rows.slice(0, roundingIndex + 1), 'total').at(-1);
  return unroundedMinor === undefined ? [] : applyRounding(rows, unroundedMinor);
}

/** Any one amount can be misread, so the total is the amount with the most evidence. */
function selectTotal({ body, summary }: Sections): number | null {
  const rows = listRowsBeforePayment(summary);
  const directEvidence: Evidence[] = [
    { amountsMinor: [findFinalTotal(rows)?.amountMinor ?? 0], weight: 2 },
    { amountsMinor: listAmounts(summary, 'total'), weight: 2 },
    { amountsMinor: listNetPayments(summary), weight: 3 },
    {
      amountsMinor: listAmounts(rows, 'discount').some(Boolean) ? [] : listTaxedSubtotals(rows),
      weight: 1.25,
    },
  ];
  const candidates = directEvidence
    .flatMap(({ amountsMinor }) => amountsMinor)
    .filter((amountMinor) => amountMinor > 0);
  const itemSumMinor = sumValues(listAmounts(body, 'text'));
  const isNearItemSum = (amountMinor: number): boolean =>
    Math.abs(amountMinor - itemSumMinor) <= itemSumMinor * MAX_TAX_RATE;
  const evidence: Evidence[] = [
    ...directEvidence,
    { amountsMinor: listRoundedTotals(rows), weight: 3 },
    { amountsMinor: [itemSumMinor], weight: 1.25 },
    { amountsMinor: candidates.filter(isNearItemSum), weight: 1.25 },
    { amountsMinor: listAmounts(summary, 'text'), weight: 1 },
  ];
  const sumWeights = (amountMinor: number): number =>
    sumValues(
      evidence.map(({ amountsMinor, weight }) => (amountsMinor.includes(amountMinor) ? weight : 0)),
    );
  return findMaximum(candidates, sumWeights) ?? null;
}

function findConfirmedSum(summary: ReceiptRow[], totalMinor: number): number | null {
  const rows = listRowsBeforePayment(summary);
  const [subtotalMinor] = listAmounts(rows, 'subtotal');
  const printedCount = [...listAmounts(summary, 'total'), ...listNetPayments(summary)].filter(
    (amountMinor) => amountMinor === totalMinor,
  ).length;
  if (subtotalMinor === undefined || rows[0]?.kind === 'total') {
    return printedCount >= 2 && rows[0]?.kind !== 'tax' ? totalMinor : null;
  }
  const addsUp = [subtotalMinor, ...listTaxedSubtotals(rows)].includes(totalMinor);
  return printedCount >= 1 && addsUp ? subtotalMinor : null;
}

function convertToTokens({ kind, amountMinor, line }: ReceiptRow): Token[] {
  const summaryKind = SUMMARY_KIND_BY_ROW_KIND[kind];
  return summaryKind && amountMinor ? [{ kind: 'summary', summaryKind, amountMinor, line }] : [];
}

export function findReceiptTotals(sections: Sections): ReceiptTotals {
  const rows = listRowsBeforePayment(sections.summary);
  const amountMinor = selectTotal(sections);
  const line = sections.summary[0]?.line;
  if (amountMinor === null || !line) {
    return { ...findTotals([]), confirmedSumMinor: null };
  }
  const totals = findTotals([
    ...rows.flatMap(convertToTokens),
    { kind: 'summary', summaryKind: 'total', amountMinor, line },
  ]);
  return {
    ...totals,
    // The items add up to the total before cash rounding.
    expectedSumsMinor: [
      ...totals.expectedSumsMinor,
      ...listAmounts(rows, 'total').slice(0, 1),
      ...applyRounding(rows, amountMinor),
    ],
    confirmedSumMinor: findConfirmedSum(sections.summary, amountMinor),
  };
}
