import type { OutgoingMail } from '../src/mail/mailer';

export function createFakeMailer() {
  const sentMails: OutgoingMail[] = [];
  return {
    sentMails,
    async sendMail(mail: OutgoingMail) {
      sentMails.push(mail);
    },
    /** Returns the sign-in code in the latest mail to `email`. */
    getLatestCode(email: string) {
      return sentMails.findLast(({ to }) => to === email)?.subject.match(/\d{6}/)?.[0];
    },
  };
}
