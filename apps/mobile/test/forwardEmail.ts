import { callTestServer } from './server/callTestServer';

export * from '../../server/test/emails';

/** Sends `rawMessage` to the account's forwarding address over SMTP, and waits for its outcome. */
export function forwardEmail(account, rawMessage) {
  return callTestServer('deliverEmail', { account, rawMessage });
}
