import { randomInt } from 'node:crypto';

const ALIAS_LENGTH = 10;
// Omits the characters that are misread when an address is retyped: 0, 1, i, l and o.
const ALIAS_ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';

export function generateForwardingAlias(): string {
  return Array.from({ length: ALIAS_LENGTH }, () =>
    ALIAS_ALPHABET.charAt(randomInt(ALIAS_ALPHABET.length)),
  ).join('');
}
