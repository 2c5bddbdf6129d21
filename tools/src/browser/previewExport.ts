import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import express from 'express';
import { runExpoCli } from '../expoCli';
import { resolveRepositoryPath } from '../repositoryPath';

const PREVIEW_DIRECTORY = resolveRepositoryPath('dev/preview');
const EXPORT_DIRECTORY = path.join(PREVIEW_DIRECTORY, 'dist');

/** Writes a production build of the preview. */
export async function exportPreview(): Promise<void> {
  await runExpoCli('expo', ['export', '--platform=web'], PREVIEW_DIRECTORY);
}

/** Serves the output of the last `exportPreview` on a free port. */
export async function servePreviewExport(): Promise<{ url: string; close: () => Promise<void> }> {
  const app = express();
  app.use(express.static(EXPORT_DIRECTORY));
  app.get('/app-link/*path', (_request, response) => {
    response.sendFile('index.html', { root: EXPORT_DIRECTORY });
  });

  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    url: `http://127.0.0.1:${port}`,
    async close() {
      await once(server.close(), 'close');
    },
  };
}
