const { once } = require('node:events');

module.exports = async function stopTestServer() {
  const serverProcess = globalThis.testServerProcess;
  if (serverProcess.connected) {
    serverProcess.disconnect();
    await once(serverProcess, 'exit');
  }
};
