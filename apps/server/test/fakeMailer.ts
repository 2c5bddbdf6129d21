import { findLatestSignInCode } from '@inventory/fakes/signInCode';
import type { OutgoingMail } from '../src/mail/mailer';

export function createFakeMailer() {
  const sentMails: OutgoingMail[] = [];
  return {
    sentMails,
    async sendMail(mail: OutgoingMail) {
      sentMails.push(mail);
    },
    getLatestCode: (email: string) => findLatestSignInCode(sentMails, email),
  };
}
