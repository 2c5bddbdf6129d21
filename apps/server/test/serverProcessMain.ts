// The entry point of the process that `forkTestServer` starts.
import { once } from 'node:events';
import { IN_THREAD_EXTRACTION } from './inThreadExtraction';
import { startTestServer } from './testServer';

const environment = JSON.parse(process.argv[2]);
const server = await startTestServer({ storage: { environment }, adapters: IN_THREAD_EXTRACTION });
process.send({ url: server.url, smtpPort: server.smtpPort });

// The IPC channel closes when Jest is killed.
await once(process, 'disconnect');
process.exit();
