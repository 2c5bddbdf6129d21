import type { JobDefinition } from '../jobs/jobDefinition';
import { deleteAccountCleanup, listAccountCleanups } from './accountCleanupRepository';
import { ACCOUNT_CLEANUP_STEPS } from './accountCleanupSteps';

/** Runs every pending step. One that fails stays pending for the next run and blocks no other. */
export const accountCleanupJob: JobDefinition = {
  name: 'account-cleanup',
  concurrency: 1,
  retryCount: 3,
  schedule: { pattern: '*/5 * * * *' },
  async run(dependencies) {
    const { database, logger } = dependencies;
    for (const step of ACCOUNT_CLEANUP_STEPS) {
      for (const cleanup of await listAccountCleanups(database, step.name)) {
        try {
          await step.run(dependencies, cleanup);
          await deleteAccountCleanup(database, cleanup);
        } catch (error) {
          logger.error(
            { error, stepName: step.name, userId: cleanup.userId },
            'Account clean-up step failed',
          );
        }
      }
    }
  },
};
