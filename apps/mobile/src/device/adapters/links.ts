import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import appConfig from '../../../app.json';
import type { Links } from '../deviceServices';

export function createLinks(): Links {
  // Linking.getInitialURL returns the same URL for the lifetime of the process.
  let hasReadInitialUrl = false;

  async function deliverInitialUrl(listener: (url: string) => void): Promise<void> {
    hasReadInitialUrl = true;
    const initialUrl = await Linking.getInitialURL();
    if (initialUrl) {
      listener(initialUrl);
    }
  }

  return {
    async openUrl(url) {
      await Linking.openURL(url);
    },
    openSystemSettings: () => Linking.openSettings(),
    createAppUrl: (path) => `${appConfig.expo.scheme}://${path}`,
    async openAuthSession(authorizationUrl, returnUrl) {
      const result = await openAuthSessionAsync(authorizationUrl, returnUrl);
      return result.type === 'success' ? result.url : null;
    },
    subscribeToIncomingUrls(listener) {
      if (!hasReadInitialUrl) {
        void deliverInitialUrl(listener);
      }
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
  };
}
