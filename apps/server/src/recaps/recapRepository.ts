import type { Recap } from '@inventory/core';
import { sql } from 'kysely';
import { readRows } from '../sync/readRows';
import type { UserScope } from '../sync/userTransaction';

export async function findLatestRecap(userScope: UserScope): Promise<Recap | undefined> {
  const isLatest = sql<boolean>`
    week_start = (SELECT max(week_start) FROM recaps WHERE user_id = ${userScope.userId})
  `;
  const [recap] = await readRows(userScope, 'recaps', isLatest);
  return recap;
}
