import type { Links, Unsubscribe } from '@inventory/mobile/src/device/deviceServices';

const APP_URL_PREFIX = `${location.origin}/app-link/`;
// `window.opener` cannot be used: a Cross-Origin-Opener-Policy header on any redirect clears it.
const APP_URL_CHANNEL_NAME = 'app-link';
const POPUP_FEATURES = 'popup,width=480,height=720';
const POPUP_POLL_INTERVAL_MS = 500;

export function isAppUrl(url: string): boolean {
  return url.startsWith(APP_URL_PREFIX);
}

/** Runs in a popup that was redirected to an app URL, and sends `url` to the app's own tab. */
export function forwardAppUrl(url: string): void {
  new BroadcastChannel(APP_URL_CHANNEL_NAME).postMessage(url);
  window.close();
}

function subscribeToIncomingUrls(listener: (url: string) => void): Unsubscribe {
  const channel = new BroadcastChannel(APP_URL_CHANNEL_NAME);
  channel.onmessage = (event: MessageEvent<string>) => listener(event.data);
  return () => channel.close();
}

function openAuthSession(authorizationUrl: string, returnUrl: string): Promise<string | null> {
  const popup = window.open(authorizationUrl, '_blank', POPUP_FEATURES);
  return new Promise((resolve) => {
    const unsubscribe = subscribeToIncomingUrls((url) => {
      if (url.startsWith(returnUrl)) {
        endSession(url);
      }
    });
    const pollTimer = setInterval(() => {
      if (!popup || popup.closed) {
        endSession(null);
      }
    }, POPUP_POLL_INTERVAL_MS);

    function endSession(redirectUrl: string | null): void {
      unsubscribe();
      clearInterval(pollTimer);
      resolve(redirectUrl);
    }
  });
}

export const browserLinks: Links = {
  openUrl(url) {
    window.open(url, '_blank', 'noopener');
    return Promise.resolve();
  },
  openSystemSettings: () => Promise.resolve(),
  createAppUrl: (path) => APP_URL_PREFIX + path,
  openAuthSession,
  subscribeToIncomingUrls,
};
