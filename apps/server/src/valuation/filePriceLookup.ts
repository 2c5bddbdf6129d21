import { readFile, stat } from 'node:fs/promises';
import pLimit from 'p-limit';
import type { Logger } from '../logging/logger';
import type { PriceFileParser } from './priceFile';
import type { ObservedPrice, PriceLookup } from './priceLookup';
import { createProductKey } from './productKey';

const MAX_LOGGED_ROW_COUNT = 100;

/** Returns a text that changes whenever the file is written, replaced or given other permissions. */
function getFileVersion(filePath: string): Promise<string> {
  return stat(filePath).then(
    ({ ino, size, ctimeMs }) => `${ino} ${size} ${ctimeMs}`,
    () => 'inaccessible',
  );
}

/**
 * Returns a lookup that reads the file again whenever it has changed, and retains the previous
 * prices when that fails.
 * @param filePath - Undefined when the operator supplies no prices.
 */
export function createFilePriceLookup(
  filePath: string | undefined,
  parser: PriceFileParser,
  logger: Logger,
): PriceLookup {
  const runExclusively = pLimit(1);
  let pricesByProductKey = new Map<string, ObservedPrice[]>();
  let loadedVersion: string | null = null;

  async function loadPrices(path: string): Promise<void> {
    const result = await parser.parsePriceFile(await readFile(path));
    if ('missingColumns' in result) {
      throw new Error(
        `Expected a UTF-8 CSV file with a header row: missingColumns=${result.missingColumns.join()}`,
      );
    }
    const { skippedRows } = result;
    pricesByProductKey = result.pricesByProductKey;
    for (const skippedRow of skippedRows.slice(0, MAX_LOGGED_ROW_COUNT)) {
      logger.warn({ path, ...skippedRow }, 'Skipped a row of the price file');
    }
    const counts = { productCount: pricesByProductKey.size, skippedRowCount: skippedRows.length };
    logger.info({ path, ...counts }, 'Loaded the price file');
  }

  async function reloadFileIfChanged(path: string): Promise<void> {
    const version = await getFileVersion(path);
    if (version === loadedVersion) {
      return;
    }
    loadedVersion = version;
    try {
      await loadPrices(path);
    } catch (error) {
      logger.error({ error, path }, 'Failed to load the price file');
    }
  }

  return {
    async findPrices(queries) {
      if (filePath === undefined) {
        return [];
      }
      await runExclusively(reloadFileIfChanged, filePath);
      return queries.flatMap((query) => {
        const prices = pricesByProductKey.get(createProductKey(query)) ?? [];
        return prices.map((price) => ({ query, ...price }));
      });
    },
  };
}
