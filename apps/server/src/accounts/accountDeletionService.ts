import { deleteChallengesByEmail } from '../auth/challengeRepository';
import type { Dependencies } from '../dependencies';
import { runUserTransaction } from '../sync/userTransaction';
import { accountCleanupJob } from './accountCleanupJob';
import { insertAccountCleanup } from './accountCleanupRepository';
import { ACCOUNT_CLEANUP_STEPS } from './accountCleanupSteps';
import { deleteUser } from './userRepository';

/** Deletes the user's rows at once, and records the remaining steps for `accountCleanupJob`. */
export async function deleteAccount(
  { database, jobQueue }: Pick<Dependencies, 'database' | 'jobQueue'>,
  userId: string,
): Promise<void> {
  await runUserTransaction(database, userId, async (transaction) => {
    for (const { name, readInput } of ACCOUNT_CLEANUP_STEPS) {
      const input = readInput ? await readInput(transaction) : null;
      await insertAccountCleanup(transaction.database, { userId, stepName: name, input });
    }
    await deleteChallengesByEmail(transaction.database, transaction.user.email);
    await deleteUser(transaction);
  });
  await jobQueue.enqueueJob(accountCleanupJob, undefined);
}
