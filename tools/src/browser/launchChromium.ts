import { chromium, type Browser, type LaunchOptions } from 'playwright-core';
import which from 'which';

export async function getLaunchOptions(): Promise<LaunchOptions> {
  const executablePath = process.env.CHROMIUM_PATH ?? (await which('chromium', { nothrow: true }));
  if (!executablePath) {
    throw new Error('Chromium was not found: add `chromium` to PATH or set CHROMIUM_PATH');
  }
  return {
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      // Phones do not hint glyphs, and hinting changes where text wraps.
      '--font-render-hinting=none',
    ],
    // Playwright's handler would exit the process before the caller removes its database.
    handleSIGINT: false,
  };
}

export async function launchChromium(): Promise<Browser> {
  return chromium.launch(await getLaunchOptions());
}
