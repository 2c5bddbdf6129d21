import { EMAIL_ACTIVITY_RETENTION_DAYS } from '@inventory/core';
import { DateTime } from 'luxon';
import type { JobDefinition } from '../jobs/jobDefinition';
import { deleteEmailActivity } from './emailActivityRepository';

/** Deduplication is unaffected, because it compares orders and not messages. */
export const emailActivityExpiryJob: JobDefinition = {
  name: 'email-activity-expiry',
  concurrency: 1,
  retryCount: 3,
  schedule: { pattern: '40 3 * * *' },
  run({ database, clock }) {
    const cutoff = DateTime.fromJSDate(clock.getNow()).minus({
      days: EMAIL_ACTIVITY_RETENTION_DAYS,
    });
    return deleteEmailActivity(database, cutoff.toJSDate().toISOString());
  },
};
