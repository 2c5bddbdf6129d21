import { AccountDeletedError } from '../accounts/accountDeletedError';
import type { Dependencies } from '../dependencies';
import type { JobDefinition } from '../jobs/jobDefinition';
import { runUserTransaction } from '../sync/userTransaction';
import { deleteUnlinkedFileRows, listUserIdsWithUnlinkedFiles } from './fileRepository';

const MAX_STAGED_FILE_AGE_MS = 3_600_000;

async function deleteUnlinkedFiles(
  { database, mediaStore }: Pick<Dependencies, 'database' | 'mediaStore'>,
  userId: string,
): Promise<void> {
  try {
    // The rows commit last, so the next run finishes what a failure leaves.
    await runUserTransaction(database, userId, async (transaction) => {
      for (const fileId of await deleteUnlinkedFileRows(transaction)) {
        await mediaStore.deleteFile({ userId, fileId });
      }
    });
  } catch (error) {
    if (!(error instanceof AccountDeletedError)) {
      throw error;
    }
  }
}

/** Deletes the files that no attachment links to. The API has already stopped serving them. */
export const fileCleanupJob: JobDefinition = {
  name: 'file-cleanup',
  concurrency: 1,
  retryCount: 3,
  schedule: { pattern: '*/10 * * * *' },
  async run(dependencies) {
    const { clock, database, mediaStore } = dependencies;
    await mediaStore.deleteStagedFiles(new Date(clock.getNow().getTime() - MAX_STAGED_FILE_AGE_MS));
    for (const userId of await listUserIdsWithUnlinkedFiles(database)) {
      await deleteUnlinkedFiles(dependencies, userId);
    }
  },
};
