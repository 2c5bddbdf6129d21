import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { getUserDate } from '../src/accounts/userDate';
import { createFilePriceLookup } from '../src/valuation/filePriceLookup';
import { parsePriceFile } from '../src/valuation/priceFile';
import { revalueAssets } from '../src/valuation/revaluationService';

const PRICE_FILE_HEADER = 'name,currency,median_price,date';

export const IN_THREAD_PRICE_FILE_PARSER = {
  parsePriceFile: async (bytes) => parsePriceFile(bytes),
};

export function writePriceFile(filePath, rows) {
  return writeFile(filePath, [PRICE_FILE_HEADER, ...rows].join('\n'));
}

/** Revalues one account against a price file that no other account uses. */
export async function revalueWithPriceFile({ dependencies }, account, rows) {
  const { config, clock, logger } = dependencies;
  const filePath = join(config.mediaDirectory, `prices-${account.userId}.csv`);
  await writePriceFile(filePath, rows);
  await revalueAssets(
    {
      ...dependencies,
      priceLookup: createFilePriceLookup(filePath, IN_THREAD_PRICE_FILE_PARSER, logger),
    },
    {
      userId: account.userId,
      today: getUserDate(account.settings, clock.getNow()),
      afterSyncVersion: 0,
    },
  );
}
