import type { Mutation, ValidationErrorCode } from '@inventory/core';
import type { RejectedMutation } from '../../database/rejectionRepository';

const REASON_BY_ERROR_CODE: Record<ValidationErrorCode, string> = {
  invalid_field: 'One of the details wasn’t accepted.',
  duplicate_id: 'It had already been added.',
  asset_not_found: 'The item has been deleted.',
  purchase_not_found: 'The purchase has been deleted.',
  asset_not_active: 'It was already sold or removed on another device.',
  missing_price: 'The item needs a price first.',
  missing_date: 'The item needs a purchase date first.',
  date_in_future: 'Its date is in the future. Check the date on this phone.',
  date_before_purchase: 'An item can’t leave your inventory before the day you bought it.',
  quantity_exceeded: 'You no longer have that many.',
  currency_mismatch: 'The item’s currency was changed on another device.',
  too_many_attachments: 'There’s no room for more photos or receipts on it.',
};

function describeItems({ mutation, assetName }: RejectedMutation): string {
  if ('assetIds' in mutation && mutation.assetIds.length > 1) {
    return `${mutation.assetIds.length} items`;
  }
  const name = assetName === null ? 'an item' : `“${assetName}”`;
  const otherAssetCount = mutation.type === 'createPurchase' ? mutation.assets.length - 1 : 0;
  return otherAssetCount > 0 ? `${name} and ${otherAssetCount} more` : name;
}

function describeChange(mutation: Mutation, items: string): string {
  switch (mutation.type) {
    case 'createPurchase':
      return `add ${items}`;
    case 'updatePurchase':
    case 'updateAssets':
      return `save your changes to ${items}`;
    case 'deleteAssets':
      return `delete ${items}`;
    case 'reviewAssets':
      return `save your review of ${items}`;
    case 'sellAsset':
      return `mark ${items} as sold`;
    case 'removeAsset':
      return `mark ${items} as ${mutation.removalReason}`;
    case 'restoreAsset':
      return `put ${items} back in your inventory`;
    case 'recordMarketPrice':
      return `save the market price of ${items}`;
    case 'addAttachment':
      return `add a ${mutation.attachment.kind} to ${items}`;
    case 'deleteAttachment':
      return `remove a ${mutation.attachment.kind} from ${items}`;
    case 'updateSettings':
      return 'save your settings';
  }
}

/** Returns the user's text for what was not saved, and why. */
export function describeRejection(rejectedMutation: RejectedMutation): string {
  const { mutation, rejection } = rejectedMutation;
  const change = describeChange(mutation, describeItems(rejectedMutation));
  return `Couldn’t ${change}. ${REASON_BY_ERROR_CODE[rejection.code]}`;
}
