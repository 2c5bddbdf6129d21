import path from 'node:path';
import { SMALL_PHONE, type PhonePage } from '../browser/phonePage';
import { resolveRepositoryPath } from '../repositoryPath';
import type { Scenario } from './scenario';

export const OUTPUT_DIRECTORY = resolveRepositoryPath('screenshots');

// A spinner mutates the document continuously, so the wait needs a limit.
const DOCUMENT_IDLE_OPTIONS = { idleFrameCount: 8, maxFrameCount: 45, idleTimeoutMs: 2_000 };

/** Runs in the browser. Counts frames, not time, so that a slow machine waits longer. */
async function waitUntilDocumentIsIdle(options: typeof DOCUMENT_IDLE_OPTIONS): Promise<void> {
  // A deferred React render yields to frames without mutating the document.
  await new Promise((resolve) => requestIdleCallback(resolve, { timeout: options.idleTimeoutMs }));
  let frameIndex = 0;
  let lastMutationFrameIndex = 0;
  const observer = new MutationObserver(() => {
    lastMutationFrameIndex = frameIndex;
  });
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  while (
    frameIndex < Math.min(lastMutationFrameIndex + options.idleFrameCount, options.maxFrameCount)
  ) {
    await new Promise(requestAnimationFrame);
    frameIndex += 1;
  }
  observer.disconnect();
  for (const image of Array.from(document.images)) {
    // A lazy image on a covered screen would never load, and `decode` would never settle.
    image.loading = 'eager';
  }
  await Promise.allSettled(Array.from(document.images, (image) => image.decode()));
}

export async function captureScreenshot({ page }: PhonePage, imageName: string): Promise<void> {
  await page.evaluate(waitUntilDocumentIsIdle, DOCUMENT_IDLE_OPTIONS);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, `${imageName}.png`),
    animations: 'disabled',
  });
}

async function captureBothThemes(phonePage: PhonePage, namePrefix: string): Promise<void> {
  for (const colorScheme of ['light', 'dark'] as const) {
    await phonePage.page.emulateMedia({ colorScheme });
    await captureScreenshot(phonePage, `${namePrefix}-${colorScheme}`);
  }
}

export async function captureScreenshots(phonePage: PhonePage, scenario: Scenario): Promise<void> {
  await captureBothThemes(phonePage, scenario.name);
  if (scenario.isMain) {
    await phonePage.setSize(SMALL_PHONE);
    // react-native-web misses a color scheme change that arrives in the same frame as a resize.
    await phonePage.page.evaluate(waitUntilDocumentIsIdle, DOCUMENT_IDLE_OPTIONS);
    await captureBothThemes(phonePage, `${scenario.name}-small`);
  }
}
