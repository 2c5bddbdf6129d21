import type { DeviceState } from '@inventory/preview/src/deviceState';
import type { BrowserContext, BrowserContextOptions, Page } from 'playwright-core';
import type { PreviewEnvironment } from './previewEnvironment';

/** In points. */
export type PhoneSize = { width: number; height: number; insets: { top: number; bottom: number } };

export const STANDARD_PHONE: PhoneSize = {
  width: 390,
  height: 844,
  insets: { top: 47, bottom: 34 },
};
export const SMALL_PHONE: PhoneSize = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };

const PIXELS_PER_POINT = 2;

export const PHONE_CONTEXT_OPTIONS: BrowserContextOptions = {
  locale: 'en-US',
  timezoneId: 'UTC',
  deviceScaleFactor: PIXELS_PER_POINT,
  hasTouch: true,
  reducedMotion: 'reduce',
  permissions: ['clipboard-read', 'clipboard-write'],
};

/** A simulated phone with its own storage. */
export type PhonePage = {
  page: Page;
  /** Loads the app. A second call restarts it with the stored data. */
  launchApp: () => Promise<void>;
  setSize: (size: PhoneSize) => Promise<void>;
  /** Applies to the running app and to later launches. */
  setDeviceState: (changes: Partial<DeviceState>) => Promise<void>;
  close: () => Promise<void>;
};

/** Runs in the browser. */
function mergeDeviceState(changes: Partial<DeviceState>): void {
  globalThis.previewDeviceState = { ...globalThis.previewDeviceState, ...changes };
}

export async function createPhonePage(
  { server, previewUrl }: PreviewEnvironment,
  context: BrowserContext,
): Promise<PhonePage> {
  const page = await context.newPage();
  const devToolsSession = await context.newCDPSession(page);

  const phonePage: PhonePage = {
    page,
    async launchApp() {
      await page.goto(previewUrl);
    },
    async setSize({ width, height, insets }) {
      await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await page.setViewportSize({ width, height });
    },
    async setDeviceState(changes) {
      await page.addInitScript(mergeDeviceState, changes);
      await page.evaluate(mergeDeviceState, changes);
    },
    close: () => context.close(),
  };
  await phonePage.setSize(STANDARD_PHONE);
  await phonePage.setDeviceState({ apiUrl: server.apiUrl });
  return phonePage;
}

export async function openPhonePage(
  environment: PreviewEnvironment,
  locale = PHONE_CONTEXT_OPTIONS.locale,
): Promise<PhonePage> {
  const context = await environment.browser.newContext({ ...PHONE_CONTEXT_OPTIONS, locale });
  return createPhonePage(environment, context);
}
