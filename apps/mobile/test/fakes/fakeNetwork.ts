import { createListeners } from './listeners';

export function createFakeNetwork() {
  const listeners = createListeners();
  let isConnected = true;

  function setIsConnected(value) {
    isConnected = value;
    listeners.notify(isConnected);
  }

  function assertConnected() {
    if (!isConnected) {
      throw new TypeError('fetch failed: the fake device is offline');
    }
  }

  return {
    services: {
      /** Going offline during a request loses its response, although the server has handled it. */
      async fetch(url, options) {
        assertConnected();
        const response = await globalThis.nodeFetch(url, options);
        assertConnected();
        return response;
      },
      network: {
        subscribe(listener) {
          listener(isConnected);
          return listeners.add(listener);
        },
      },
    },
    controls: {
      goOffline: () => setIsConnected(false),
      goOnline: () => setIsConnected(true),
    },
  };
}
