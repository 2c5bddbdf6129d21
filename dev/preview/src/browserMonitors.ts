import type {
  ForegroundMonitor,
  NetworkMonitor,
} from '@inventory/mobile/src/device/deviceServices';
import { subscribeToEvents } from './subscribeToEvents';

export const browserNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    listener(navigator.onLine);
    return subscribeToEvents(window, ['online', 'offline'], () => listener(navigator.onLine));
  },
};

export const browserForegroundMonitor: ForegroundMonitor = {
  subscribe: (listener) =>
    subscribeToEvents(document, ['visibilitychange'], () => listener(!document.hidden)),
};
