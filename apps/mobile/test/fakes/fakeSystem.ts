import { randomUUID } from 'node:crypto';
import { createListeners } from './listeners';

export function createFakeSystem({
  currentTime = null,
  locale = 'en-US',
  currency = 'USD',
  timeZone = 'UTC',
}) {
  const foregroundListeners = createListeners();
  const hapticFeedbacks = [];
  let fixedTime = currentTime;
  let regionalSettings = { locale, currency, timeZone };
  let clipboardText = null;
  let systemAppearance = 'system';
  let isSplashScreenVisible = true;

  globalThis.setProcessTimeZone(timeZone);

  return {
    services: {
      getCurrentTime: () => new Date(fixedTime ?? Date.now()),
      getRegionalSettings: () => regionalSettings,
      createUuid: () => randomUUID(),
      foreground: { subscribe: foregroundListeners.add },
      splashScreen: {
        hide() {
          isSplashScreenVisible = false;
        },
      },
      systemAppearance: {
        setAppearance(appearance) {
          systemAppearance = appearance;
        },
      },
      clipboard: {
        async copyText(text) {
          clipboardText = text;
        },
      },
      haptics: {
        playFeedback(feedback) {
          hapticFeedbacks.push(feedback);
        },
      },
    },
    controls: {
      /** Stops the device's clock at `time`, a Date or an ISO timestamp. */
      setCurrentTime(time) {
        fixedTime = time;
      },
      /** The time zone of `Date` is per process: the device that set it last determines it. */
      setRegionalSettings(changes) {
        regionalSettings = { ...regionalSettings, ...changes };
        globalThis.setProcessTimeZone(regionalSettings.timeZone);
      },
      enterBackground: () => foregroundListeners.notify(false),
      enterForeground: () => foregroundListeners.notify(true),
      getSystemAppearance: () => systemAppearance,
      getClipboardText: () => clipboardText,
      getHapticFeedbacks: () => hapticFeedbacks,
      isSplashScreenVisible: () => isSplashScreenVisible,
    },
  };
}
