import { writeRowChanges } from '../../src/database/rowRepository';
import { buildOrderEmail, buildRefundEmail, forwardEmail } from '../forwardEmail';
import { callTestServer } from '../server/callTestServer';

/** With only two orders, a run often repeats one after a device has edited or deleted it. */
const ORDERS = [
  { transactionId: 'NW-1000001', items: [{ name: 'Wireless Headphones', price: 120 }] },
  { transactionId: 'NW-1000002', items: [{ name: 'Desk Lamp', price: 40 }] },
];

const BUILDER_BY_EMAIL_TYPE = { order: buildOrderEmail, refund: buildRefundEmail };

async function readOrderRows({ userId }, { transactionId }) {
  const allPurchases = await callTestServer('readRows', { userId, table: 'purchases' });
  const allAssets = await callTestServer('readRows', { userId, table: 'assets' });
  const purchase = allPurchases.find((row) => row.transactionId === transactionId);
  return { purchase, assets: allAssets.filter(({ purchaseId }) => purchaseId === purchase?.id) };
}

/** Forwards an order or its refund, and returns an event whose `id` is equal for every copy. */
export async function deliverTestEmail(user, emailType, variant) {
  const order = ORDERS[variant % ORDERS.length];
  // A refund that names no item applies to the whole order.
  const items = emailType === 'order' ? order.items : [];
  await forwardEmail(user, BUILDER_BY_EMAIL_TYPE[emailType]({ ...order, items }));
  return {
    id: `${emailType} ${order.transactionId}`,
    emailType,
    ...(await readOrderRows(user, order)),
  };
}

async function listRefundedAssets(modelClient, purchase) {
  return (await modelClient.listRows('assets'))
    .filter(({ purchaseId }) => purchaseId === purchase?.id)
    .filter(({ status }) => status === 'active' || status === 'pending_review')
    .map((asset) => ({ ...asset, status: 'pending_review', reviewReason: 'possible_return' }));
}

/** Writes the effect of an email's first copy. An order's rows, with their IDs, are the server's. */
export async function replayEmail(modelClient, { emailType, purchase, assets }) {
  const upserts =
    emailType === 'order'
      ? { purchases: [purchase], assets }
      : { assets: await listRefundedAssets(modelClient, purchase) };
  await modelClient.getSession().replica.runTransaction(async (connection) => {
    await writeRowChanges(connection, { upserts });
    return [{ upserts }];
  });
}
