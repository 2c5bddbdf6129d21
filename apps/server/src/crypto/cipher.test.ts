import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createCipher } from './cipher';

const cipher = createCipher('first secret');
const plaintext = Buffer.from('Order 1042');

test('decrypts what it encrypted', () => {
  expect(cipher.decrypt(cipher.encrypt(plaintext)).toString()).toBe('Order 1042');
});

test('decrypts what it encrypted in chunks', async () => {
  const chunks = Readable.from([Buffer.from('Order '), Buffer.from('1042')]);

  const ciphertext = await buffer(cipher.encryptChunks(chunks));

  expect(cipher.decrypt(ciphertext).toString()).toBe('Order 1042');
});

test('encrypts equal plaintexts differently', () => {
  expect(cipher.encrypt(plaintext)).not.toEqual(cipher.encrypt(plaintext));
});

test('refuses modified ciphertext', () => {
  const ciphertext = cipher.encrypt(plaintext);
  ciphertext[14] ^= 1;

  expect(() => cipher.decrypt(ciphertext)).toThrow('unable to authenticate data');
});

test('refuses ciphertext of another secret', () => {
  const ciphertext = createCipher('second secret').encrypt(plaintext);

  expect(() => cipher.decrypt(ciphertext)).toThrow('unable to authenticate data');
});
