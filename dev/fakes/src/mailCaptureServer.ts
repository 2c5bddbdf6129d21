import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { OutgoingMail } from '@inventory/server/mail/mailer';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const HOST = '127.0.0.1';

type MailCaptureServer = { url: string; close: () => Promise<void> };

/** Starts an SMTP server on a free port that passes each message to `onMail` and delivers none. */
export async function startMailCaptureServer(
  onMail: (mail: OutgoingMail) => void,
): Promise<MailCaptureServer> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        envelope.rcptTo.forEach(({ address }) => onMail({ to: address, subject, text }));
        callback();
      }, callback);
    },
  });
  await once(smtpServer.listen(0, HOST), 'listening');
  const { port } = smtpServer.server.address() as AddressInfo;
  return {
    url: `smtp://${HOST}:${port}`,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
