import { join } from 'node:path';
import { calculateAssetValue } from '@inventory/core';
import { buildCreatePurchase, buildMutation } from '@inventory/core/test';
import { createTestStorage, startTestServer } from '../../test';
import { writePriceFile } from '../../test/priceFile';
import { priceCheckJob, revaluationJob } from './valuationJobs';

let storage, server, priceFilePath;

beforeAll(async () => {
  storage = await createTestStorage();
  priceFilePath = join(storage.environment.MEDIA_DIRECTORY, 'prices.csv');
  server = await startTestServer({
    storage,
    environment: { PRICE_FILE: priceFilePath, ROLES: 'api' },
  });
});

afterAll(async () => {
  await server.stop();
  await storage.remove();
});

beforeEach(async () => {
  await server.database.deleteFrom('users').execute();
  server.clock.setTime('2027-01-08T12:00:00Z');
  await writePriceFile(priceFilePath, ['Laptop,USD,600,2027-01-08']);
});

/** The laptop cost 1,000 USD a year ago, so depreciation gives it 750.15. */
async function createLaptopOwner({ timeZone = 'UTC', ...laptopOverrides } = {}) {
  const user = await server.signInUser({ timeZone });
  const mutation = buildCreatePurchase({ assets: [laptopOverrides, { name: 'Tent' }] });
  await user.pushMutations(mutation);
  const laptopId = mutation.assets[0].id;
  return {
    ...user,
    pullLaptop: async () => (await user.pullRows()).assets.find(({ id }) => id === laptopId),
    updateLaptop: (changes, localDate = '2027-01-08') =>
      user.pushMutations(
        buildMutation({ type: 'updateAssets', assetIds: [laptopId], changes, localDate }),
      ),
    recordLaptopPrice: (amountMinor) =>
      user.pushMutations(
        buildMutation({
          type: 'recordMarketPrice',
          assetId: laptopId,
          marketPrice: { amountMinor, currency: 'USD' },
        }),
      ),
  };
}

const runPriceCheck = () => priceCheckJob.run(server.dependencies);
const runRevaluation = (overrides = {}) =>
  revaluationJob.run({ ...server.dependencies, ...overrides });

async function runRevaluationAt(timestamp, rows) {
  server.clock.setTime(timestamp);
  await writePriceFile(priceFilePath, rows);
  await runRevaluation();
}

describe('price check', () => {
  test('caps the value of a new asset', async () => {
    const owner = await createLaptopOwner();

    await runPriceCheck();

    expect(calculateAssetValue(await owner.pullLaptop(), '2027-01-08')).toMatchObject({
      basis: 'market_cap',
      unitValueMinor: 60_000,
    });
  });

  test('prices an asset that is renamed to a listed product', async () => {
    const owner = await createLaptopOwner({ name: 'Computer' });
    await runPriceCheck();

    await owner.updateLaptop({ name: 'Laptop' });
    await runPriceCheck();

    expect(await owner.pullLaptop()).toMatchObject({ marketPriceMinor: 60_000 });
  });

  test('removes the price of an asset that is renamed to another product', async () => {
    const owner = await createLaptopOwner();
    await runPriceCheck();

    await owner.updateLaptop({ name: 'Laptop sleeve' });
    await runPriceCheck();

    expect(await owner.pullLaptop()).toMatchObject({ marketPriceMinor: null });
  });

  test('overwrites a snapshot from a device whose date is ahead', async () => {
    const owner = await createLaptopOwner();
    await owner.updateLaptop({ manualValueMinor: 90_000, currency: 'USD' }, '2027-01-09');

    await runPriceCheck();

    expect((await owner.pullRows()).snapshots).toMatchObject([
      { date: '2027-01-09', marketPriceMinor: 60_000 },
    ]);
  });
});

describe('nightly revaluation', () => {
  test('a market price stops applying on day 31', async () => {
    const owner = await createLaptopOwner();
    await runRevaluation();

    await runRevaluationAt('2027-02-08T00:10:00Z', ['Laptop,USD,600,2027-01-08']);

    const laptop = await owner.pullLaptop();
    expect(calculateAssetValue(laptop, '2027-02-07').basis).toBe('market_cap');
    expect(calculateAssetValue(laptop, '2027-02-08').basis).toBe('depreciation');
  });

  test('a manual value is retained', async () => {
    const owner = await createLaptopOwner({ manualValueMinor: 90_000 });

    await runRevaluation();

    expect(calculateAssetValue(await owner.pullLaptop(), '2027-01-08')).toMatchObject({
      basis: 'manual',
      unitValueMinor: 90_000,
    });
  });

  test('after downtime, one run records the new price as a snapshot', async () => {
    const owner = await createLaptopOwner();
    await runRevaluation();

    await runRevaluationAt('2027-01-12T15:00:00Z', ['Laptop,USD,550.00,2027-01-11']);

    expect((await owner.pullRows()).snapshots).toMatchObject([
      { date: '2027-01-08', marketPriceMinor: 60_000, marketPriceDate: '2027-01-08' },
      { date: '2027-01-12', marketPriceMinor: 55_000, marketPriceDate: '2027-01-11' },
    ]);
  });

  test('runs after midnight in each user’s time zone', async () => {
    const tokyoOwner = await createLaptopOwner({ timeZone: 'Asia/Tokyo' });
    const londonOwner = await createLaptopOwner({ timeZone: 'Europe/London' });
    await runRevaluation();

    await runRevaluationAt('2027-01-08T15:00:00Z', ['Laptop,USD,550.00,2027-01-08']);

    expect(await tokyoOwner.pullLaptop()).toMatchObject({ marketPriceMinor: 55_000 });
    expect(await londonOwner.pullLaptop()).toMatchObject({ marketPriceMinor: 60_000 });
  });

  test('sends phones only the assets that changed', async () => {
    const owner = await createLaptopOwner();
    const { cursor } = await owner.pullPage();

    await runRevaluation();

    expect((await owner.pullPage({ cursor })).upserts.assets).toMatchObject([{ name: 'Laptop' }]);
  });

  test('a second run changes nothing, even without its checkpoint', async () => {
    const owner = await createLaptopOwner();
    await runRevaluation();
    const { cursor } = await owner.pullPage();

    await server.database.deleteFrom('checkpoints').execute();
    await runRevaluation();

    expect((await owner.pullPage()).cursor).toEqual(cursor);
  });

  test('two concurrent runs record one snapshot', async () => {
    const owner = await createLaptopOwner();

    await Promise.all([runRevaluation(), runRevaluation()]);

    expect((await owner.pullRows()).snapshots).toMatchObject([{ marketPriceMinor: 60_000 }]);
  });

  test('retains a price that the user records during the lookup', async () => {
    const owner = await createLaptopOwner();
    async function findPrices(queries) {
      await owner.recordLaptopPrice(70_000);
      return server.dependencies.priceLookup.findPrices(queries);
    }

    await runRevaluation({ priceLookup: { findPrices } });

    expect(await owner.pullLaptop()).toMatchObject({
      marketPriceMinor: 70_000,
      marketPriceSource: 'user',
    });
  });

  test('a user whose run failed is revalued by the next run', async () => {
    const owner = await createLaptopOwner();
    await runRevaluation({
      priceLookup: { findPrices: () => Promise.reject(new Error('Lookup failed')) },
    });

    await runRevaluation();

    expect(await owner.pullLaptop()).toMatchObject({ marketPriceMinor: 60_000 });
  });
});
