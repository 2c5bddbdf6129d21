import type { Permission } from '@inventory/mobile/src/device/deviceServices';
import { getDeviceState, updateDeviceState } from './deviceState';

/** The simulated user accepts every prompt. */
export function createFakePermission(
  stateKey: 'cameraPermission' | 'notificationPermission',
): Permission {
  return {
    getStatus: () => Promise.resolve(getDeviceState()[stateKey]),
    request() {
      if (getDeviceState()[stateKey] === 'undetermined') {
        updateDeviceState({ [stateKey]: 'granted' });
      }
      return Promise.resolve(getDeviceState()[stateKey]);
    },
  };
}
