import { DateTime } from 'luxon';
import { buildOrderEmail } from '../emails';
import { submitConsent } from '../gmail';

/** Each account has one fake mailbox, whose address is the account's email address. */
export function createGmailCommands(server) {
  const mailboxByAddress = new Map();

  function getMailbox({ email }) {
    if (!mailboxByAddress.has(email)) {
      mailboxByAddress.set(email, server.google.createMailbox(email));
    }
    return mailboxByAddress.get(email);
  }

  return {
    /** Returns the URL that the browser would open the app with. */
    submitGmailConsent: ({ account, authorizationUrl, form }) =>
      submitConsent(server, authorizationUrl, { address: getMailbox(account).address, ...form }),

    /** `order` has the options of `buildOrderEmail`. Returns the message's thread ID. */
    async addGmailOrder({ account, order, ageDays }) {
      const receivedAt = DateTime.now().minus({ days: ageDays }).toJSDate();
      const message = await getMailbox(account).addMessage(buildOrderEmail(order), { receivedAt });
      return message.threadId;
    },

    revokeGmailTokens: ({ account }) => getMailbox(account).revokeTokens(),
  };
}
