import { compareText, isPricedAsset, type Asset } from '@inventory/core';

export type Decision = 'accept' | 'discard';

/** Why a bulk decision leaves an asset in review. */
export type ExclusionReason = 'possible_return' | 'incomplete' | 'possible_duplicate';

export type BulkPlan = { assets: Asset[]; excludedCountByReason: Map<ExclusionReason, number> };

export function isPossibleReturn(asset: Asset): boolean {
  return asset.reviewReason === 'possible_return';
}

/** Return questions come first, then the newest purchases, with the assets of each adjacent. */
export function listReviewAssets(assets: readonly Asset[]): Asset[] {
  return assets
    .filter(({ status }) => status === 'pending_review')
    .sort(
      (first, second) =>
        Number(isPossibleReturn(second)) - Number(isPossibleReturn(first)) ||
        compareText(second.purchaseDate ?? '', first.purchaseDate ?? '') ||
        compareText(first.purchaseId, second.purchaseId) ||
        compareText(first.name, second.name),
    );
}

function findExclusionReason(asset: Asset, decision: Decision): ExclusionReason | null {
  if (isPossibleReturn(asset)) {
    return 'possible_return';
  }
  if (decision === 'discard') {
    return null;
  }
  if (!isPricedAsset(asset)) {
    return 'incomplete';
  }
  // Accepting a duplicate unseen would count one purchase twice.
  return asset.reviewReason === 'possible_duplicate' ? 'possible_duplicate' : null;
}

/** Separates the assets to which `decision` applies from those that need their own answer. */
export function planBulkDecision(reviewAssets: readonly Asset[], decision: Decision): BulkPlan {
  const plan: BulkPlan = { assets: [], excludedCountByReason: new Map() };
  for (const asset of reviewAssets) {
    const reason = findExclusionReason(asset, decision);
    if (reason === null) {
      plan.assets.push(asset);
    } else {
      plan.excludedCountByReason.set(reason, (plan.excludedCountByReason.get(reason) ?? 0) + 1);
    }
  }
  return plan;
}
