import { joinLines } from '../../test/fixtures';
import { readPlainText } from '../normalize/plainTextLines';
import { unwrapForward } from './forwardedMessage';

const FROM = 'Larch Goods <orders@larch.example>';
const GMAIL_HEADERS = [
  '---------- Forwarded message ---------',
  `From: ${FROM}`,
  'Date: Sun, May 3, 2026 at 9:15 AM',
  'Subject: Order 1042',
  'To: <mia@home.example>',
];
const EXPECTED_MESSAGE = {
  subject: 'Order 1042',
  sender: { name: 'Larch Goods', address: 'orders@larch.example' },
  sentDate: '2026-05-03',
  lines: [{ text: 'Desk lamp' }],
};

function unwrapText(...texts) {
  return unwrapForward({
    subject: 'Fwd: Order 1042',
    sender: { name: 'Mia', address: 'mia@home.example' },
    sentDate: '2026-06-20',
    lines: readPlainText(joinLines(...texts, 'Desk lamp')),
  });
}

test.each([
  ['Gmail', GMAIL_HEADERS],
  [
    'Apple Mail',
    [
      'Begin forwarded message:',
      `> From: ${FROM}`,
      '> Subject: Order 1042',
      '> Date: 3 May 2026 at 09:15:00 BST',
    ],
  ],
  [
    'Outlook',
    [
      '________________',
      'From: Larch Goods [mailto:orders@larch.example]',
      'Sent: Sunday, May 3, 2026 9:15 AM',
      'To: Mia',
      'Subject: Order 1042',
    ],
  ],
  [
    'Yahoo',
    [
      '----- Forwarded Message -----',
      `*From:* ${FROM}`,
      '*To:* Mia',
      '*Sent:* Sunday, May 3, 2026',
      '*Subject:* Order 1042',
    ],
  ],
  ['Thunderbird', ['Subject: \tOrder 1042', 'Date: \tSun, 3 May 2026', `From: \t${FROM}`]],
  ['a French mail program', [`De : ${FROM}`, 'Envoyé : dimanche 3 mai 2026', 'Objet : Order 1042']],
])('unwraps a forward from %s', (_, headers) => {
  expect(unwrapText('For the inventory', ...headers)).toMatchObject(EXPECTED_MESSAGE);
});

test('returns the innermost message of a forwarded forward', () => {
  const outerHeaders = ['From: Noah <noah@home.example>', 'Subject: Fwd: Order 1042'];

  expect(unwrapText(...outerHeaders, ...GMAIL_HEADERS)).toMatchObject(EXPECTED_MESSAGE);
});

test("discards the user's own headers when a forward quotes none", () => {
  expect(unwrapText()).toMatchObject({ sender: null, sentDate: null });
});

test('does not read a gift message as quoted headers', () => {
  expect(unwrapText('From: Noah', 'To: Mia').lines).toHaveLength(3);
});

test('reads a numeric date with a 12-hour time as month first', () => {
  const message = unwrapText(`From: ${FROM}`, 'Date: 3/6/26 9:15 AM', 'Subject: Order 1042');

  expect(message.sentDate).toBe('2026-03-06');
});
