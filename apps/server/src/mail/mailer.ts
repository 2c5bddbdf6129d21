import { createTransport } from 'nodemailer';
import type { Config } from '../config/config';
import { ApiError } from '../http/apiError';
import { serializeError } from '../logging/serializeError';

const SMTP_TIMEOUT_MS = 10_000;

export type OutgoingMail = { to: string; subject: string; text: string };

export type Mailer = { sendMail: (mail: OutgoingMail) => Promise<void> };

export function createSmtpMailer(config: Pick<Config, 'outgoingSmtpUrl' | 'mailFrom'>): Mailer {
  const transport = createTransport({
    url: config.outgoingSmtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from: config.mailFrom }).catch((error: unknown) => {
        // Only the code is retained, because the SMTP server's reply can quote the recipient.
        const { code } = serializeError(error);
        throw new ApiError('service_unavailable', `Outgoing SMTP failed: code=${String(code)}`);
      });
    },
  };
}
