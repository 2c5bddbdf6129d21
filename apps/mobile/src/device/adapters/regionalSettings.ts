import { isCurrencyCode } from '@inventory/core';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import type { RegionalSettings } from '../deviceServices';

const DEFAULT_CURRENCY = 'USD';
const DEFAULT_TIME_ZONE = 'UTC';

function readRegionalSettings(): RegionalSettings {
  const [{ languageTag, currencyCode }] = getLocales();
  const [{ timeZone }] = getCalendars();
  return {
    locale: languageTag,
    // A region can have no currency, and an old system can report a withdrawn one.
    currency: currencyCode && isCurrencyCode(currencyCode) ? currencyCode : DEFAULT_CURRENCY,
    timeZone: timeZone ?? DEFAULT_TIME_ZONE,
  };
}

/** Each list row asks for the locale, and reading it takes two synchronous native calls. */
export function createRegionalSettingsCache(): () => RegionalSettings {
  let settings = readRegionalSettings();
  AppState.addEventListener('change', () => {
    settings = readRegionalSettings();
  });
  return () => settings;
}
