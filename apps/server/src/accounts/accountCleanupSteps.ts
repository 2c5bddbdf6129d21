import type { Dependencies } from '../dependencies';
import { gmailCleanupStep } from '../gmail/revocationJobs';
import type { UserTransaction } from '../sync/userTransaction';
import type { AccountCleanup } from './accountCleanupRepository';

/** Removes what a deleted user has outside PostgreSQL. It is retried until it succeeds. */
export type AccountCleanupStep = {
  name: string;
  /** Reads the `input` of `run`, in the transaction that deletes the user's rows. */
  readInput?: (transaction: UserTransaction) => Promise<Buffer | null>;
  run: (dependencies: Dependencies, cleanup: AccountCleanup) => Promise<void>;
};

const mediaCleanupStep: AccountCleanupStep = {
  name: 'remove-media',
  run: ({ mediaStore }, { userId }) => mediaStore.deleteUserFiles(userId),
};

export const ACCOUNT_CLEANUP_STEPS: AccountCleanupStep[] = [mediaCleanupStep, gmailCleanupStep];
