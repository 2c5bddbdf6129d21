import { REMOVAL_REASON_LABELS, type CalendarDate } from '@inventory/core';
import { REVIEW_REASON_LABELS, STATUS_LABELS } from '../../export/inventoryCsvLabels';
import type { AssetDetails } from '../../purchases/incomingOrder';
import { isFutureDate } from './purchaseFields';
import type { RowReader } from './rowReader';

const DISPOSAL_FIELDS = [
  'status',
  'saleTotal',
  'saleDate',
  'buyerNote',
  'removalReason',
  'removalDate',
] as const;

export type DateRange = { purchaseDate: CalendarDate | null; today: CalendarDate };

function readDisposalDate(
  reader: RowReader,
  field: 'saleDate' | 'removalDate',
  { purchaseDate, today }: DateRange,
): CalendarDate | null {
  const date = reader.readDate(field);
  if (date !== null && isFutureDate(date, today)) {
    reader.reportProblem('future_date', field);
  }
  if (date !== null && purchaseDate !== null && date < purchaseDate) {
    reader.reportProblem('date_before_purchase', field);
  }
  return date;
}

/** A sale or removal without its amount or date goes to review, with its cells in the notes. */
function describeIncompleteDisposal(reader: RowReader): AssetDetails {
  const notes = DISPOSAL_FIELDS.flatMap((field) => reader.describeCell(field) ?? []).join('\n');
  return { status: 'pending_review', notes };
}

/** Homebox writes a price of 0, and sometimes a date, for an item that was never sold. */
function hasSaleCells({ format, readAmount, readText }: RowReader): boolean {
  return (
    Boolean(readAmount('saleTotal')) ||
    readText('buyerNote') !== null ||
    (format !== 'homebox' && readText('saleDate') !== null)
  );
}

function readSale(reader: RowReader, dateRange: DateRange): AssetDetails {
  const saleTotalMinor = reader.readAmount('saleTotal');
  const saleDate = readDisposalDate(reader, 'saleDate', dateRange);
  const hasAmount = reader.format === 'homebox' ? Boolean(saleTotalMinor) : saleTotalMinor !== null;
  return hasAmount && saleDate !== null
    ? { status: 'sold', saleTotalMinor, saleDate, buyerNote: reader.readText('buyerNote') }
    : describeIncompleteDisposal(reader);
}

function readStatus(reader: RowReader, dateRange: DateRange): AssetDetails {
  const status = reader.readLabel('status', STATUS_LABELS);
  if (status === 'active' || status === 'pending_review' || status === 'discarded') {
    return { status };
  }
  const removalReason =
    reader.readLabel('removalReason', REMOVAL_REASON_LABELS) ??
    reader.readLabel('status', REMOVAL_REASON_LABELS);
  if (status === 'removed' || removalReason !== null) {
    const removalDate = readDisposalDate(reader, 'removalDate', dateRange);
    return removalReason !== null && removalDate !== null
      ? { status: 'removed', removalReason, removalDate }
      : describeIncompleteDisposal(reader);
  }
  return status === 'sold' || hasSaleCells(reader) ? readSale(reader, dateRange) : {};
}

/** Returns a status together with the fields that the database requires for it. */
export function readStatusFields(reader: RowReader, dateRange: DateRange): AssetDetails {
  return {
    reviewReason: reader.readLabel('reviewReason', REVIEW_REASON_LABELS),
    ...readStatus(reader, dateRange),
  };
}
