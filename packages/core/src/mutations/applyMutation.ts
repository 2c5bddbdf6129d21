import type { Settings } from '../accounts';
import type { CalendarDate } from '../dates';
import type { RowChanges } from '../sync';
import { addAttachment, deleteAttachment } from './attachmentEffects';
import { deleteAssets } from './deleteEffects';
import { removeAsset, restoreAsset, sellAsset } from './disposalEffects';
import { recordMarketPrice, updateAssets } from './editEffects';
import type { Mutation } from './mutation';
import type { ScopedRows } from './mutationScope';
import { createPurchase, updatePurchase } from './purchaseEffects';
import { reviewAssets } from './reviewEffects';

export type MutationEffect = RowChanges & { settings?: Partial<Settings> };

/**
 * Returns the writes that `mutation` causes, or throws a ValidationError. The app and the server
 * both call it, so an offline edit shows the result that the server later stores.
 * @param rows - The rows that `getMutationScope(mutation)` identifies.
 * @param maxDate - The latest date that is not in the future: today in the app, and the day after
 * the user's today on the server.
 */
export function applyMutation(
  mutation: Mutation,
  rows: ScopedRows,
  maxDate: CalendarDate,
): MutationEffect {
  const editDate = mutation.localDate < maxDate ? mutation.localDate : maxDate;
  const context = { rows, createdAt: mutation.createdAt, editDate, maxDate };
  switch (mutation.type) {
    case 'createPurchase':
      return createPurchase(mutation, context);
    case 'updatePurchase':
      return updatePurchase(mutation, context);
    case 'updateAssets':
      return updateAssets(mutation, context);
    case 'deleteAssets':
      return deleteAssets(mutation.assetIds, rows);
    case 'reviewAssets':
      return reviewAssets(mutation, context);
    case 'sellAsset':
      return sellAsset(mutation, context);
    case 'removeAsset':
      return removeAsset(mutation, context);
    case 'restoreAsset':
      return restoreAsset(mutation, context);
    case 'recordMarketPrice':
      return recordMarketPrice(mutation, context);
    case 'addAttachment':
      return addAttachment(mutation, context);
    case 'deleteAttachment':
      return deleteAttachment(mutation);
    case 'updateSettings':
      return { settings: mutation.changes };
  }
}
