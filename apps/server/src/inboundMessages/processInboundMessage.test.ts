import { buildMutation } from '@inventory/core/test';
import {
  buildEmail,
  buildForwardedOrderEmail,
  buildForwardingConfirmationEmail,
  buildOrderEmail,
  buildRefundEmail,
  deliverEmail,
  startTestServer,
  waitUntilProcessed,
} from '../../test';

let server;
let user;

beforeAll(async () => {
  server = await startTestServer({ now: '2027-01-08T12:00:00.000Z' });
});
afterAll(() => server.stop());
beforeEach(async () => {
  user = await server.signInUser();
});

function forwardEmail(rawMessage) {
  return deliverEmail(server, user, rawMessage);
}

function attachEmails(...rawMessages) {
  const parts = rawMessages.map(
    (raw) => `--part\r\nContent-Type: message/rfc822\r\n\r\n${raw}\r\n`,
  );
  const headers = 'From: sam@example.test\r\nContent-Type: multipart/mixed; boundary=part';
  return `${headers}\r\n\r\n${parts.join('')}--part--`;
}

describe('orders', () => {
  test('a confirmation becomes a purchase with its items', async () => {
    const items = [{ name: 'Table Lamp', price: 64.5 }];

    await forwardEmail(buildOrderEmail({ transactionId: 'NW-5550001', items }));

    expect(await user.pullRows()).toMatchObject({
      purchases: [{ source: 'forward', merchant: 'Northwind', transactionId: 'NW-5550001' }],
      assets: [{ name: 'Table Lamp', category: 'home', unitPriceMinor: 6450, status: 'active' }],
    });
  });

  test('an automatic and a manual forward of one order are one purchase', async () => {
    await forwardEmail(buildOrderEmail({ transactionId: '1001' }));
    await forwardEmail(buildForwardedOrderEmail({ transactionId: '1001' }));

    expect((await user.pullRows()).purchases).toHaveLength(1);
  });

  test('copies that arrive at the same instant are one purchase', async () => {
    const rawMessages = Array.from({ length: 5 }, () => buildOrderEmail());

    await Promise.all(
      rawMessages.map((raw) => server.sendEmail(user.account.forwardingAddress, raw)),
    );
    await waitUntilProcessed(server, user);

    expect((await user.pullRows()).purchases).toHaveLength(1);
  });

  test.each([{ subject: 'Your order is confirmed' }, { messageId: 'constant@northwind.example' }])(
    'two orders with the same %j are two purchases',
    async (headers) => {
      await forwardEmail(buildOrderEmail({ ...headers, transactionId: 'NW-5550001' }));
      await forwardEmail(buildOrderEmail({ ...headers, transactionId: 'NW-5550002' }));

      expect((await user.pullRows()).purchases).toHaveLength(2);
    },
  );

  test("a shop's and PayPal's mail attached to one message are not counted twice", async () => {
    const payment = buildOrderEmail({
      from: 'PayPal <service@paypal.com>',
      transactionId: '8PP12345AB',
    });

    const entry = await forwardEmail(attachEmails(buildOrderEmail(), payment));

    expect(entry).toMatchObject({ addedItemCount: 2, reviewItemCount: 1 });
  });
});

describe('outcomes', () => {
  test.each([
    ['an order', 'items_added', buildOrderEmail()],
    ['a newsletter', 'not_purchase', buildEmail()],
    ['a gift card', 'not_physical', buildOrderEmail({ items: [{ name: 'Gift Card', price: 25 }] })],
    ['a refund of an unknown order', 'unmatched_reversal', buildRefundEmail()],
    ["Gmail's request", 'forwarding_confirmation', buildForwardingConfirmationEmail()],
    ['a malformed message', 'failed', '\u0001\u0002\u0003'],
  ])('%s has the outcome %s', async (_description, outcome, rawMessage) => {
    expect(await forwardEmail(rawMessage)).toMatchObject({ outcome });
  });

  test('a second copy has the outcome already_imported', async () => {
    await forwardEmail(buildOrderEmail());

    expect(await forwardEmail(buildOrderEmail())).toMatchObject({ outcome: 'already_imported' });
  });

  test('a refund of a known order has the outcome possible_return', async () => {
    await forwardEmail(buildOrderEmail());

    const entry = await forwardEmail(buildRefundEmail());

    expect(entry).toMatchObject({ outcome: 'possible_return', reviewItemCount: 1 });
  });

  test("an order under the user's minimum price has the outcome below_minimum_price", async () => {
    const changes = { minimumItemPrice: { amountMinor: 2000, currency: 'USD' } };
    await user.pushMutations(buildMutation({ type: 'updateSettings', changes }));

    const entry = await forwardEmail(buildOrderEmail({ items: [{ name: 'USB Cable', price: 9 }] }));

    expect(entry).toMatchObject({ outcome: 'below_minimum_price' });
  });

  test('the message after a malformed one is processed', async () => {
    await server.sendEmail(user.account.forwardingAddress, '\u0001\u0002\u0003');

    expect(await forwardEmail(buildOrderEmail())).toMatchObject({ outcome: 'items_added' });
  });

  test('of a personal message only the domain of the sender is retained', async () => {
    const entry = await forwardEmail(buildEmail({ from: 'Ana Ruiz <ana@family.example>' }));

    expect(entry).toMatchObject({ merchant: null, senderDomain: 'family.example' });
  });
});

describe("Gmail's forwarding confirmation", () => {
  test('appears in the account', async () => {
    const url = 'https://mail-settings.google.com/mail/vf-abc';

    await forwardEmail(buildForwardingConfirmationEmail({ url }));

    expect((await user.pullAccount()).forwardingConfirmation).toEqual({
      url,
      code: null,
      requesterAddress: 'sam@example.test',
      receivedAt: '2027-01-08T12:00:00.000Z',
    });
  });

  test('is ignored when its link leads to another host', async () => {
    await forwardEmail(
      buildForwardingConfirmationEmail({ url: 'https://other.example/mail/vf-abc' }),
    );

    expect((await user.pullAccount()).forwardingConfirmation).toBeNull();
  });

  test('can be dismissed', async () => {
    await forwardEmail(buildForwardingConfirmationEmail());

    await user.sendRequest('DELETE', '/account/forwarding-confirmation');

    expect((await user.pullAccount()).forwardingConfirmation).toBeNull();
  });
});
