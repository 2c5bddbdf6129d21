import { CATEGORY_LABELS } from '../categories/category';
import type { CalendarDate } from '../dates';
import {
  getDisposalDate,
  isAcceptedAsset,
  isRemovedAsset,
  type Asset,
  type PricedAsset,
  type RemovalReason,
  type RemovedAsset,
} from '../inventory';
import { createNameKey } from '../text';
import type { ExportScope } from './exportApi';

export function getScopeLabel(scope: ExportScope): string {
  switch (scope.type) {
    case 'all':
      return 'Everything';
    case 'losses':
      return 'Stolen, lost or damaged';
    case 'selection':
      return 'Selection';
    case 'room':
      return scope.room;
    case 'category':
      return CATEGORY_LABELS[scope.category];
  }
}

export function isLossReason(reason: RemovalReason | null): boolean {
  return reason === 'stolen' || reason === 'lost' || reason === 'damaged';
}

function isLostAsset(asset: Asset): asset is RemovedAsset {
  return isRemovedAsset(asset) && isLossReason(asset.removalReason);
}

/** Returns the removal date of each stolen, lost or damaged asset, the latest first. */
export function listLossDates(assets: readonly Asset[]): CalendarDate[] {
  const lossDates = assets.filter(isLostAsset).map(({ removalDate }) => removalDate);
  return lossDates.sort().reverse();
}

/** Returns null when no asset is marked as stolen, lost or damaged. */
export function findLatestLossDate(assets: readonly Asset[]): CalendarDate | null {
  return listLossDates(assets)[0] ?? null;
}

/** An asset that was lost on `date` counts as owned, because it is what the claim is for. */
function isOwnedOnDate(asset: PricedAsset, date: CalendarDate): boolean {
  const disposalDate = getDisposalDate(asset);
  if (asset.purchaseDate > date) {
    return false;
  }
  if (disposalDate === date) {
    return isLostAsset(asset);
  }
  return disposalDate === null || disposalDate > date;
}

function createScopePredicate(scope: ExportScope): (asset: Asset) => boolean {
  switch (scope.type) {
    case 'all':
      return () => true;
    case 'losses':
      return isLostAsset;
    case 'category':
      return ({ category }) => category === scope.category;
    case 'room': {
      const roomKey = createNameKey(scope.room);
      return ({ room }) => room !== null && createNameKey(room) === roomKey;
    }
    case 'selection': {
      const assetIds = new Set(scope.assetIds);
      return ({ id }) => assetIds.has(id);
    }
  }
}

/** Returns the assets in `scope` that are or were in the inventory, on any date. */
export function listScopeAssets(assets: readonly Asset[], scope: ExportScope): PricedAsset[] {
  return assets.filter(isAcceptedAsset).filter(createScopePredicate(scope));
}

/**
 * Returns the assets in `scope` that were owned on `date`. A claim is for one incident, so the
 * `losses` scope selects only the assets that were lost on `date`.
 */
export function selectExportAssets(
  assets: readonly Asset[],
  scope: ExportScope,
  date: CalendarDate,
): PricedAsset[] {
  return listScopeAssets(assets, scope).filter((asset) =>
    scope.type === 'losses' ? asset.removalDate === date : isOwnedOnDate(asset, date),
  );
}
