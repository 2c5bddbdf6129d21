import pLimit from 'p-limit';
import type { SMTPServerDataStream } from 'smtp-server';
import { SmtpError } from './smtpError';

export const MAX_MESSAGE_BYTES = 25 * 1024 * 1024;
export const LARGE_MESSAGE_BYTES = 1024 * 1024;
const MAX_BUFFERED_LARGE_MESSAGES = 2;

/** Buffers the message in `stream`, and passes it to `storeMessage`. */
type MessageReader = (
  stream: SMTPServerDataStream,
  storeMessage: (rawMessage: Buffer) => Promise<void>,
) => Promise<void>;

/** Reads until the stream ends or has received more than `maxBytes` in total. */
async function readChunks(stream: SMTPServerDataStream, maxBytes: number): Promise<Buffer[]> {
  const chunks: Buffer[] = [];
  for await (const chunk of stream.iterator({ destroyOnReturn: false })) {
    chunks.push(chunk as Buffer);
    if (stream.byteLength > maxBytes) {
      break;
    }
  }
  return chunks;
}

/**
 * Bounds memory: only a few large messages are buffered at a time, and TCP flow control holds the
 * senders of the others. A message of ordinary size never waits for them.
 */
export function createMessageReader(): MessageReader {
  const limitLargeMessages = pLimit(MAX_BUFFERED_LARGE_MESSAGES);
  return async (stream, storeMessage) => {
    const firstChunks = await readChunks(stream, LARGE_MESSAGE_BYTES);
    if (stream.byteLength <= LARGE_MESSAGE_BYTES) {
      return storeMessage(Buffer.concat(firstChunks));
    }
    return limitLargeMessages(async () => {
      const remainingChunks = await readChunks(stream, MAX_MESSAGE_BYTES);
      if (stream.byteLength > MAX_MESSAGE_BYTES) {
        // The reply is sent only once the rest of the message has been consumed.
        stream.resume();
        throw new SmtpError('message_too_large');
      }
      await storeMessage(Buffer.concat([...firstChunks, ...remainingChunks]));
    });
  };
}
