import { SIGN_IN_CODE_LENGTH } from '@inventory/core';
import type { OutgoingMail } from '@inventory/server/mail/mailer';

const CODE_PATTERN = new RegExp(`\\d{${SIGN_IN_CODE_LENGTH}}`);

/** Returns the sign-in code in the latest mail to `email`. */
export function findLatestSignInCode(
  mails: readonly OutgoingMail[],
  email: string,
): string | undefined {
  return mails.findLast(({ to }) => to === email)?.subject.match(CODE_PATTERN)?.[0];
}
