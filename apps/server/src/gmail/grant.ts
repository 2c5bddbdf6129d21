import type { Cipher } from '../crypto/cipher';
import type { GoogleTokens } from './google/oauthClient';

/** Access to one mailbox. It is stored only in encrypted form. */
export type Grant = { mailboxAddress: string; tokens: GoogleTokens };

export function encryptGrant(cipher: Cipher, grant: Grant): Buffer {
  return cipher.encrypt(Buffer.from(JSON.stringify(grant)));
}

export function decryptGrant(cipher: Cipher, encryptedGrant: Buffer): Grant {
  return JSON.parse(cipher.decrypt(encryptedGrant).toString()) as Grant;
}
