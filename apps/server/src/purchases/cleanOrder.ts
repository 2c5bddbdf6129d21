import {
  isCalendarDate,
  MAX_AMOUNT_MINOR,
  MAX_NAME_LENGTH,
  MAX_QUANTITY,
  MIN_CALENDAR_DATE,
  type CalendarDate,
} from '@inventory/core';
import type { AssetDetails, IncomingItem, IncomingOrder } from './incomingOrder';
import { createOrderKey } from './orderKeys';
import { cleanLine, cleanLongText, cleanShortText, shortenText } from './storableText';

const DEFAULT_ITEM_NAME = 'Unnamed item';

/** An order whose values all satisfy the database's constraints. */
export type CleanOrder = IncomingOrder & { orderKey: string };

function cleanAmount(amountMinor: number | null): number | null {
  const isInRange = amountMinor !== null && amountMinor >= 0 && amountMinor <= MAX_AMOUNT_MINOR;
  return isInRange ? Math.round(amountMinor) : null;
}

function cleanDate(date: CalendarDate | null, maxDate: CalendarDate): CalendarDate | null {
  const isInRange = date !== null && date >= MIN_CALENDAR_DATE && date <= maxDate;
  return isInRange && isCalendarDate(date) ? date : null;
}

function cleanQuantity(quantity: number): number {
  return quantity >= 1 ? Math.min(Math.round(quantity), MAX_QUANTITY) : 1;
}

function cleanDetails({ details = {}, ...item }: IncomingItem, addedNotes: string[]): AssetDetails {
  return {
    ...details,
    brand: cleanShortText(details.brand ?? item.brand),
    modelNumber: cleanShortText(details.modelNumber ?? item.modelNumber),
    serialNumber: cleanShortText(details.serialNumber ?? item.serialNumber),
    room: cleanShortText(details.room),
    buyerNote: cleanLongText(details.buyerNote),
    notes: cleanLongText([details.notes, ...addedNotes].join('\n')),
  };
}

/** A name or quantity that cannot be stored as it is goes into the notes. */
function cleanItem(item: IncomingItem): IncomingItem {
  const fullName = cleanLine(item.name) || DEFAULT_ITEM_NAME;
  const name = shortenText(fullName, MAX_NAME_LENGTH);
  const quantity = cleanQuantity(item.quantity);
  const isQuantityChanged = quantity !== item.quantity;
  const addedNotes = [
    ...(isQuantityChanged ? [`Quantity on the order: ${item.quantity}`] : []),
    ...(name === fullName ? [] : [fullName]),
  ];
  return {
    ...item,
    name,
    quantity,
    unitPriceMinor: cleanAmount(item.unitPriceMinor),
    details: cleanDetails(item, addedNotes),
    ...(isQuantityChanged && { confidence: 0, reviewReason: 'low_confidence' }),
  };
}

/** An amount or date that is out of range becomes null, which sends its item to review. */
export function cleanOrder(order: IncomingOrder, maxDate: CalendarDate): CleanOrder {
  return {
    // From the original values, because `maxDate` changes between two copies of an order.
    orderKey: createOrderKey(order),
    merchant: cleanShortText(order.merchant),
    orderDate: cleanDate(order.orderDate, maxDate),
    transactionId: cleanShortText(order.transactionId),
    currency: order.currency,
    totalMinor: cleanAmount(order.totalMinor),
    items: order.items.map(cleanItem),
  };
}
