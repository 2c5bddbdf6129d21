import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { ForegroundMonitor, NetworkMonitor } from '../deviceServices';

export const networkMonitor: NetworkMonitor = {
  // isConnected is null while unknown. A failed request costs less than a false offline banner.
  subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected ?? true)),
};

export const foregroundMonitor: ForegroundMonitor = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
