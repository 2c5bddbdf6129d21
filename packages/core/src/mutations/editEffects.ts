import {
  createCategoryCorrection,
  createSnapshot,
  hasEqualOverrides,
  type Asset,
  type CategoryCorrection,
  type Snapshot,
} from '../inventory';
import type { RowChanges } from '../sync';
import { validateNotBeforePurchase, validateNotInFuture } from '../validation';
import { getAsset, getExistingAssets, validateCurrency, type EffectContext } from './effectContext';
import type { RecordMarketPrice, UpdateAssets } from './mutation';

const USER_AMOUNT_FIELDS = [
  'unitPriceMinor',
  'replacementCostMinor',
  'manualValueMinor',
  'saleTotalMinor',
] as const;

const NO_MARKET_PRICE = { marketPriceMinor: null, marketPriceDate: null, marketPriceSource: null };

/** An offline edit can be older than the latest snapshot, which must always equal the asset. */
function createLatestSnapshot(asset: Asset, { rows, editDate }: EffectContext): Snapshot {
  const latestDate = rows.snapshots
    .filter(({ assetId }) => assetId === asset.id)
    .reduce((maxDate, { date }) => (date > maxDate ? date : maxDate), editDate);
  return createSnapshot(asset.id, latestDate, asset);
}

function applyChanges(
  asset: Asset,
  changes: UpdateAssets['changes'],
  { maxDate }: EffectContext,
): Asset {
  const { purchaseDate, currency = asset.currency } = changes;
  if (purchaseDate) {
    validateNotInFuture('purchaseDate', purchaseDate, maxDate);
    if (asset.saleDate) {
      validateNotBeforePurchase('saleDate', asset.saleDate, purchaseDate);
    }
    if (asset.removalDate) {
      validateNotBeforePurchase('removalDate', asset.removalDate, purchaseDate);
    }
  }
  const hasUnchangedAmount = USER_AMOUNT_FIELDS.some(
    (field) => asset[field] !== null && !(field in changes),
  );
  if (hasUnchangedAmount) {
    validateCurrency(asset, currency);
  }
  return currency === asset.currency
    ? { ...asset, ...changes }
    : { ...asset, ...changes, ...NO_MARKET_PRICE };
}

export function updateAssets(
  { assetIds, changes }: UpdateAssets,
  context: EffectContext,
): RowChanges {
  const assets: Asset[] = [];
  const snapshots: Snapshot[] = [];
  const obsoleteSnapshotIds: string[] = [];
  const correctionById = new Map<string, CategoryCorrection>();

  for (const previousAsset of getExistingAssets(context.rows, assetIds)) {
    const asset = applyChanges(previousAsset, changes, context);
    assets.push(asset);
    if (asset.currency !== previousAsset.currency) {
      // Earlier snapshots hold amounts in the previous currency.
      const snapshot = createLatestSnapshot(asset, context);
      const obsoleteSnapshots = context.rows.snapshots.filter(
        ({ id, assetId }) => assetId === asset.id && id !== snapshot.id,
      );
      snapshots.push(snapshot);
      obsoleteSnapshotIds.push(...obsoleteSnapshots.map(({ id }) => id));
    } else if (!hasEqualOverrides(asset, previousAsset)) {
      snapshots.push(createLatestSnapshot(asset, context));
    }
    if (asset.category !== previousAsset.category) {
      const correction = createCategoryCorrection(asset.name, asset.category);
      correctionById.set(correction.id, correction);
    }
  }
  return {
    upserts: { assets, snapshots, categoryCorrections: [...correctionById.values()] },
    tombstones: { snapshots: obsoleteSnapshotIds },
  };
}

export function recordMarketPrice(
  { assetId, marketPrice }: RecordMarketPrice,
  context: EffectContext,
): RowChanges {
  const asset: Asset = { ...getAsset(context.rows, assetId), ...NO_MARKET_PRICE };
  if (marketPrice) {
    validateCurrency(asset, marketPrice.currency);
    asset.marketPriceMinor = marketPrice.amountMinor;
    asset.marketPriceDate = context.editDate;
    asset.marketPriceSource = 'user';
  }
  return { upserts: { assets: [asset], snapshots: [createLatestSnapshot(asset, context)] } };
}
