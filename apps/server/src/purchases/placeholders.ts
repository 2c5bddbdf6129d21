import { MAX_NAME_LENGTH, type Asset } from '@inventory/core';
import type { IncomingItem, IncomingOrder } from './incomingOrder';
import { shortenText } from './storableText';

/** Returns the item for the one review card of an order that has no readable items. */
export function createPlaceholderItem({
  merchant,
  transactionId,
  totalMinor,
}: Omit<IncomingOrder, 'items'>): IncomingItem {
  const title = merchant === null ? 'Order' : `${merchant} order`;
  return {
    name: shortenText(`${title} ${transactionId ?? ''}`.trim(), MAX_NAME_LENGTH),
    category: 'other',
    unitPriceMinor: totalMinor,
    quantity: 1,
    isPhysical: true,
    confidence: 0,
    reviewReason: 'missing_items',
  };
}

/** Gives `asset` the card's row, so that the photos and text that the user added to it remain. */
export function replacePlaceholder(placeholder: Asset, asset: Asset): Asset {
  return {
    ...asset,
    id: placeholder.id,
    notes: placeholder.notes ?? asset.notes,
    room: placeholder.room ?? asset.room,
    brand: placeholder.brand ?? asset.brand,
    modelNumber: placeholder.modelNumber ?? asset.modelNumber,
    serialNumber: placeholder.serialNumber ?? asset.serialNumber,
    condition: placeholder.condition ?? asset.condition,
    warrantyEndDate: placeholder.warrantyEndDate ?? asset.warrantyEndDate,
    ...(placeholder.currency === asset.currency && {
      replacementCostMinor: placeholder.replacementCostMinor ?? asset.replacementCostMinor,
      manualValueMinor: placeholder.manualValueMinor ?? asset.manualValueMinor,
    }),
  };
}
