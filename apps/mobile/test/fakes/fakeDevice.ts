import { chartBackend } from '../../src/device/adapters/chartBackend';
import { createHeadlessDevice } from './headlessDevice';

/**
 * Returns `services` for `App`, and the controls of every fake in this directory. The device holds
 * all stored data, so rendering `App` again with the same `services` simulates a restart.
 * @param options - `apiUrl`, `currentTime`, `locale`, `currency` and `timeZone`, each optional.
 */
export function createFakeDevice(options = {}) {
  const device = createHeadlessDevice(options);
  return { ...device, services: { ...device.services, chart: chartBackend } };
}
