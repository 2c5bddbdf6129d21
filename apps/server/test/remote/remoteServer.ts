import { randomUUID } from 'node:crypto';
import { readRows } from '../../src/sync/readRows';
import { deliverEmail } from '../emailDelivery';
import { startGmailTestServer } from '../gmail';
import { revalueWithPriceFile } from '../priceFile';
import { startTestServer } from '../testServer';
import { createBackupCommands } from './backupCommands';
import { createGmailCommands } from './gmailCommands';

/**
 * Starts the server that all of the app's tests share. A test calls one of `commands` with
 * `callTestServer`. Test files run in parallel, so a command must affect only one user.
 */
export async function startRemoteServer() {
  const server = await startGmailTestServer();
  const smallPageServer = await startTestServer({
    storage: server.storage,
    environment: { ROLES: 'api', PULL_PAGE_SIZE: '3' },
  });
  const { database } = server;

  const commands = {
    ...createBackupCommands(),
    ...createGmailCommands(server),

    getApiUrl: () => server.url,

    /** Returns the address of an API on the same database whose pull pages have 3 rows. */
    getSmallPageApiUrl: () => smallPageServer.url,

    getSignInCode: ({ email }) => server.getLatestCode(email),

    async signInUser(options) {
      const { token, account } = await server.signInUser(options);
      return { token, account };
    },

    readRows: ({ userId, table }) => readRows({ database, userId }, table),

    writeRows: ({ userId, ...rowChanges }) => server.writeRows(userId, rowChanges),

    /** Sends `rawMessage` to the account's forwarding address, and waits until it is processed. */
    deliverEmail: ({ account, rawMessage }) => deliverEmail(server, { account }, rawMessage),

    revalueWithPriceFile: ({ account, rows }) => revalueWithPriceFile(server, account, rows),

    /** As after restoring a backup, the epoch is new and deleted rows have no tombstones. */
    async resetSyncEpoch({ userId }) {
      await database.deleteFrom('tombstones').where('userId', '=', userId).execute();
      await database
        .updateTable('users')
        .set({ syncEpoch: randomUUID() })
        .where('id', '=', userId)
        .execute();
    },
  };

  async function stopServers() {
    await smallPageServer.stop();
    await server.stop();
  }

  return { commands, stop: stopServers };
}
