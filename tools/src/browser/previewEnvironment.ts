import { startDevServer, type DevServer } from '@inventory/dev-server/devServer';
import { startWithShutdownStack, type ShutdownStack } from '@inventory/server/shutdownStack';
import { createTestStorage, TEST_ENVIRONMENT } from '@inventory/server/test';
import type { Browser } from 'playwright-core';
import { launchChromium } from './launchChromium';
import { servePreviewExport } from './previewExport';

export type PreviewEnvironment = {
  previewUrl: string;
  server: DevServer;
  browser: Browser;
  /** Stops every process and removes the database. */
  stop: () => Promise<void>;
};

async function startPreviewServer(shutdownStack: ShutdownStack): Promise<string> {
  const previewServer = await servePreviewExport();
  shutdownStack.addStep(previewServer.close);
  return previewServer.url;
}

/**
 * Starts Chromium and a development server on a temporary database and free ports.
 * @param metroUrl - A running preview to use in place of the output of `exportPreview`.
 */
export function startPreviewEnvironment(metroUrl?: string): Promise<PreviewEnvironment> {
  return startWithShutdownStack(async (shutdownStack) => {
    const previewUrl = metroUrl ?? (await startPreviewServer(shutdownStack));

    const storage = await createTestStorage();
    shutdownStack.addStep(() => storage.remove());

    const server = await startDevServer({
      environment: { ...TEST_ENVIRONMENT, ...storage.environment },
      previewUrl,
    });
    shutdownStack.addStep(server.stop);

    const browser = await launchChromium();
    shutdownStack.addStep(() => browser.close());

    return { previewUrl, server, browser, stop: shutdownStack.runSteps };
  });
}
