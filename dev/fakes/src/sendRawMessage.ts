import { createTransport } from 'nodemailer';

const LOOPBACK_HOST = '127.0.0.1';
const ENVELOPE_SENDER = 'sender@example.test';

/** Delivers a MIME message to the local SMTP receiver. A refusal rejects with its `responseCode`. */
export async function sendRawMessage(
  smtpPort: number,
  recipients: string | string[],
  rawMessage: string | Buffer,
): Promise<void> {
  await createTransport({ host: LOOPBACK_HOST, port: smtpPort, ignoreTLS: true }).sendMail({
    envelope: { from: ENVELOPE_SENDER, to: recipients },
    raw: rawMessage,
  });
}
