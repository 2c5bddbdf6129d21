/** Uses Gmail's mobile site, because on a phone the desktop URL redirects to the inbox. */
export function createGmailUrl(
  mailboxAddress: string | null,
  threadId: string | null,
): string | null {
  if (mailboxAddress === null || threadId === null) {
    return null;
  }
  const mailboxUrl = `https://mail.google.com/mail/mu/mp/?authuser=${encodeURIComponent(mailboxAddress)}`;
  return `${mailboxUrl}#cv/All%20Mail/${encodeURIComponent(threadId)}`;
}
