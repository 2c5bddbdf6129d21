import {
  composeRawMessage,
  createConfirmationEmail,
  createPayPalEmail,
  createRefundEmail,
  createShippingEmail,
  type DemoEmail,
} from './demoEmails';
import { OTHER_ORDERS, PAYPAL_ORDER, REFUNDED_ORDER, SHIPPED_ORDER } from './demoOrders';
import type { FakeMailbox } from './fakeMailbox';

const MS_PER_DAY = 86_400_000;

const GERMAN_ORDER_EMAIL: DemoEmail = {
  from: 'Lichtwerk <bestellung@lichtwerk.example>',
  subject: 'Bestellbestätigung LW-8841207',
  html: `<h1>Vielen Dank für Ihre Bestellung</h1>
    <p>Bestellnummer: LW-8841207</p>
    <table>
      <tr><th>Artikel</th><th>Menge</th><th>Preis</th></tr>
      <tr><td>Artemide Tolomeo Tischlampe</td><td>1</td><td>289,00 €</td></tr>
      <tr><td colspan="2">Gesamtsumme</td><td>289,00 €</td></tr>
    </table>`,
};

const SUBSCRIPTION_EMAIL = createConfirmationEmail({
  shop: 'Tunewave',
  orderNumber: 'TW-2209153',
  items: [{ name: 'Family Plan Monthly Subscription', unitPriceMinor: 1699 }],
});

const MARKETING_EMAIL: DemoEmail = {
  from: 'Alder Home <news@alderhome.example>',
  subject: '20% off your next order, this weekend only',
  html: '<h1>Make room for guests</h1><p>Sofa beds from $499. Shop now, or unsubscribe.</p>',
};

const PERSONAL_EMAIL: DemoEmail = {
  from: 'Priya Nair <priya@nair.example>',
  subject: 'Dinner on Saturday?',
  html: '<p>We are free from seven. Bring the guitar!</p>',
};

const DEMO_MESSAGES: { ageDays: number; email: DemoEmail }[] = [
  { ageDays: 1, email: PERSONAL_EMAIL },
  { ageDays: 2, email: createShippingEmail(SHIPPED_ORDER) },
  { ageDays: 4, email: createConfirmationEmail(SHIPPED_ORDER) },
  { ageDays: 6, email: MARKETING_EMAIL },
  { ageDays: 17, email: SUBSCRIPTION_EMAIL },
  { ageDays: 21, email: createRefundEmail(REFUNDED_ORDER) },
  { ageDays: 33, email: createConfirmationEmail(REFUNDED_ORDER) },
  { ageDays: 130, email: createPayPalEmail(PAYPAL_ORDER) },
  { ageDays: 130, email: createConfirmationEmail(PAYPAL_ORDER) },
  { ageDays: 205, email: GERMAN_ORDER_EMAIL },
  ...OTHER_ORDERS.map((order) => ({
    ageDays: order.ageDays,
    email: createConfirmationEmail(order),
  })),
];

export async function addDemoEmail(
  mailbox: FakeMailbox,
  email: DemoEmail,
  receivedAt: Date,
): Promise<void> {
  await mailbox.addMessage(await composeRawMessage(email, receivedAt), { receivedAt });
}

/** Adds five years of orders, with a refund, a PayPal duplicate and mail that is not a purchase. */
export async function seedDemoMailbox(mailbox: FakeMailbox, now: Date): Promise<void> {
  for (const { ageDays, email } of DEMO_MESSAGES) {
    await addDemoEmail(mailbox, email, new Date(now.getTime() - ageDays * MS_PER_DAY));
  }
}
