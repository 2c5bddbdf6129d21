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

/** Taxes are listed one by one, as their sum, or both. */
function listTaxedSubtotals(rows: ReceiptRow[]): number[] {
  const [subtotalMinor] = listAmounts(rows, 'subtotal');
  const taxes = listAmounts(rows, 'tax');
  return subtotalMinor === undefined
    ? []
    : [sumValues(taxes), ...taxes.slice(-1)].map((taxMinor) => subtotalMinor + taxMinor);
}

/** Any one amount can be misread, so the total is the amount with the most evidence. */
function selectTotal({ body, summary }: Sections): number | null {
  const rows = listRowsBeforePayment(summary);
  // A total with several amounts is the last row of a table.
  const totals = listAmounts(
    rows.filter(({ columns }) => columns.every(Number.isInteger)),
    'total',
  );
  const printedEvidence: Evidence[] = [
    { amountsMinor: totals.slice(-1), weight: 2 },
    { amountsMinor: listAmounts(summary, 'total'), weight: 2 },
    { amountsMinor: listNetPayments(summary), weight: 3 },
    { amountsMinor: listTaxedSubtotals(rows), weight: 2 },
  ];
  const evidence = [
    ...printedEvidence,
    { amountsMinor: [sumValues(listAmounts(body, 'text'))], weight: 1.5 },
  ];
  const candidates = printedEvidence.flatMap(({ amountsMinor }) => amountsMinor);
  const scoreAmount = (amountMinor: number): number =>
    sumValues(
      evidence.map(({ amountsMinor, weight }) => (amountsMinor.includes(amountMinor) ? weight : 0)),
    );
  return (
    findMaximum(
      candidates.filter((amountMinor) => amountMinor > 0),
      scoreAmount,
    ) ?? null
  );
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
    expectedSumsMinor: [...totals.expectedSumsMinor, ...listAmounts(rows, 'total').slice(0, 1)],
    confirmedSumMinor: findConfirmedSum(sections.summary, amountMinor),
  };
}
