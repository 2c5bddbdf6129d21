import { systemClock, type Clock } from './clock';
import type { Config } from './config/config';
import { createBundledRateTable, type RateTable } from './exchangeRates/rateTable';
import type { ExportWorkerEntry } from './export/exportRenderer';
import type { ExtractionPool } from './extraction/extractionPool';
import type { ItemExtractor } from './extraction/itemExtractor';
import type { MessageParser } from './extraction/messageParser';
import { GOOGLE_ENDPOINTS, type GoogleEndpoints } from './gmail/google/googleEndpoints';
import type { ImportParser } from './import/importParser';
import type { Logger } from './logging/logger';
import { createSmtpMailer, type Mailer } from './mail/mailer';
import { createFilePriceLookup } from './valuation/filePriceLookup';
import type { PriceLookup } from './valuation/priceLookup';

/** The dependencies that an entry point passes to `startServer`. */
export type Adapters = {
  logger: Logger;
  clock: Clock;
  mailer: Mailer;
  rateTable: RateTable;
  priceLookup: PriceLookup;
  itemExtractor: ItemExtractor;
  messageParser: MessageParser;
  importParser: ImportParser;
  exportWorker: ExportWorkerEntry;
  googleEndpoints: GoogleEndpoints;
};

export function createAdapters(
  config: Config,
  logger: Logger,
  extractionPool: ExtractionPool,
  exportWorker: ExportWorkerEntry,
): Adapters {
  return {
    logger,
    clock: systemClock,
    mailer: createSmtpMailer(config),
    rateTable: createBundledRateTable(),
    priceLookup: createFilePriceLookup(config.priceFilePath, extractionPool, logger),
    itemExtractor: extractionPool,
    messageParser: extractionPool,
    importParser: extractionPool,
    exportWorker,
    googleEndpoints: GOOGLE_ENDPOINTS,
  };
}
