import MailComposer from 'nodemailer/lib/mail-composer';

export const DEMO_MAILBOX_ADDRESS = 'sam.rivera@gmail.example';

const TAX_RATE = 0.08;
const DOLLAR_FORMAT = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

export type DemoEmail = { from: string; subject: string; html: string };

export type ShopOrder = {
  shop: string;
  orderNumber: string;
  items: { name: string; unitPriceMinor: number; quantity?: number }[];
};

function formatDollars(amountMinor: number): string {
  return DOLLAR_FORMAT.format(amountMinor / 100);
}

function formatSender(shop: string): string {
  return `"${shop}" <orders@${shop.toLowerCase().replace(/\W/g, '')}.example>`;
}

function renderTable(rows: string[][]): string {
  const rowsHtml = rows.map((cells) => `<tr><td>${cells.join('</td><td>')}</td></tr>`);
  return `<table>${rowsHtml.join('\n')}</table>`;
}

function renderItems({ items }: ShopOrder): string {
  const subtotalMinor = items.reduce(
    (sumMinor, { unitPriceMinor, quantity = 1 }) => sumMinor + unitPriceMinor * quantity,
    0,
  );
  const taxMinor = Math.round(subtotalMinor * TAX_RATE);
  return renderTable([
    ['Item', 'Qty', 'Price', 'Amount'],
    ...items.map(({ name, unitPriceMinor, quantity = 1 }) => [
      name,
      String(quantity),
      formatDollars(unitPriceMinor),
      formatDollars(unitPriceMinor * quantity),
    ]),
    ['Subtotal', formatDollars(subtotalMinor)],
    ['Tax', formatDollars(taxMinor)],
    ['Total', formatDollars(subtotalMinor + taxMinor)],
  ]);
}

export function createConfirmationEmail(order: ShopOrder): DemoEmail {
  return {
    from: formatSender(order.shop),
    subject: `Your ${order.shop} order ${order.orderNumber} is confirmed`,
    html: `<h1>Thanks for your order, Sam</h1>
      <p>Order number: ${order.orderNumber}</p>
      ${renderItems(order)}
      <p>Questions? Just reply to this email.</p>`,
  };
}

export function createShippingEmail({ shop, orderNumber }: ShopOrder): DemoEmail {
  return {
    from: formatSender(shop),
    subject: `Your order ${orderNumber} has shipped`,
    html: '<h1>Your package is on its way</h1><p>Tracking number: 7731 0452 9918</p>',
  };
}

export function createRefundEmail(order: ShopOrder): DemoEmail {
  return {
    from: formatSender(order.shop),
    subject: `Your refund for order ${order.orderNumber}`,
    html: `<h1>We have issued your refund</h1>
      <p>Order number: ${order.orderNumber}</p>
      ${renderItems(order)}`,
  };
}

export function createPayPalEmail(order: ShopOrder): DemoEmail {
  return {
    from: 'PayPal <service@paypal.example>',
    subject: `Receipt for your payment to ${order.shop}`,
    html: `<h1>You sent a payment to ${order.shop}</h1>
      <p>Transaction ID: 8KD40217RM553902L</p>
      <p>Merchant: ${order.shop}</p>
      ${renderItems(order)}`,
  };
}

export function composeRawMessage(email: DemoEmail, date: Date): Promise<Buffer> {
  return new MailComposer({ ...email, to: DEMO_MAILBOX_ADDRESS, date }).compile().build();
}
