import { addDays } from '@inventory/core';
import { getUserDate } from '@inventory/server/accounts/userDate';
import { getUser } from '@inventory/server/accounts/userRepository';
import type { Dependencies } from '@inventory/server/dependencies';
import { updateRecaps } from '@inventory/server/recaps/recapService';

const RECAP_HISTORY_DAYS = 56;

/** Gives the user the recaps that they would have after eight weeks of use. */
export async function writeDemoRecaps(dependencies: Dependencies, userId: string): Promise<void> {
  const user = await getUser(dependencies.database, userId);
  const today = getUserDate(user, dependencies.clock.getNow());
  await updateRecaps(dependencies, user, addDays(today, -RECAP_HISTORY_DAYS));
  await updateRecaps(dependencies, user, today);
}
