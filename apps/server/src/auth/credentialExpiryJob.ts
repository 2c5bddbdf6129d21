import type { JobDefinition } from '../jobs/jobDefinition';
import { deleteExpiredChallenges } from './challengeRepository';
import { deleteSessionsUnusedSince } from './sessionRepository';
import { getSessionExpiryCutoff } from './sessionService';

/** Deletes expired sign-in challenges, which hold an email address, and expired sessions. */
export const credentialExpiryJob: JobDefinition = {
  name: 'credential-expiry',
  concurrency: 1,
  retryCount: 0,
  schedule: { pattern: '0 * * * *' },
  async run({ database, clock }) {
    const now = clock.getNow();
    await deleteExpiredChallenges(database, now.toISOString());
    await deleteSessionsUnusedSince(database, getSessionExpiryCutoff(now));
  },
};
