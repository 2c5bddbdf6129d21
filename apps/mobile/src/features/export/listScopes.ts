import {
  CATEGORIES,
  findLatestLossDate,
  isAcceptedAsset,
  type Asset,
  type ExportScope,
} from '@inventory/core';
import { rankEntries } from '../assetForm/suggestions';

/** Returns the scopes that have an asset on some date, apart from a selection. */
export function listScopes(allAssets: readonly Asset[]): ExportScope[] {
  const assets = allAssets.filter(isAcceptedAsset);
  const usedCategories = new Set(assets.map(({ category }) => category));
  const categories = CATEGORIES.filter((category) => usedCategories.has(category));
  const rooms = rankEntries(assets.map(({ room }) => room));
  const lossScopes: ExportScope[] = findLatestLossDate(assets) ? [{ type: 'losses' }] : [];
  return [
    { type: 'all' },
    ...lossScopes,
    ...rooms.map((room): ExportScope => ({ type: 'room', room })),
    ...categories.map((category): ExportScope => ({ type: 'category', category })),
  ];
}
