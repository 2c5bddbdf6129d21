import type { ExchangeRates, Timestamp } from '@inventory/core';

export type EcbRates = Pick<ExchangeRates, 'date' | 'unitsPerEuro'>;

export type StoredEcbRates = EcbRates & { fetchedAt: Timestamp };

export type ExchangeRateTables = { exchangeRates: StoredEcbRates };
