import pLimit from 'p-limit';
import type { SMTPServerDataStream } from 'smtp-server';
import type { Cipher } from '../crypto/cipher';
import { SmtpError } from './smtpError';
import { openSpoolFile } from './spoolFile';

export const MAX_MESSAGE_BYTES = 25 * 1024 * 1024;
export const LARGE_MESSAGE_BYTES = 1024 * 1024;

/** Encrypts the message in `stream`, and passes it to `storeMessage` once it is complete. */
type MessageReader = (
  stream: SMTPServerDataStream,
  storeMessage: (encryptedBody: Buffer) => Promise<void>,
) => Promise<void>;

/** Leaves the stream open, because smtp-server replies only once it has consumed all of it. */
function iterateChunks(stream: SMTPServerDataStream): AsyncIterable<Buffer> {
  return stream.iterator({ destroyOnReturn: false });
}

/** Reads until the stream ends or has received more than LARGE_MESSAGE_BYTES. */
async function readFirstChunks(stream: SMTPServerDataStream): Promise<Buffer[]> {
  const chunks: Buffer[] = [];
  for await (const chunk of iterateChunks(stream)) {
    chunks.push(chunk);
    if (stream.byteLength > LARGE_MESSAGE_BYTES) {
      break;
    }
  }
  return chunks;
}

async function* readLargeMessage(
  firstChunks: Buffer[],
  stream: SMTPServerDataStream,
): AsyncGenerator<Buffer> {
  yield* firstChunks;
  for await (const chunk of iterateChunks(stream)) {
    if (stream.byteLength > MAX_MESSAGE_BYTES) {
      throw new SmtpError('message_too_large');
    }
    yield chunk;
  }
}

/**
 * A large message is received into a file, so that a slow sender holds no memory and delays no
 * other sender. Only one at a time is then loaded to be stored.
 */
export function createMessageReader(cipher: Cipher): MessageReader {
  const runExclusively = pLimit(1);
  return async (stream, storeMessage) => {
    const firstChunks = await readFirstChunks(stream);
    if (stream.byteLength <= LARGE_MESSAGE_BYTES) {
      return storeMessage(cipher.encrypt(Buffer.concat(firstChunks)));
    }
    const spoolFile = await openSpoolFile();
    try {
      await spoolFile.writeChunks(cipher.encryptChunks(readLargeMessage(firstChunks, stream)));
      await runExclusively(async () => storeMessage(await spoolFile.readContent()));
    } finally {
      await spoolFile.close();
    }
  };
}
