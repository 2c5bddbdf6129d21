import { calendarDateSchema, type CalendarDate } from '@inventory/core';
import { XMLParser } from 'fast-xml-parser';
import Joi from 'joi';
import type { EcbRates } from './exchangeRateTables';

const REQUEST_TIMEOUT_MS = 20_000;
/** The ECB lists about 30 currencies, so a shorter list is a truncated document. */
const MIN_CURRENCY_COUNT = 20;

type DailyCube = { time: CalendarDate; Cube: { currency: string; rate: number }[] };
type EcbDocument = { Envelope?: { Cube?: { Cube?: unknown } } };

const rateSchema = Joi.object({
  currency: Joi.string().pattern(/^[A-Z]{3}$/),
  rate: Joi.number().positive(),
});

const dailyCubeSchema = Joi.object<DailyCube>({
  time: calendarDateSchema,
  Cube: Joi.array().items(rateSchema.optional()).min(MIN_CURRENCY_COUNT),
}).prefs({ presence: 'required' });

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});

/** Downloads the ECB's `eurofxref-daily.xml`. Rejects unless the document is a complete table. */
export async function fetchEcbRates(url: string): Promise<EcbRates> {
  const response = await fetch(url, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
  const xml = await response.text();
  if (!response.ok) {
    throw new Error(`The ECB request failed: status=${response.status}`);
  }
  const document = xmlParser.parse(xml) as EcbDocument;
  const result = dailyCubeSchema.validate(document.Envelope?.Cube?.Cube, { allowUnknown: true });
  if (result.error) {
    throw new Error(`The ECB response is not a rate table: ${result.error.message}`);
  }
  const { time, Cube: rates } = result.value;
  const rateEntries = rates.map(({ currency, rate }) => [currency, rate] as const);
  return { date: time, unitsPerEuro: { ...Object.fromEntries(rateEntries), EUR: 1 } };
}
