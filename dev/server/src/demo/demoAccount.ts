import type { Account } from '@inventory/core';
import { loadAccount } from '@inventory/server/accounts/accountService';
import { generateForwardingAlias } from '@inventory/server/accounts/forwardingAlias';
import { getUserDate } from '@inventory/server/accounts/userDate';
import { findOrInsertUser, getUser, updateUser } from '@inventory/server/accounts/userRepository';
import { hashPassword } from '@inventory/server/auth/passwordHash';
import type { Dependencies } from '@inventory/server/dependencies';
import { runUserTransaction, type UserTransaction } from '@inventory/server/sync/userTransaction';
import { writeRowChanges } from '@inventory/server/sync/writeRowChanges';
import type { DemoOrder } from './demoOrder';
import { writeDemoRecaps } from './demoRecaps';
import { writeDemoReceipts } from './demoReceipts';
import { createDemoRows } from './demoRows';

const DEMO_EMAIL = 'demo@example.com';
export const DEMO_PASSWORD = 'demo-password';
const DEMO_GMAIL_THREAD_ID = '18c2f4a9d07b3e51';

/** Adds `orders`, by default the demo's, to the user of `transaction`, dated relative to `now`. */
export async function writeDemoInventory(
  transaction: UserTransaction,
  now: Date,
  orders?: DemoOrder[],
): Promise<void> {
  const { database, user } = transaction;
  await writeRowChanges(transaction, { upserts: createDemoRows(getUserDate(user, now), orders) });
  await database
    .updateTable('purchases')
    .set({ gmailMailboxAddress: user.email, gmailThreadId: DEMO_GMAIL_THREAD_ID })
    .where('userId', '=', user.id)
    .where('syncVersion', '=', transaction.syncVersion)
    .where('source', '=', 'gmail')
    .execute();
}

/** Leaves an account that was seeded earlier, and the edits made to it, unchanged. */
export async function seedDemoAccount(dependencies: Dependencies): Promise<Account> {
  const { database, clock } = dependencies;
  const userId = await findOrInsertUser(database, {
    email: DEMO_EMAIL,
    homeCurrency: 'USD',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    forwardingAlias: generateForwardingAlias(),
    createdAt: clock.getNow().toISOString(),
  });
  const { syncVersion } = await getUser(database, userId);
  if (syncVersion === 0) {
    const passwordHash = await hashPassword(DEMO_PASSWORD);
    await runUserTransaction(database, userId, async (transaction) => {
      await updateUser(transaction, { passwordHash });
      await writeDemoInventory(transaction, clock.getNow());
    });
    await writeDemoReceipts(dependencies, userId);
    await writeDemoRecaps(dependencies, userId);
  }
  return loadAccount(dependencies, userId);
}
