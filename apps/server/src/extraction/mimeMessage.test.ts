import { extractFromText } from '@inventory/extraction';
import { createTransport } from 'nodemailer';

import { buildPdf } from '../../test/buildPdf';
import { parseMimeMessage } from './mimeMessage';

const OPTIONS = { timeZone: 'UTC', homeCurrency: 'USD' };
const transport = createTransport({ streamTransport: true, buffer: true });

async function buildMessage(overrides) {
  const mail = { from: 'Larch Goods <Orders@Larch.example>', text: 'Hello', ...overrides };
  return (await transport.sendMail(mail)).message;
}

async function parseMail(overrides) {
  return parseMimeMessage(await buildMessage(overrides), OPTIONS);
}

async function buildMessageAttachment(overrides) {
  return { contentType: 'message/rfc822', content: await buildMessage(overrides) };
}

test('decodes the headers and both bodies', async () => {
  const message = await parseMail({
    messageId: '<1042@larch.example>',
    subject: 'Bestellbestätigung',
    date: new Date('2026-05-12T10:00:00Z'),
    html: '<p>9,00 €</p>',
  });

  expect(message).toEqual({
    messageId: '1042@larch.example',
    senderDomain: 'larch.example',
    forwardingConfirmation: null,
    documents: [
      {
        subject: 'Bestellbestätigung',
        sender: { name: 'Larch Goods', address: 'orders@larch.example' },
        sentDate: '2026-05-12',
        html: '<p>9,00 €</p>',
        text: 'Hello',
        pdfAttachments: [],
      },
    ],
  });
});

test('uses a hash of the content when there is no Message-ID', async () => {
  const { messageId } = await parseMimeMessage(Buffer.from('Subject: a\n\nb'), OPTIONS);

  expect(messageId).toBe('sha256:652b562b9c06fb8d1f50baf3ec9115f92f44315875b6b6c95585c59a08024bf3');
});

test('returns no sent date for an invalid Date header', async () => {
  const { documents } = await parseMimeMessage(Buffer.from('Date: never\n\nb'), OPTIONS);

  expect(documents[0].sentDate).toBeNull();
});

test('returns a document for each attached message', async () => {
  const attachments = [
    await buildMessageAttachment({ subject: 'First' }),
    { ...(await buildMessageAttachment({ subject: 'Second' })), contentDisposition: 'inline' },
  ];

  const { documents } = await parseMail({ subject: 'Outer', attachments });

  expect(documents.map(({ subject }) => subject)).toEqual(['Outer', 'First', 'Second']);
});

test('reads attached messages to a depth of three', async () => {
  let attachments = [];
  for (const subject of ['4', '3', '2', '1']) {
    attachments = [await buildMessageAttachment({ subject, attachments })];
  }

  const { documents } = await parseMail({ subject: '0', attachments });

  expect(documents.map(({ subject }) => subject)).toEqual(['0', '1', '2', '3']);
});

test('returns an attached PDF invoice in a form that the parser reads', async () => {
  const content = await buildPdf(
    ['Item', 'Qty', 'Amount'],
    ['Desk lamp', '2', '$60.00'],
    ['Total', '', '$60.00'],
  );

  const { documents } = await parseMail({
    subject: 'Your invoice',
    attachments: [{ filename: 'invoice.pdf', content }],
  });

  expect(extractFromText(documents[0], OPTIONS)).toMatchObject([
    { totalMinor: 6_000, items: [{ name: 'Desk lamp', quantity: 2, unitPriceMinor: 3_000 }] },
  ]);
});

test('keeps the body when an attached PDF is damaged', async () => {
  const { documents } = await parseMail({
    attachments: [{ filename: 'invoice.pdf', content: 'x' }],
  });

  expect(documents).toMatchObject([{ text: 'Hello', pdfAttachments: [] }]);
});

test('rejects bytes that are not a message', async () => {
  await expect(parseMimeMessage(Buffer.from([0, 1, 2]), OPTIONS)).rejects.toMatchObject({
    code: 'unreadable',
  });
});
