import {
  calculateAmountPaid,
  calculateAssetValue,
  calculateProofCoverage,
  calculateReplacementCost,
  CATEGORY_LABELS,
  compareText,
  createNameKey,
  groupBy,
  hasProof,
  sumMoney,
  type Attachment,
  type CalendarDate,
  type CurrencyConversion,
  type ExportGrouping,
  type MoneyTotal,
  type ProofSources,
  type Purchase,
} from '@inventory/core';
import { DateTime } from 'luxon';
import { listScopedEntries, NAME_COLLATOR, type ExportEntry } from './exportEntries';
import type { ExportTask } from './exportTask';

const NO_ROOM_TITLE = 'No room';

export type Age = { years: number; months: number };

export type ClaimItem = ExportEntry & {
  /** From 1, and equal in the report and the worksheet of one request. */
  itemNumber: number;
  age: Age;
  photo: Attachment | undefined;
  hasProof: boolean;
};

export type ClaimTotals = {
  itemCount: number;
  provenItemCount: number;
  paid: MoneyTotal;
  replacement: MoneyTotal;
  estimate: MoneyTotal;
};

export type ClaimGroup = { title: string; items: ClaimItem[]; totals: ClaimTotals };

export type ClaimReceipt = {
  receiptNumber: number;
  attachment: Attachment;
  purchase: Purchase;
  items: ClaimItem[];
};

/** The content that the PDF report and the XLSX worksheet share. */
export type Claim = Pick<ExportTask, 'request' | 'email' | 'today' | 'conversion'> & {
  /** The date of loss, or today. */
  date: CalendarDate;
  groups: ClaimGroup[];
  items: ClaimItem[];
  receipts: ClaimReceipt[];
  totals: ClaimTotals;
  proofPercent: number;
};

type EntryGroup = { title: string; entries: ExportEntry[] };

function calculateAge(purchaseDate: CalendarDate, date: CalendarDate): Age {
  const start = DateTime.fromISO(purchaseDate, { zone: 'utc' });
  const end = DateTime.fromISO(date, { zone: 'utc' });
  const { years, months } = end.diff(start, ['years', 'months', 'days']);
  return { years, months };
}

/** Returns the groups in alphabetical order, followed by the entries that have no room. */
function groupEntries(entries: ExportEntry[], grouping: ExportGrouping): EntryGroup[] {
  const getTitle = ({ asset }: ExportEntry): string | null =>
    grouping === 'room' ? asset.room : CATEGORY_LABELS[asset.category];

  const groups = Array.from(
    groupBy(entries, (entry) => createNameKey(getTitle(entry) ?? NO_ROOM_TITLE)).values(),
    (group) => ({ title: group.map(getTitle)[0] ?? NO_ROOM_TITLE, entries: group }),
  );
  return groups.sort(
    (first, second) =>
      Number(first.title === NO_ROOM_TITLE) - Number(second.title === NO_ROOM_TITLE) ||
      NAME_COLLATOR.compare(first.title, second.title),
  );
}

function calculateTotals(
  items: ClaimItem[],
  date: CalendarDate,
  conversion: CurrencyConversion,
): ClaimTotals {
  const assets = items.map(({ asset }) => asset);
  return {
    itemCount: items.length,
    provenItemCount: items.filter((item) => item.hasProof).length,
    paid: sumMoney(assets, calculateAmountPaid, conversion),
    replacement: sumMoney(assets, calculateReplacementCost, conversion),
    estimate: sumMoney(
      assets,
      (asset) => calculateAssetValue(asset, date).totalValueMinor,
      conversion,
    ),
  };
}

/** Numbers the receipts in the order in which the items first refer to them. */
function listReceipts(claimItems: ClaimItem[], sources: ProofSources): ClaimReceipt[] {
  return [...groupBy(claimItems, ({ purchase }) => purchase)]
    .flatMap(([purchase, items]) => {
      const attachments = sources.attachmentsByParentId.get(purchase.id) ?? [];
      return attachments.map((attachment) => ({ attachment, purchase, items }));
    })
    .map((receipt, index) => ({ ...receipt, receiptNumber: index + 1 }));
}

function createProofSources({ rows }: ExportTask): ProofSources {
  const attachments = rows.attachments.toSorted(
    (first, second) =>
      compareText(first.createdAt, second.createdAt) || compareText(first.id, second.id),
  );
  return {
    purchaseById: new Map(rows.purchases.map((purchase) => [purchase.id, purchase])),
    attachmentsByParentId: groupBy(attachments, ({ parentId }) => parentId),
  };
}

export function createClaim(task: ExportTask): Claim {
  const { request, email, today, conversion } = task;
  const date = request.lossDate ?? today;
  const sources = createProofSources(task);
  let itemCount = 0;

  function createGroup({ title, entries }: EntryGroup): ClaimGroup {
    const items = entries.map(({ asset, purchase }, index) => ({
      asset,
      purchase,
      itemNumber: itemCount + index + 1,
      age: calculateAge(asset.purchaseDate, date),
      photo: sources.attachmentsByParentId.get(asset.id)?.[0],
      hasProof: hasProof(asset, sources),
    }));
    itemCount += items.length;
    return { title, items, totals: calculateTotals(items, date, conversion) };
  }

  const groups = groupEntries(listScopedEntries(task), request.grouping).map(createGroup);
  const items = groups.flatMap((group) => group.items);
  const assets = items.map(({ asset }) => asset);
  return {
    request,
    email,
    today,
    conversion,
    date,
    groups,
    items,
    receipts: listReceipts(items, sources),
    totals: calculateTotals(items, date, conversion),
    proofPercent: calculateProofCoverage(assets, sources, conversion).percent,
  };
}
