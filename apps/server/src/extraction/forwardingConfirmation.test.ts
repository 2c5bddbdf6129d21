import { createTextDocument } from '@inventory/extraction';

import { findForwardingConfirmation } from './forwardingConfirmation';

const CONFIRMATION_URL = 'https://mail-settings.google.com/mail/vf-%5BAbc%5D-123';

function findConfirmation(overrides) {
  const sender = { name: 'Gmail', address: 'forwarding-noreply@google.com' };
  return findForwardingConfirmation(createTextDocument({ sender, ...overrides }));
}

test('returns the link and the requester in any language', () => {
  const confirmation = findConfirmation({
    subject: '転送の確認 - mia@gmail.com からメールを受信',
    text: `alias@in.example への転送:\n${CONFIRMATION_URL}\n`,
  });

  expect(confirmation).toEqual({
    url: CONFIRMATION_URL,
    code: null,
    requesterAddress: 'mia@gmail.com',
  });
});

test('returns the code of a request that has one', () => {
  expect(findConfirmation({ subject: '(#123456789) Weiterleitung' })?.code).toBe('123456789');
});

test('finds the link in an HTML body', () => {
  expect(findConfirmation({ html: `<a href="${CONFIRMATION_URL}">OK</a>` })?.url).toBe(
    CONFIRMATION_URL,
  );
});

test.each([
  'https://mail.google.com/mail/uf-123',
  'http://mail.google.com/mail/vf-123',
  'https://mail.google.com.other.example/mail/vf-123',
  'https://mail.google.com@other.example/mail/vf-123',
  'https://mail.google.com/mail/vf-123/../../url',
])('does not accept the link %s', (text) => {
  expect(findConfirmation({ text })).toBeNull();
});

test('ignores a message from another sender', () => {
  const sender = { name: 'Gmail', address: 'a@other.example' };

  expect(findConfirmation({ sender, text: CONFIRMATION_URL })).toBeNull();
});
