import { buildMutation } from '@inventory/core/test';
import { ingestPurchases, previewPurchases } from '../src/purchases/ingestPurchases';
import { ingestReversal } from '../src/purchases/ingestReversal';
import { undoImport } from '../src/purchases/undoImport';
import { runUserTransaction } from '../src/sync/userTransaction';
import { startTestServer, type TestServer } from './testServer';

function buildItem(overrides = {}) {
  return {
    name: 'Headphones',
    category: 'electronics',
    unitPriceMinor: 12_000,
    quantity: 1,
    isPhysical: true,
    confidence: 0.95,
    ...overrides,
  };
}

/** Each element of `items` holds the overrides of one item. */
function buildOrder({ items = [{}], ...overrides } = {}) {
  return {
    merchant: 'Northwind',
    orderDate: '2026-03-02',
    transactionId: 'NW-1234567',
    currency: 'USD',
    totalMinor: null,
    items: items.map(buildItem),
    ...overrides,
  };
}

/** Starts a server whose date is 2027-01-08, and for which 1 EUR is 2 USD. */
export function startIngestionServer() {
  const rates = { date: '2027-01-08', unitsPerEuro: { EUR: 1, USD: 2 } };
  return startTestServer({
    now: '2027-01-08T12:00:00.000Z',
    environment: { ROLES: 'api' },
    adapters: { rateTable: { getRates: () => rates } },
  });
}

/** Returns a new user, with functions that ingest orders for that user. */
export async function createIngestionUser({ database, dependencies, signInUser }: TestServer) {
  const user = await signInUser();
  const runTransaction = (operation) => runUserTransaction(database, user.userId, operation);
  const buildBatch = (orders, overrides) => ({
    source: 'forward',
    minimumItemPrice: null,
    orders: orders.map(buildOrder),
    ...overrides,
  });
  const listOutcomes = (results) => results.flat().map(({ outcome }) => outcome);

  /** Takes the overrides of each order and of the batch, and returns the outcome of each item. */
  function ingestOrders(orders, batch = {}) {
    return runTransaction((transaction) =>
      ingestPurchases(dependencies, transaction, buildBatch(orders, batch)),
    ).then(listOutcomes);
  }

  /** Returns the assets in the order of their names. */
  async function pullAssets() {
    const { assets } = await user.pullRows();
    return assets.sort((first, second) => first.name.localeCompare(second.name));
  }

  return {
    ...user,
    pullAssets,
    pullPurchases: async () => (await user.pullRows()).purchases,
    ingestOrders,
    ingestOrder: (order = {}, batch = {}) => ingestOrders([order], batch),
    previewOrders: (orders, batch = {}) =>
      previewPurchases(dependencies, user.userId, buildBatch(orders, batch)).then(listOutcomes),
    ingestReversal: (overrides = {}) =>
      runTransaction((transaction) =>
        ingestReversal(
          dependencies,
          transaction,
          buildOrder({ orderDate: '2026-03-12', items: [], ...overrides }),
        ),
      ).then(({ outcome }) => outcome),
    undoImport: (importId) => runTransaction((transaction) => undoImport(transaction, importId)),
    /** Pushes a mutation that takes `assetIds`, for all of the user's assets. */
    async mutateAllAssets(input) {
      const assetIds = (await pullAssets()).map(({ id }) => id);
      await user.pushMutations(buildMutation({ ...input, assetIds }));
    },
  };
}
