import { extractFromText } from '@inventory/extraction';
import { parseMimeMessage } from '../src/extraction/mimeMessage';

/** Adapters that run the real email parser without the start-up cost of worker threads. */
export const IN_THREAD_EXTRACTION = {
  messageParser: { parseMessage: parseMimeMessage },
  itemExtractor: { extractFromText },
};
