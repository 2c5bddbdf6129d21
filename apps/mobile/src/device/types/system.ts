import type { Appearance } from '@inventory/core';
import type { Unsubscribe } from './unsubscribe';

export type NetworkMonitor = {
  /** Calls `listener` with the current state, and again on each change. */
  subscribe: (listener: (isConnected: boolean) => void) => Unsubscribe;
};

export type ForegroundMonitor = {
  /** Calls `listener` when the app enters or leaves the foreground, but not on subscription. */
  subscribe: (listener: (isForeground: boolean) => void) => Unsubscribe;
};

/** `locale` is a BCP 47 tag, `currency` an ISO 4217 code and `timeZone` an IANA name. */
export type RegionalSettings = { locale: string; currency: string; timeZone: string };

export type Clipboard = { copyText: (text: string) => Promise<void> };

export type HapticFeedback = 'selection' | 'light' | 'success' | 'warning';

export type Haptics = { playFeedback: (feedback: HapticFeedback) => void };

/** The splash screen stays visible from launch until `hide` is called. */
export type SplashScreen = { hide: () => void };

/** Applies the user's choice to what the system draws, such as the keyboard and the share sheet. */
export type SystemAppearance = { setAppearance: (appearance: Appearance) => void };

export type Links = {
  /** Opens `url` in the browser, or in the app that handles it. */
  openUrl: (url: string) => Promise<void>;
  /** Opens this app's page in the system settings, where permissions are changed. */
  openSystemSettings: () => Promise<void>;
  /** Returns the URL that opens this app at `path`: `purchaseinventory://path` on a phone. */
  createAppUrl: (path: string) => string;
  /**
   * Opens `authorizationUrl` in the system browser. Resolves to the full URL of the redirect that
   * starts with `returnUrl`, or to null when the browser closes first. On Android, null does not
   * prove that the user cancelled: the redirect can arrive as an incoming URL instead, or as well.
   */
  openAuthSession: (authorizationUrl: string, returnUrl: string) => Promise<string | null>;
  /** Calls `listener` with the URL that launched the app, if any, and with each later one. */
  subscribeToIncomingUrls: (listener: (url: string) => void) => Unsubscribe;
};
