import { randomUUID } from 'node:crypto';
import { hasSimilarPayment, type Asset, type Purchase, type Timestamp } from '@inventory/core';
import type { CleanOrder } from './cleanOrder';
import {
  listAddedAssets,
  type IncomingItem,
  type ItemResult,
  type OrderBatch,
  type OrderResult,
} from './incomingOrder';
import type { IngestionState } from './ingestionState';
import {
  applyCategoryCorrection,
  createAsset,
  findSkipReason,
  type PriceFilter,
} from './itemRules';
import type { KeyIndex } from './keyIndex';
import { createComparisonKey, hasItemKeys, hasShortId } from './orderKeys';
import { createPlaceholderItem, replacePlaceholder } from './placeholders';
import type { KnownOrder } from './purchaseTables';
import { applyReversal } from './reversalRules';

export type PlanningOptions = PriceFilter &
  Pick<OrderBatch, 'source' | 'importId'> & { createdAt: Timestamp };

type PlanningContext = PlanningOptions & { state: IngestionState; keyIndex: KeyIndex };

/** The result of one order and the rows to write for it, besides the assets in `result`. */
export type OrderPlan = {
  result: OrderResult;
  /** The order's new or existing purchase. Absent when every item of a new order is skipped. */
  purchaseId?: string;
  newPurchase?: Purchase;
  knownOrder?: KnownOrder;
  discardedPlaceholder?: Asset;
  /** The earlier refunds and cancellations that send assets of the order to review. */
  reversalMatches?: { reversalId: string; assets: Asset[] }[];
};

function listItems(order: CleanOrder): IncomingItem[] {
  return order.items.length > 0 ? order.items : [createPlaceholderItem(order)];
}

function createPurchase(order: CleanOrder, { source, createdAt }: PlanningContext): Purchase {
  const { orderKey, items, ...fields } = order;
  return { id: randomUUID(), source, gmailUrl: null, createdAt, ...fields };
}

function planItems(
  order: CleanOrder,
  context: PlanningContext,
  convertToAsset: (item: IncomingItem) => Asset,
): OrderResult {
  return listItems(order).map((item): ItemResult => {
    const skipReason = findSkipReason(item, order.currency, context);
    if (skipReason) {
      return { outcome: skipReason };
    }
    if (item.itemKey !== undefined && !context.keyIndex.addItemKey(item.itemKey)) {
      return { outcome: 'already_imported' };
    }
    const asset = convertToAsset(applyCategoryCorrection(item, context.state.categoryByNameKey));
    return { outcome: 'added', asset };
  });
}

function mapAssets(result: OrderResult, mapAsset: (asset: Asset) => Asset): OrderResult {
  return result.map((itemResult) =>
    itemResult.outcome === 'added'
      ? { ...itemResult, asset: mapAsset(itemResult.asset) }
      : itemResult,
  );
}

function createKnownOrder(
  order: CleanOrder,
  purchase: Purchase,
  result: OrderResult,
  importId: string | null = null,
): KnownOrder {
  const assetIds = result.map((item) => (item.outcome === 'added' ? item.asset.id : null));
  return {
    orderKey: order.orderKey,
    purchaseId: purchase.id,
    orderDate: purchase.orderDate,
    hasShortId: hasShortId(order),
    items: order.items.map(({ name }, index) => ({
      nameKey: createComparisonKey(name),
      assetId: assetIds[index] ?? null,
    })),
    hasItemKeys: hasItemKeys(order),
    placeholderAssetId: order.items.length === 0 ? (assetIds[0] ?? null) : null,
    importId,
    itemsImportId: importId,
  };
}

/** A Gmail import reads the newest message first, so a refund often precedes its order. */
function applyEarlierReversals(
  result: OrderResult,
  knownOrder: KnownOrder,
  { state }: PlanningContext,
): Pick<OrderPlan, 'result' | 'reversalMatches'> {
  const reversals = state.reversalsByOrderKey.get(knownOrder.orderKey);
  if (!reversals) {
    return { result };
  }
  const addedAssets = listAddedAssets(result);
  const reversalMatches = reversals
    .map((reversal) => ({
      reversalId: reversal.id,
      assets: applyReversal(reversal, knownOrder, addedAssets),
    }))
    .filter(({ assets }) => assets.length > 0);
  const reversedAssets = reversalMatches.flatMap(({ assets }) => assets);
  const reversedAssetById = new Map(reversedAssets.map((asset) => [asset.id, asset]));
  return {
    result: mapAssets(result, (asset) => reversedAssetById.get(asset.id) ?? asset),
    reversalMatches,
  };
}

function planNewOrder(order: CleanOrder, context: PlanningContext): OrderPlan {
  const purchase = createPurchase(order, context);
  // The rest of a partly imported order has the total of the first part, and is no duplicate of it.
  const isPossibleDuplicate =
    hasSimilarPayment(context.state.paymentIndex, order) && !context.keyIndex.hasOrder(order);
  const result = planItems(order, context, (item) =>
    createAsset(item, purchase, { isPossibleDuplicate }),
  );
  // No key is stored, so the order can be sent again after the minimum price is lowered.
  if (listAddedAssets(result).length === 0) {
    return { result };
  }
  const knownOrder = createKnownOrder(order, purchase, result, context.importId);
  return {
    purchaseId: purchase.id,
    newPurchase: purchase,
    knownOrder,
    ...applyEarlierReversals(result, knownOrder, context),
  };
}

function planPlaceholderReplacement(
  order: CleanOrder,
  placeholder: Asset,
  context: PlanningContext,
): OrderPlan {
  const purchase = {
    ...createPurchase(order, context),
    id: placeholder.purchaseId,
    orderDate: order.orderDate ?? placeholder.purchaseDate,
  };
  const isPossibleDuplicate = placeholder.reviewReason === 'possible_duplicate';
  const itemResults = planItems(order, context, (item) =>
    createAsset(item, purchase, { isPossibleDuplicate }),
  );
  const [firstAsset] = listAddedAssets(itemResults);
  const result = mapAssets(itemResults, (asset) =>
    asset === firstAsset ? replacePlaceholder(placeholder, asset) : asset,
  );
  const knownOrder = createKnownOrder(order, purchase, result, context.importId);
  return {
    ...applyEarlierReversals(result, knownOrder, context),
    purchaseId: purchase.id,
    knownOrder: { ...knownOrder, importId: null },
    discardedPlaceholder: firstAsset ? undefined : { ...placeholder, status: 'discarded' },
  };
}

function planCopy(
  order: CleanOrder,
  knownOrder: KnownOrder,
  { source }: PlanningContext,
): OrderPlan {
  const isEmailOfImportedOrder = source !== 'file_import' && knownOrder.importId !== null;
  return {
    result: listItems(order).map(() => ({ outcome: 'already_imported' })),
    purchaseId: knownOrder.purchaseId,
    // The email is not read again, so undoing the import must not delete its purchase.
    knownOrder: isEmailOfImportedOrder ? { ...knownOrder, importId: null } : undefined,
  };
}

/** Plans a new purchase, the items for a known order's review card, or nothing for a mere copy. */
export function planOrder(order: CleanOrder, context: PlanningContext): OrderPlan {
  const knownOrder = context.keyIndex.findOrder(order);
  if (!knownOrder) {
    return planNewOrder(order, context);
  }
  const { purchaseId, items } = knownOrder;
  const placeholder = context.state.placeholderByPurchaseId.get(purchaseId);
  // An exported CSV lists the review card itself, under the card's ID.
  const hasNewItems = order.items.some(({ itemKey }) => itemKey !== knownOrder.placeholderAssetId);
  if (placeholder && items.length === 0 && hasNewItems) {
    return planPlaceholderReplacement(order, placeholder, context);
  }
  return planCopy(order, knownOrder, context);
}
