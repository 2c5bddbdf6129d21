import { createNameKey, type Category, type ExtractionResponse } from '@inventory/core';
import type { AssetDraft } from '../assetForm/assetFormValues';

/** What one visit to the camera has saved so far. `room` is that of the latest asset. */
export type CaptureProgress = { addedCount: number; room: string | null };

export function applyCategoryCorrections(
  response: ExtractionResponse,
  categoryByNameKey: ReadonlyMap<string, Category>,
): ExtractionResponse {
  const items = response.result.items.map((item) => ({
    ...item,
    category: categoryByNameKey.get(createNameKey(item.name)) ?? item.category,
  }));
  return { ...response, result: { ...response.result, items } };
}

/** Omits `suggestedPrice`: a price ends up on a claim, so only a printed one is filled in. */
export function createItemDraft(response: ExtractionResponse | null): AssetDraft {
  const item = response?.result.items[0];
  if (!item) {
    return {};
  }
  const { name, category, brand, modelNumber, serialNumber, unitPriceMinor } = item;
  const { currency } = response.result;
  return { name, category, brand, modelNumber, serialNumber, unitPriceMinor, currency };
}
