import { useMemo } from 'react';
import type { DeviceServices } from '../device/deviceServices';
import { useDeviceServices } from '../device/DeviceServicesContext';
import { createFormatters, type Formatters } from './createFormatters';

// Every list row calls the hook, and constructing an Intl.NumberFormat is slow.
const formattersCache = new WeakMap<DeviceServices, Formatters>();

function getFormatters(services: DeviceServices): Formatters {
  const { locale } = services.getRegionalSettings();
  let formatters = formattersCache.get(services);
  if (formatters?.locale !== locale) {
    formatters = createFormatters(locale, services.getCurrentTime);
    formattersCache.set(services, formatters);
  }
  return formatters;
}

/** Returns the formatters for the device's locale. Their identity is stable across renders. */
export function useFormatters(): Formatters {
  const services = useDeviceServices();
  return useMemo(() => getFormatters(services), [services]);
}
