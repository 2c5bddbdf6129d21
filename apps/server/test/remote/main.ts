// The entry point of the process that the app's Jest run forks. It serves `POST /COMMAND` on
// loopback, because tests run in worker processes that have no IPC channel to it.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

let remoteServerPromise;

/** The first command starts the server, so a run of unit tests needs no PostgreSQL or Redis. */
async function runCommand(commandName, parameters) {
  remoteServerPromise ??= import('./remoteServer').then((module) => module.startRemoteServer());
  const { commands } = await remoteServerPromise;
  return commands[commandName](parameters);
}

const controlServer = createServer(async (request, response) => {
  try {
    const result = await runCommand(request.url.slice(1), await json(request));
    response.end(JSON.stringify({ result }));
  } catch (error) {
    response.end(JSON.stringify({ error: error.stack }));
  }
});
// A busy test worker can reuse a connection just as an idle timeout closes it.
controlServer.keepAliveTimeout = 0;

controlServer.listen(0, '127.0.0.1', () => {
  process.send({ controlUrl: `http://127.0.0.1:${controlServer.address().port}` });
});

// The IPC channel also closes when Jest is killed, and a signal can reach the whole process group.
await Promise.race(['disconnect', 'SIGINT', 'SIGTERM'].map((event) => once(process, event)));
await (await remoteServerPromise)?.stop();
process.exit();
