import { randomUUID } from 'node:crypto';
import {
  addDays,
  ASSET_DEFAULTS,
  createSnapshot,
  type Asset,
  type CalendarDate,
  type Purchase,
  type SyncedRows,
} from '@inventory/core';
import type { DemoItem, DemoOrder } from './demoOrder';
import { ELECTRONICS_ORDERS } from './orders/electronicsOrders';
import { HISTORY_ORDERS } from './orders/historyOrders';
import { HOUSEHOLD_ORDERS } from './orders/householdOrders';
import { PERSONAL_ORDERS } from './orders/personalOrders';
import { REVIEW_ORDERS } from './orders/reviewOrders';

const DEMO_ORDERS = [
  ...ELECTRONICS_ORDERS,
  ...HOUSEHOLD_ORDERS,
  ...PERSONAL_ORDERS,
  ...HISTORY_ORDERS,
  ...REVIEW_ORDERS,
];

/** The age of every market price and manual value. */
const OVERRIDE_AGE_DAYS = 3;

function createPurchase(order: DemoOrder, today: CalendarDate): Purchase {
  const { merchant, source, transactionId = null, currency = 'USD' } = order;
  const orderDate = addDays(today, -order.daysAgo);
  const totalMinor = order.items.reduce(
    (sumMinor, { unitPriceMinor, quantity = 1 }) => sumMinor + (unitPriceMinor ?? 0) * quantity,
    0,
  );
  return {
    id: randomUUID(),
    source,
    merchant,
    orderDate,
    transactionId,
    currency,
    totalMinor: totalMinor > 0 ? totalMinor : null,
    gmailUrl: null,
    createdAt: new Date(orderDate).toISOString(),
  };
}

function getDisposalFields({ sale, removal }: DemoItem, today: CalendarDate): Partial<Asset> {
  if (sale) {
    return {
      status: 'sold',
      saleTotalMinor: sale.totalMinor,
      saleDate: addDays(today, -sale.daysAgo),
    };
  }
  if (removal) {
    return {
      status: 'removed',
      removalReason: removal.reason,
      removalDate: addDays(today, -removal.daysAgo),
    };
  }
  return {};
}

function createAsset(item: DemoItem, purchase: Purchase, today: CalendarDate): Asset {
  const { warrantyDays, sale, removal, ...fields } = item;
  const { currency, orderDate, createdAt } = purchase;
  const hasMarketPrice = item.marketPriceMinor !== undefined;
  return {
    ...ASSET_DEFAULTS,
    id: randomUUID(),
    purchaseId: purchase.id,
    currency,
    purchaseDate: orderDate,
    createdAt,
    status: item.reviewReason ? 'pending_review' : 'active',
    warrantyEndDate: orderDate && warrantyDays ? addDays(orderDate, warrantyDays) : null,
    marketPriceDate: hasMarketPrice ? addDays(today, -OVERRIDE_AGE_DAYS) : null,
    marketPriceSource: hasMarketPrice ? 'user' : null,
    ...fields,
    ...getDisposalFields(item, today),
  };
}

export function createDemoRows(
  today: CalendarDate,
  orders = DEMO_ORDERS,
): Pick<SyncedRows, 'purchases' | 'assets' | 'snapshots'> {
  const purchases: Purchase[] = [];
  const assets: Asset[] = [];
  for (const order of orders) {
    const { room = null, items } = order;
    const purchase = createPurchase(order, today);
    purchases.push(purchase);
    assets.push(...items.map((item) => createAsset({ room, ...item }, purchase, today)));
  }
  const snapshots = assets
    .filter((asset) => asset.marketPriceMinor !== null || asset.manualValueMinor !== null)
    .map((asset) => createSnapshot(asset.id, addDays(today, -OVERRIDE_AGE_DAYS), asset));
  return { purchases, assets, snapshots };
}
