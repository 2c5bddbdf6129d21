import type { Timestamp } from '@inventory/core';
import type { User } from '../accounts/userRepository';
import type { Database } from '../database/database';
import type { CheckpointTables } from './checkpointTables';

export type DueUser = Pick<
  User,
  'id' | 'syncVersion' | 'timeZone' | 'homeCurrency' | 'recapWeekday'
> & {
  /** The `syncVersion` of the user's checkpoint. */
  processedSyncVersion: number | null;
};

type DueUserQuery = { jobName: string; now: Timestamp; afterUserId: string; limit: number };

/** Returns users in ID order. One who has no checkpoint for `jobName` is due. */
export function listDueUsers(
  database: Database,
  { jobName, now, afterUserId, limit }: DueUserQuery,
): Promise<DueUser[]> {
  return database
    .selectFrom('users')
    .leftJoin('checkpoints', (join) => join.onRef('userId', '=', 'id').on('jobName', '=', jobName))
    .select(['id', 'users.syncVersion', 'timeZone', 'homeCurrency', 'recapWeekday'])
    .select('checkpoints.syncVersion as processedSyncVersion')
    .where('id', '>', afterUserId)
    .where((expression) =>
      expression.or([
        expression('userId', 'is', null),
        expression('checkpoints.syncVersion', '<', expression.ref('users.syncVersion')),
        expression('nextRunAt', '<=', now),
      ]),
    )
    .orderBy('id')
    .limit(limit)
    .execute();
}

export async function saveCheckpoint(
  database: Database,
  checkpoint: CheckpointTables['checkpoints'],
): Promise<void> {
  await database
    .insertInto('checkpoints')
    .values(checkpoint)
    .onConflict((conflict) => conflict.columns(['userId', 'jobName']).doUpdateSet(checkpoint))
    .execute();
}
