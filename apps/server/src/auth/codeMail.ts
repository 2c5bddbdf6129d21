import {
  SIGN_IN_CODE_LIFETIME_MINUTES,
  type CodePurpose,
  type SendCodeRequest,
} from '@inventory/core';
import type { OutgoingMail } from '../mail/mailer';

const ACTION_BY_PURPOSE: Record<CodePurpose, string> = {
  sign_in: 'sign in',
  sign_up: 'finish creating your account',
  reset_password: 'reset your password',
};

export function createCodeMail({ email, purpose }: SendCodeRequest, code: string): OutgoingMail {
  return {
    to: email,
    subject: `${code} is your Purchase Inventory code`,
    text: [
      `Enter this code in the app to ${ACTION_BY_PURPOSE[purpose]}:`,
      code,
      `It works once, for the next ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Don't share it with anyone.`,
      "If you didn't ask for a code, you can ignore this email.",
    ].join('\n\n'),
  };
}
