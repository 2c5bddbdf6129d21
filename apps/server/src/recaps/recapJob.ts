import { getNextRecapDate } from '@inventory/core';
import { getUserDate, getUserDayStart } from '../accounts/userDate';
import { createCheckpointedJob } from '../checkpoints/checkpointedJob';
import { updateRecaps } from './recapService';

/** Runs for a user when their recap day starts in their time zone, and after their data changes. */
export const recapJob = createCheckpointedJob({
  name: 'recap',
  schedule: { pattern: '* * * * *' },
  async processUser(dependencies, user) {
    const today = getUserDate(user, dependencies.clock.getNow());
    await updateRecaps(dependencies, user, today);
    const nextRecapDate = getNextRecapDate(today, user.recapWeekday);
    return {
      syncVersion: user.syncVersion,
      nextRunAt: getUserDayStart(user, nextRecapDate),
    };
  },
});
