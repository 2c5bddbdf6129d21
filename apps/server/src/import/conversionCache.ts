import type { ConvertedTable } from './rows/convertTable';

const ENTRY_LIFETIME_MS = 120_000;

type Conversion = ConvertedTable | null;

export type ConversionCache = {
  getOrConvert: (key: string, convertContent: () => Promise<Conversion>) => Promise<Conversion>;
};

/** Lets a commit reuse the rows of its preview. It has one entry, which bounds its memory. */
export function createConversionCache(): ConversionCache {
  let entry: { key: string; conversion: Conversion } | null = null;
  const expiryTimer = setTimeout(() => (entry = null), ENTRY_LIFETIME_MS).unref();
  return {
    async getOrConvert(key, convertContent) {
      if (entry?.key !== key) {
        entry = { key, conversion: await convertContent() };
        expiryTimer.refresh();
      }
      return entry.conversion;
    },
  };
}
