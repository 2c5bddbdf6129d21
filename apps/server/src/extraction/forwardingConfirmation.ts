import type { TextDocument } from '@inventory/extraction';

import type { ParsedForwardingConfirmation } from './messageParser';

const GMAIL_SENDER_ADDRESS = 'forwarding-noreply@google.com';
// The From header can be forged, so no other host or path is ever shown. `mail/uf-` cancels.
const CONFIRMATION_URL_PREFIXES = [
  'https://mail-settings.google.com/mail/vf-',
  'https://mail.google.com/mail/vf-',
];
const MAX_TOKEN_LENGTH = 1000;
const CODE_PATTERN = /^#?(\d{8,9})\.?$|[:：](\d{8,9})$/;
const ADDRESS_PATTERN = /[\w.+'-]{1,64}@[a-z\d-]{1,63}(?:\.[a-z\d-]{1,63})+/i;

function splitIntoTokens(text: string): string[] {
  return text.split(/[\s<>"()（）]+/).filter((token) => token.length <= MAX_TOKEN_LENGTH);
}

function findConfirmationUrl(tokens: string[]): string | null {
  // `href` resolves dot segments, which could otherwise lead out of the prefix.
  const urls = tokens.filter((token) => URL.canParse(token)).map((token) => new URL(token).href);
  return (
    urls.find((url) => CONFIRMATION_URL_PREFIXES.some((prefix) => url.startsWith(prefix))) ?? null
  );
}

function findFirstMatch(tokens: string[], pattern: RegExp): RegExpExecArray | undefined {
  return tokens.map((token) => pattern.exec(token)).find((match) => match !== null);
}

/** Recognizes Gmail's forwarding request by its sender and link, which no language changes. */
export function findForwardingConfirmation({
  sender,
  subject,
  text,
  html,
}: TextDocument): ParsedForwardingConfirmation | null {
  if (sender?.address !== GMAIL_SENDER_ADDRESS) {
    return null;
  }
  const tokens = splitIntoTokens(`${subject} ${text || html}`);
  const url = findConfirmationUrl(tokens);
  const codeMatch = findFirstMatch(tokens, CODE_PATTERN);
  const code = codeMatch?.[1] ?? codeMatch?.[2] ?? null;
  if (url === null && code === null) {
    return null;
  }
  // The subject names only the requester; the body also names the forwarding address.
  const requesterAddress = findFirstMatch(tokens, ADDRESS_PATTERN)?.[0].toLowerCase() ?? null;
  return { url, code, requesterAddress };
}
