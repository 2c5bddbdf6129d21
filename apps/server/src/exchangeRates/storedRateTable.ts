import type { ExchangeRates } from '@inventory/core';
import type { Database } from '../database/database';
import type { Logger } from '../logging/logger';
import { findLatestEcbRates } from './exchangeRateRepository';
import { mergeRates } from './mergeRates';
import type { RateTable } from './rateTable';

const RELOAD_INTERVAL_MS = 60_000;

/** Returns `baseRateTable` updated with the ECB rates in PostgreSQL, which it reloads on a timer. */
export async function openStoredRateTable(
  baseRateTable: RateTable,
  database: Database,
  logger: Logger,
): Promise<RateTable & { close: () => void }> {
  async function loadRates(): Promise<ExchangeRates> {
    const baseRates = baseRateTable.getRates();
    const ecbRates = await findLatestEcbRates(database);
    return ecbRates ? mergeRates(baseRates, ecbRates) : baseRates;
  }

  let rates = await loadRates();

  async function reloadRates(): Promise<void> {
    try {
      rates = await loadRates();
    } catch (error) {
      logger.warn({ error }, 'Failed to reload the exchange rates');
    }
  }

  const timer = setInterval(() => void reloadRates(), RELOAD_INTERVAL_MS);
  return { getRates: () => rates, close: () => clearInterval(timer) };
}
