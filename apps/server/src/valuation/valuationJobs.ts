import { addDays } from '@inventory/core';
import { getUserDate, getUserDayStart } from '../accounts/userDate';
import { createCheckpointedJob } from '../checkpoints/checkpointedJob';
import { revalueAssets } from './revaluationService';

const PRICE_CHECK_INTERVAL_MS = 5000;

/** Prices new and edited assets. It finds them by sync version, so no writer has to call it. */
export const priceCheckJob = createCheckpointedJob({
  name: 'price-check',
  schedule: { every: PRICE_CHECK_INTERVAL_MS },
  async processUser(dependencies, user) {
    const today = getUserDate(user, dependencies.clock.getNow());
    const afterSyncVersion = user.processedSyncVersion ?? 0;
    await revalueAssets(dependencies, { userId: user.id, today, afterSyncVersion });
    return { syncVersion: user.syncVersion, nextRunAt: null };
  },
});

/** Prices all of a user's assets once a day, after midnight in the user's time zone. */
export const revaluationJob = createCheckpointedJob({
  name: 'revaluation',
  schedule: { pattern: '*/10 * * * *' },
  async processUser(dependencies, user) {
    const today = getUserDate(user, dependencies.clock.getNow());
    await revalueAssets(dependencies, { userId: user.id, today, afterSyncVersion: 0 });
    return { syncVersion: null, nextRunAt: getUserDayStart(user, addDays(today, 1)) };
  },
});
