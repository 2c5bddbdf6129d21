import { writeDemoInventory } from '@inventory/dev-server/demo/demoAccount';
import { runUserTransaction } from '@inventory/server/sync/userTransaction';
import type { Scenario, ScenarioContext } from './scenario';

export async function seedInventory(
  { server, session }: ScenarioContext,
  { hasDemoInventory, orders }: Scenario,
): Promise<void> {
  const { database, clock } = server.dependencies;
  await runUserTransaction(database, session.account.userId, async (transaction) => {
    if (hasDemoInventory) {
      await writeDemoInventory(transaction, clock.getNow());
    }
    if (orders) {
      await writeDemoInventory(transaction, clock.getNow(), orders);
    }
  });
}
