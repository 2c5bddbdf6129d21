import type { ExtractionResult } from '@inventory/core';
import type { User } from '../accounts/userRepository';
import type { Dependencies } from '../dependencies';
import type { ParsedMessage } from '../extraction/messageParser';

/** All that is retained of a message once its body has been read. */
export type ExtractedMessage = Omit<ParsedMessage, 'documents'> & {
  /** The results of the message itself, followed by those of each attached message. */
  resultsByDocument: ExtractionResult[][];
};

/** Rejects with an ExtractionError when `rawMessage` is unreadable or takes too long to read. */
export async function extractMessage(
  { messageParser, itemExtractor }: Pick<Dependencies, 'messageParser' | 'itemExtractor'>,
  { timeZone, homeCurrency }: User,
  rawMessage: Uint8Array,
): Promise<ExtractedMessage> {
  const { documents, ...message } = await messageParser.parseMessage(rawMessage, { timeZone });
  const resultsByDocument: ExtractionResult[][] = [];
  // In sequence, so that a message with many attachments occupies one thread of the pool.
  for (const document of documents) {
    resultsByDocument.push(await itemExtractor.extractFromText(document, { homeCurrency }));
  }
  return { ...message, resultsByDocument };
}
