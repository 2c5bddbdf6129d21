import { isCurrencyCode } from '@inventory/core';
import { getCalendars, getLocales } from 'expo-localization';
import type { RegionalSettings } from '../deviceServices';

const DEFAULT_CURRENCY = 'USD';
const DEFAULT_TIME_ZONE = 'UTC';

export function getRegionalSettings(): RegionalSettings {
  const [{ languageTag, currencyCode }] = getLocales();
  const [{ timeZone }] = getCalendars();
  return {
    locale: languageTag,
    // A region can have no currency, and an old system can report a withdrawn one.
    currency: currencyCode && isCurrencyCode(currencyCode) ? currencyCode : DEFAULT_CURRENCY,
    timeZone: timeZone ?? DEFAULT_TIME_ZONE,
  };
}
