import { execFile } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { promisify } from 'node:util';
import { findRowsContaining } from '../databaseScan';
import { startTestServer } from '../testServer';
import { createTestStorage } from '../testStorage';

const MANUAL_URL = new URL('../../../../docs/operations.md', import.meta.url);

async function readDocumentedScripts() {
  const [, section] = (await readFile(MANUAL_URL, 'utf8')).split('## Backup and restore');
  const [backup, restore] = Array.from(section.matchAll(/```sh\n(.*?)```/gs), (match) => match[1]);
  return { backup, restore };
}

async function readFilesByPath(directory) {
  const contentByPath = {};
  for (const entry of await readdir(directory, { recursive: true, withFileTypes: true })) {
    const path = join(entry.parentPath, entry.name);
    if (entry.isFile()) {
      contentByPath[relative(directory, path)] = await readFile(path, 'base64');
    }
  }
  return contentByPath;
}

/** A restore affects every user, so these commands have their own server, for one test file. */
export function createBackupCommands() {
  let backupDirectory;
  let storage;
  let server;

  async function startApi() {
    server = await startTestServer({ storage, environment: { ROLES: 'api' } });
    return server.url;
  }

  async function removeServer() {
    await server.stop();
    await storage.remove();
  }

  async function runScript(script) {
    const options = { cwd: backupDirectory, env: { ...process.env, ...storage.environment } };
    await promisify(execFile)('sh', ['-e', '-c', script], options);
  }

  return {
    /** Returns the URL of the API. */
    async startRestorableServer() {
      backupDirectory = await mkdtemp(join(tmpdir(), 'inventory_backup_'));
      storage = await createTestStorage();
      return startApi();
    },

    async signInToRestorableServer() {
      const { token, account } = await server.signInUser();
      return { token, account };
    },

    readRestorableServerData: async () => ({
      rowsByTableName: await findRowsContaining(server.database, ''),
      contentByMediaPath: await readFilesByPath(server.config.mediaDirectory),
    }),

    createBackup: async () => runScript((await readDocumentedScripts()).backup),

    /** Deletes the database and the media directory first. Returns the new URL of the API. */
    async restoreBackup() {
      const { SERVER_SECRET } = storage.environment;
      await removeServer();
      storage = await createTestStorage();
      storage.environment.SERVER_SECRET = SERVER_SECRET;
      await runScript((await readDocumentedScripts()).restore);
      return startApi();
    },

    async stopRestorableServer() {
      await removeServer();
      await rm(backupDirectory, { recursive: true });
    },
  };
}
