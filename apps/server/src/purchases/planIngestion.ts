import type { CleanOrder } from './cleanOrder';
import type { IngestionState } from './ingestionState';
import { createKeyIndex } from './keyIndex';
import { planOrder, type OrderPlan, type PlanningOptions } from './planOrder';

export type IngestionPlan = { orderPlans: OrderPlan[]; addedItemKeys: string[] };

/** Decides what each order adds. It does no I/O and changes none of its arguments. */
export function planIngestion(
  orders: readonly CleanOrder[],
  state: IngestionState,
  options: PlanningOptions,
): IngestionPlan {
  const keyIndex = createKeyIndex(state);
  const context = { ...options, state, keyIndex };
  const orderPlans: OrderPlan[] = [];
  for (const order of orders) {
    const orderPlan = planOrder(order, context);
    orderPlans.push(orderPlan);
    if (orderPlan.knownOrder) {
      keyIndex.addOrder(orderPlan.knownOrder);
    }
  }
  return { orderPlans, addedItemKeys: keyIndex.listAddedItemKeys() };
}
