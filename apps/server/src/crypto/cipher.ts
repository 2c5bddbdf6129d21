import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTES = 32;
const IV_BYTES = 12;
const AUTH_TAG_BYTES = 16;

export type Cipher = {
  /** Returns the initialization vector, the ciphertext and the authentication tag, concatenated. */
  encrypt: (plaintext: Buffer) => Buffer;
  /** Yields what `encrypt` returns, in pieces. */
  encryptChunks: (chunks: AsyncIterable<Buffer>) => AsyncIterable<Buffer>;
  /** Throws if `encrypted` was modified or was encrypted with another secret. */
  decrypt: (encrypted: Buffer) => Buffer;
  /** Returns a keyed hash, for a value that is guessable from a plain hash. */
  calculateHmac: (text: string) => string;
};

function deriveKey(secret: string, purpose: string): Buffer {
  return Buffer.from(hkdfSync('sha256', secret, '', purpose, KEY_BYTES));
}

export function createCipher(secret: string): Cipher {
  const encryptionKey = deriveKey(secret, 'encryption');
  const hmacKey = deriveKey(secret, 'hmac');
  return {
    encrypt(plaintext) {
      const initializationVector = randomBytes(IV_BYTES);
      const cipher = createCipheriv(ALGORITHM, encryptionKey, initializationVector);
      return Buffer.concat([
        initializationVector,
        cipher.update(plaintext),
        cipher.final(),
        cipher.getAuthTag(),
      ]);
    },
    async *encryptChunks(chunks) {
      const initializationVector = randomBytes(IV_BYTES);
      const cipher = createCipheriv(ALGORITHM, encryptionKey, initializationVector);
      yield initializationVector;
      for await (const chunk of chunks) {
        yield cipher.update(chunk);
      }
      yield Buffer.concat([cipher.final(), cipher.getAuthTag()]);
    },
    decrypt(encrypted) {
      const decipher = createDecipheriv(ALGORITHM, encryptionKey, encrypted.subarray(0, IV_BYTES), {
        authTagLength: AUTH_TAG_BYTES,
      });
      decipher.setAuthTag(encrypted.subarray(-AUTH_TAG_BYTES));
      const plaintext = decipher.update(encrypted.subarray(IV_BYTES, -AUTH_TAG_BYTES));
      // In GCM this returns no bytes; it verifies the authentication tag.
      decipher.final();
      return plaintext;
    },
    calculateHmac: (text) => createHmac('sha256', hmacKey).update(text).digest('base64url'),
  };
}
