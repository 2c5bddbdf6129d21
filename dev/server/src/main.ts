import { once } from 'node:events';
import { ConfigError } from '@inventory/server/config/environment';
import { startDevServer } from './devServer';
import { startPreviewProcess } from './previewProcess';
import { formatStartupMessage } from './startupMessage';

// Not Metro's default port, which `npm run ios` and `npm run android` use at the same time.
const DEFAULT_PREVIEW_PORT = '8080';

const previewPort = process.env.PREVIEW_PORT ?? DEFAULT_PREVIEW_PORT;
const previewUrl = `http://localhost:${previewPort}`;

const server = await startDevServer({
  environment: process.env,
  previewUrl,
  onMail: ({ to, subject }) => console.log(`Mail to ${to}: ${subject}`),
}).catch((error: unknown) => {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
});

const previewProcess = startPreviewProcess(server.apiUrl, previewPort);
console.log(formatStartupMessage(server, previewUrl));

process.on('SIGINT', () => previewProcess.kill());
process.on('SIGTERM', () => previewProcess.kill());
process.on('exit', () => previewProcess.kill());

await once(previewProcess, 'exit');
await server.stop();
if (!previewProcess.killed) {
  console.error(`The preview stopped. If port ${previewPort} is in use, set PREVIEW_PORT.`);
  process.exitCode = 1;
}
