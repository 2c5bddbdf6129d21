import { buildPurchase } from '@inventory/core/test';
import { callTestServer } from './server/callTestServer';

/** Writes rows on the server. An asset whose purchase is not in `purchases` gets a default one. */
export async function writeServerRows({ userId }, { assets = [], purchases = [], ...otherRows }) {
  const defaultPurchases = assets.map(({ purchaseId, purchaseDate, currency }) =>
    buildPurchase({ id: purchaseId, orderDate: purchaseDate, currency }),
  );
  const purchaseById = new Map(
    [...defaultPurchases, ...purchases].map((purchase) => [purchase.id, purchase]),
  );
  const upserts = { ...otherRows, assets, purchases: [...purchaseById.values()] };
  await callTestServer('writeRows', { userId, upserts });
}

/** Creates an account with a unique address. Any other option is the rows of a synced table. */
export async function createTestUser({ password, homeCurrency, timeZone, ...rows } = {}) {
  const { account } = await callTestServer('signInUser', { password, homeCurrency, timeZone });
  await writeServerRows(account, rows);
  return account;
}
