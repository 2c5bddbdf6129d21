import type { Attachment, PricedAsset, Purchase } from '../inventory';
import { sumMoney, type CurrencyConversion } from '../totals';

const MAX_INCOMPLETE_PERCENT = 99;

export type ProofSources = {
  purchaseById: ReadonlyMap<string, Purchase>;
  attachmentsByParentId: ReadonlyMap<string, readonly Attachment[]>;
};

export type ProofCoverage = {
  /** An integer, which is 100 only when every asset has proof. */
  percent: number;
  assetsWithoutProof: PricedAsset[];
};

/** Returns the cost to replace a quantity of 1. The price paid applies when none was entered. */
export function getUnitReplacementCost(asset: PricedAsset): number {
  return asset.replacementCostMinor ?? asset.unitPriceMinor;
}

export function calculateReplacementCost(asset: PricedAsset): number {
  return getUnitReplacementCost(asset) * asset.quantity;
}

/** Proof of purchase is a receipt or a transaction ID. A photo of the item is neither. */
export function hasProof({ purchaseId }: PricedAsset, sources: ProofSources): boolean {
  const receipts = sources.attachmentsByParentId.get(purchaseId) ?? [];
  return receipts.length > 0 || Boolean(sources.purchaseById.get(purchaseId)?.transactionId);
}

/**
 * Weights each asset by its replacement cost, which is the value that a claim asks for. When no
 * cost can be converted to the home currency, every asset has the same weight.
 */
export function calculateProofCoverage(
  assets: readonly PricedAsset[],
  sources: ProofSources,
  conversion: CurrencyConversion,
): ProofCoverage {
  const assetsWithoutProof = assets.filter((asset) => !hasProof(asset, sources));
  if (assetsWithoutProof.length === 0) {
    return { percent: 100, assetsWithoutProof };
  }
  const totalMinor = sumMoney(assets, calculateReplacementCost, conversion).amountMinor;
  const unprovenTotal = sumMoney(assetsWithoutProof, calculateReplacementCost, conversion);
  const unprovenFraction =
    totalMinor > 0
      ? unprovenTotal.amountMinor / totalMinor
      : assetsWithoutProof.length / assets.length;
  const percent = Math.min(Math.round((1 - unprovenFraction) * 100), MAX_INCOMPLETE_PERCENT);
  return { percent, assetsWithoutProof };
}
