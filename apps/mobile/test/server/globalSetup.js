const { fork } = require('node:child_process');
const path = require('node:path');

const SERVER_ENTRY_PATH = path.join(__dirname, '../../../server/test/remote/main.ts');

/** Forks one server process for the whole run. `globalTeardown.js` ends it. */
module.exports = async function forkTestServer() {
  const serverProcess = fork(SERVER_ENTRY_PATH, { execArgv: ['--import', 'tsx'] });
  const { controlUrl } = await new Promise((resolve, reject) => {
    serverProcess.once('message', resolve);
    serverProcess.once('exit', (exitCode) => {
      reject(new Error(`The test server exited during start-up: exitCode=${exitCode}`));
    });
  });
  process.env.TEST_SERVER_CONTROL_URL = controlUrl;
  globalThis.testServerProcess = serverProcess;
};
