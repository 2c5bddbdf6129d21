import type { AccountCleanupStep } from '../accounts/accountCleanupSteps';
import type { Dependencies } from '../dependencies';
import type { JobDefinition } from '../jobs/jobDefinition';
import { findConnection, isMailboxConnected } from './connectionRepository';
import { revokeTokens } from './google/oauthClient';
import { decryptGrant } from './grant';
import { deleteRevocation, listRevocations } from './revocationRepository';

/**
 * Google revokes all tokens of a mailbox together, so a grant is only discarded while its mailbox
 * is still connected, by the same user or another.
 */
async function revokeGrant(dependencies: Dependencies, encryptedGrant: Buffer): Promise<void> {
  const { mailboxAddress, tokens } = decryptGrant(dependencies.cipher, encryptedGrant);
  if (!(await isMailboxConnected(dependencies.database, mailboxAddress))) {
    await revokeTokens(dependencies, tokens);
  }
}

/** A revocation that fails stays pending for the next run and blocks no other. */
export const gmailRevocationJob: JobDefinition = {
  name: 'gmail-revocation',
  concurrency: 1,
  retryCount: 0,
  schedule: { pattern: '*/5 * * * *' },
  async run(dependencies) {
    const { database, logger } = dependencies;
    for (const { id, encryptedGrant } of await listRevocations(database)) {
      try {
        await revokeGrant(dependencies, encryptedGrant);
        await deleteRevocation(database, id);
      } catch (error) {
        logger.error({ error, revocationId: id }, 'Gmail revocation failed');
      }
    }
  },
};

export const gmailCleanupStep: AccountCleanupStep = {
  name: 'revoke-gmail',
  readInput: async (transaction) => (await findConnection(transaction))?.encryptedGrant ?? null,
  async run(dependencies, { input: encryptedGrant }) {
    if (encryptedGrant) {
      await revokeGrant(dependencies, encryptedGrant);
    }
  },
};
