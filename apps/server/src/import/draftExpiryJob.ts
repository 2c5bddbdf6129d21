import { DateTime } from 'luxon';
import type { JobDefinition } from '../jobs/jobDefinition';
import { deleteDraftsBefore } from './draftRepository';

const DRAFT_LIFETIME = { hours: 1 };

export const draftExpiryJob: JobDefinition = {
  name: 'import-draft-expiry',
  concurrency: 1,
  retryCount: 3,
  schedule: { pattern: '*/15 * * * *' },
  run({ database, clock }) {
    const cutoff = DateTime.fromJSDate(clock.getNow()).minus(DRAFT_LIFETIME);
    return deleteDraftsBefore(database, cutoff.toJSDate().toISOString());
  },
};
