import { startMailCaptureServer } from '@inventory/fakes/mailCaptureServer';
import { createSmtpMailer } from './mailer';

const mail = { to: 'ada@example.test', subject: 'Your code', text: '123456\n' };

function sendMail(outgoingSmtpUrl) {
  return createSmtpMailer({ outgoingSmtpUrl, mailFrom: 'codes@example.test' }).sendMail(mail);
}

test('delivers a mail over SMTP', async () => {
  const receivedMails = [];
  const smtpServer = await startMailCaptureServer((receivedMail) =>
    receivedMails.push(receivedMail),
  );

  await sendMail(smtpServer.url).finally(smtpServer.close);

  expect(receivedMails).toEqual([mail]);
});

test('reports an unreachable SMTP server as service_unavailable', async () => {
  const smtpServer = await startMailCaptureServer(() => {});
  await smtpServer.close();

  await expect(sendMail(smtpServer.url)).rejects.toMatchObject({ code: 'service_unavailable' });
});
