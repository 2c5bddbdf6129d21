import { getCalendarDate, type Timestamp } from '@inventory/core';
import { DateTime } from 'luxon';
import type { JobDefinition } from '../jobs/jobDefinition';
import { fetchEcbRates } from './ecbClient';
import { findLatestEcbRates, saveEcbRates } from './exchangeRateRepository';

const ECB_TIME_ZONE = 'Europe/Berlin';
/** The ECB publishes at about 16:00. */
const FETCH_HOUR = 17;

function getLatestFetchTime(now: Date): Timestamp {
  return DateTime.fromJSDate(now, { zone: ECB_TIME_ZONE })
    .minus({ hours: FETCH_HOUR })
    .startOf('day')
    .set({ hour: FETCH_HOUR })
    .toJSDate()
    .toISOString();
}

/** Fetches the rates once a day. The hourly schedule repeats a fetch that failed or was missed. */
export const exchangeRateJob: JobDefinition = {
  name: 'exchange-rates',
  concurrency: 1,
  retryCount: 0,
  schedule: { pattern: '5 * * * *' },
  async run({ config, database, clock }) {
    if (config.ecbRatesUrl === 'off') {
      return;
    }
    const now = clock.getNow();
    const storedRates = await findLatestEcbRates(database);
    if (storedRates && storedRates.fetchedAt >= getLatestFetchTime(now)) {
      return;
    }
    const rates = await fetchEcbRates(config.ecbRatesUrl);
    // A table with a future date would hide every correct table until that date.
    if (rates.date > getCalendarDate(now, ECB_TIME_ZONE)) {
      throw new Error(`The date of the ECB rates is in the future: date=${rates.date}`);
    }
    await saveEcbRates(database, { ...rates, fetchedAt: now.toISOString() });
  },
};
