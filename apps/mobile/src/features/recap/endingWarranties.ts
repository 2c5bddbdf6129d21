import {
  addDays,
  countDaysBetween,
  isActiveAsset,
  type Asset,
  type CalendarDate,
  type PricedAsset,
} from '@inventory/core';

const WARRANTY_NOTICE_DAYS = 30;

type EndingWarranty = { asset: PricedAsset; endDate: CalendarDate; remainingDayCount: number };

/** Returns the warranties of active assets that end within 30 days, the earliest first. */
export function listEndingWarranties(
  assets: readonly Asset[],
  today: CalendarDate,
): EndingWarranty[] {
  const maxEndDate = addDays(today, WARRANTY_NOTICE_DAYS);
  const warranties: EndingWarranty[] = [];
  for (const asset of assets.filter(isActiveAsset)) {
    const endDate = asset.warrantyEndDate;
    if (endDate !== null && today <= endDate && endDate <= maxEndDate) {
      warranties.push({ asset, endDate, remainingDayCount: countDaysBetween(today, endDate) });
    }
  }
  return warranties.sort((first, second) => first.remainingDayCount - second.remainingDayCount);
}
