import { createLaunchEvents } from './listeners';

export function createFakeLinks() {
  const incomingUrls = createLaunchEvents();
  const openedUrls = [];
  let hasOpenedSystemSettings = false;
  let handleAuthSession = async () => null;
  return {
    services: {
      links: {
        async openUrl(url) {
          openedUrls.push(url);
        },
        async openSystemSettings() {
          hasOpenedSystemSettings = true;
        },
        createAppUrl: (path) => `purchaseinventory://${path}`,
        openAuthSession: async (authorizationUrl, returnUrl) =>
          handleAuthSession(authorizationUrl, returnUrl),
        subscribeToIncomingUrls: incomingUrls.subscribe,
      },
    },
    controls: {
      getOpenedUrls: () => openedUrls,
      hasOpenedSystemSettings: () => hasOpenedSystemSettings,
      /**
       * `handler(authorizationUrl, returnUrl)` acts as the user in the browser. It returns the
       * redirect URL, or null to cancel, which is the default.
       */
      setAuthSessionHandler(handler) {
        handleAuthSession = handler;
      },
      /** Call it before rendering the app for a cold start. */
      receiveUrl: incomingUrls.emit,
    },
  };
}
