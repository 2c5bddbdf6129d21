import { normalizeText } from './normalizeText';

const SEPARATOR_PATTERN = /[^\p{L}\p{M}\p{N}]+/gu;
const DOMAIN_AFFIX_PATTERN = /\bwww\.|\.(?:com|net|org|shop|store|[a-z]{2})\b/g;
const GENERIC_MERCHANT_WORDS = new Set(
  `the and official online shop store marketplace
  inc llc ltd limited co corp company plc gmbh ag kg bv nv sa sas sarl sl spa srl
  us usa uk eu de fr es it nl ca au`.split(/\s+/),
);

/** "Amazon.com", "Amazon.de", "Amazon EU S.à.r.l." and "Amazon" all become "amazon". */
export function normalizeMerchant(merchant: string | null): string {
  const words = normalizeText(merchant ?? '')
    .replace(DOMAIN_AFFIX_PATTERN, '')
    .replace(/[.']/g, '')
    .split(SEPARATOR_PATTERN);
  return words.filter((word) => !GENERIC_MERCHANT_WORDS.has(word)).join('') || words.join('');
}
