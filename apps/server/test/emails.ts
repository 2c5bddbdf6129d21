import { randomUUID } from 'node:crypto';

const SHOP_SENDER = 'Northwind <orders@northwind.example>';
const USER_ADDRESS = 'sam@example.test';
const SENT_DATE = 'Mon, 2 Mar 2026 10:00:00 -0500';

export function buildEmail({
  from = SHOP_SENDER,
  subject = 'Our spring newsletter',
  date = SENT_DATE,
  messageId = `${randomUUID()}@example.test`,
  body = 'Hello.',
} = {}) {
  const headers = [
    `From: ${from}`,
    `To: ${USER_ADDRESS}`,
    `Subject: ${subject}`,
    `Date: ${date}`,
    `Message-ID: <${messageId}>`,
    'Content-Type: text/plain; charset=utf-8',
  ];
  return [...headers, '', ...body.split('\n')].join('\r\n');
}

function formatOrder({
  transactionId = 'NW-1234567',
  items = [{ name: 'Wireless Headphones', price: 120 }],
  footer = '',
}) {
  const total = items.reduce((sum, { price }) => sum + price, 0).toFixed(2);
  return [
    `Order number: ${transactionId}`,
    '',
    ...items.map(({ name, price }) => `1 x ${name}  $${price.toFixed(2)}`),
    '',
    `Subtotal: $${total}`,
    `Total: $${total}`,
    '',
    footer,
  ].join('\n');
}

/** Returns a shop's order confirmation. Each item has a `name` and a `price` in dollars. */
export function buildOrderEmail(options = {}) {
  const body = `Thank you for your order.\n${formatOrder(options)}`;
  return buildEmail({ subject: 'Order confirmation', body, ...options });
}

/** Returns the confirmation of `buildOrderEmail` as the user forwards it by hand, a week later. */
export function buildForwardedOrderEmail(options = {}) {
  const body = [
    '---------- Forwarded message ---------',
    `From: ${SHOP_SENDER}`,
    'Date: Mon, Mar 2, 2026 at 10:00 AM',
    'Subject: Order confirmation',
    `To: <${USER_ADDRESS}>`,
    '',
    'Thank you for your order.',
    formatOrder(options),
  ].join('\n');
  const date = 'Mon, 9 Mar 2026 18:30:00 -0400';
  return buildEmail({
    from: USER_ADDRESS,
    subject: 'Fwd: Order confirmation',
    date,
    body,
    ...options,
  });
}

export function buildRefundEmail(options = {}) {
  const body = `We have issued your refund.\n${formatOrder(options)}`;
  const date = 'Thu, 12 Mar 2026 09:00:00 -0400';
  return buildEmail({ subject: 'Your refund', date, body, ...options });
}

export function buildForwardingConfirmationEmail({
  url = 'https://mail-settings.google.com/mail/vf-token',
} = {}) {
  return buildEmail({
    from: 'Gmail Team <forwarding-noreply@google.com>',
    subject: `Gmail Forwarding Confirmation - Receive Mail from ${USER_ADDRESS}`,
    body: `To allow forwarding, open this link:\n\n${url}`,
  });
}
