import type { DeviceServices } from '../device/deviceServices';
import { useDeviceServices } from '../device/DeviceServicesContext';
import { createFormatters, type Formatters } from './createFormatters';

// Every list row calls the hook, and reading the regional settings is a native call.
const formattersCache = new WeakMap<DeviceServices, Formatters>();

function getFormatters(services: DeviceServices): Formatters {
  let formatters = formattersCache.get(services);
  if (!formatters) {
    formatters = createFormatters(services.getRegionalSettings(), services.getCurrentTime);
    formattersCache.set(services, formatters);
  }
  return formatters;
}

/** Returns the formatters for the device's locale. Their identity is stable across renders. */
export function useFormatters(): Formatters {
  return getFormatters(useDeviceServices());
}
