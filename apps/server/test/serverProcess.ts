import { fork } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const ENTRY_PATH = fileURLToPath(new URL('serverProcessMain.ts', import.meta.url));

/** Starts the server on `storage` in a child process. `kill` ends that process with SIGKILL. */
export async function forkTestServer(storage, environment = {}) {
  const environmentJson = JSON.stringify({ ...storage.environment, ...environment });
  const childProcess = fork(ENTRY_PATH, [environmentJson], { execArgv: ['--import', 'tsx'] });
  const exit = once(childProcess, 'exit');
  const { url, smtpPort } = await new Promise((resolve, reject) => {
    childProcess.once('message', resolve);
    childProcess.once('exit', (exitCode) => {
      reject(new Error(`The server process exited during start-up: exitCode=${exitCode}`));
    });
  });
  return {
    url,
    smtpPort,
    async kill() {
      childProcess.kill('SIGKILL');
      await exit;
    },
  };
}
