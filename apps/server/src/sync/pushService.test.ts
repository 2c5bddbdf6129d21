import { randomUUID } from 'node:crypto';
import {
  buildAsset,
  buildCreatePurchase,
  buildMutation,
  buildPurchase,
} from '@inventory/core/test';
import { sql } from 'kysely';
import { startTestServer } from '../../test';

let server;
let user;

beforeAll(async () => {
  server = await startTestServer({ now: '2027-01-08T12:00:00.000Z' });
});
beforeEach(async () => {
  user = await server.signInUser();
});
afterAll(() => server.stop());

async function createAsset(overrides = {}) {
  const mutation = buildCreatePurchase({ assets: [overrides] });
  await user.pushMutations(mutation);
  return { assetId: mutation.assets[0].id, purchaseId: mutation.purchase.id };
}

function buildUpdate(assetId, changes) {
  return buildMutation({ type: 'updateAssets', assetIds: [assetId], changes });
}

function buildAddAttachment(kind, parentId) {
  const attachment = { kind, parentId, fileId: randomUUID(), contentType: 'image/jpeg' };
  return buildMutation({ type: 'addAttachment', attachment });
}

test('stores the rows of an accepted mutation', async () => {
  const { assetId, purchaseId } = await createAsset({
    name: 'Étagère',
    unitPriceMinor: 999_999_999_999,
  });

  const { purchases, assets } = await user.pullRows();

  const createdAt = '2027-01-08T12:00:00.000Z';
  expect(purchases).toEqual([buildPurchase({ id: purchaseId, createdAt })]);
  expect(assets).toEqual([
    buildAsset({
      id: assetId,
      purchaseId,
      createdAt,
      name: 'Étagère',
      unitPriceMinor: 999_999_999_999,
    }),
  ]);
});

test('does not apply a retried mutation again', async () => {
  const { assetId } = await createAsset();
  const firstRename = buildUpdate(assetId, { name: 'First' });
  await user.pushMutations(firstRename, buildUpdate(assetId, { name: 'Second' }));

  await user.pushMutations(firstRename);

  expect((await user.pullRows()).assets).toMatchObject([{ name: 'Second' }]);
});

test('accepts every copy of a mutation that is pushed in parallel', async () => {
  const mutation = buildCreatePurchase();

  const results = await Promise.all([1, 2, 3].map(() => user.pushMutations(mutation)));

  expect(results.flat().map(({ rejection }) => rejection)).toEqual([null, null, null]);
});

test('returns the stored rejection for a retry that would now be valid', async () => {
  const creation = buildCreatePurchase();
  const rename = buildUpdate(creation.assets[0].id, { name: 'Renamed' });
  await user.pushMutations(rename, creation);

  const [result] = await user.pushMutations(rename);

  expect(result.rejection.code).toBe('asset_not_found');
});

test('merges parallel edits of different fields', async () => {
  const { assetId } = await createAsset();

  await Promise.all([
    user.pushMutations(buildUpdate(assetId, { name: 'Work laptop' })),
    user.pushMutations(buildUpdate(assetId, { room: 'Office' })),
  ]);

  expect((await user.pullRows()).assets).toMatchObject([{ name: 'Work laptop', room: 'Office' }]);
});

test('names the field of an invalid mutation', async () => {
  const [result] = await user.pushMutations(buildCreatePurchase({ assets: [{ quantity: 0 }] }));

  expect(result.rejection).toMatchObject({ code: 'invalid_field', field: 'quantity' });
});

test.each([
  ['an unknown type', buildMutation({ type: 'unknownType' })],
  ['a time that PostgreSQL refuses', { ...buildCreatePurchase(), createdAt: '0000-01-01' }],
  ['a NUL character that its rejection quotes', buildCreatePurchase({ purchase: { id: '\0' } })],
])('continues after a mutation with %s', async (_description, invalidMutation) => {
  const results = await user.pushMutations(invalidMutation, buildCreatePurchase());

  expect(results).toMatchObject([{ rejection: { code: 'invalid_field' } }, { rejection: null }]);
});

test('rolls back the earlier writes of a mutation that PostgreSQL refuses', async () => {
  await sql`ALTER TABLE assets ADD CHECK (name <> 'Refused')`.execute(server.database);

  await createAsset({ name: 'Refused' });

  expect((await user.pullRows()).purchases).toEqual([]);
});

test.each([
  ['UTC', '2027-01-09', undefined],
  ['UTC', '2027-01-10', 'date_in_future'],
  ['Pacific/Kiritimati', '2027-01-10', undefined],
  ['Unknown/Zone', '2027-01-10', 'date_in_future'],
])(
  'in time zone %s, a purchase dated %s has rejection %s',
  async (timeZone, orderDate, expectedCode) => {
    const { pushMutations } = await server.signInUser({ timeZone });

    const [result] = await pushMutations(buildCreatePurchase({ purchase: { orderDate } }));

    expect(result.rejection?.code).toBe(expectedCode);
  },
);

test("deletes the purchase, snapshots and attachments with a purchase's last asset", async () => {
  const { assetId, purchaseId } = await createAsset({ manualValueMinor: 500 });
  await user.pushMutations(
    buildAddAttachment('photo', assetId),
    buildAddAttachment('receipt', purchaseId),
  );

  await user.pushMutations(buildMutation({ type: 'deleteAssets', assetIds: [assetId] }));

  expect(await user.pullRows()).toMatchObject({
    purchases: [],
    assets: [],
    snapshots: [],
    attachments: [],
  });
});

test('retains the Gmail link of a purchase that is edited', async () => {
  const { purchaseId } = await createAsset();
  await server.database
    .updateTable('purchases')
    .set({ gmailMailboxAddress: 'ada+shop@example.test', gmailThreadId: '18c2f' })
    .where('id', '=', purchaseId)
    .execute();

  await user.pushMutations(
    buildMutation({ type: 'updatePurchase', purchaseId, changes: { merchant: 'Shop' } }),
  );

  expect((await user.pullRows()).purchases).toMatchObject([
    {
      merchant: 'Shop',
      gmailUrl:
        'https://mail.google.com/mail/mu/mp/?authuser=ada%2Bshop%40example.test#cv/All%20Mail/18c2f',
    },
  ]);
});

test('stores changed settings in the account', async () => {
  const changes = { appearance: 'dark', minimumItemPrice: { amountMinor: 500, currency: 'EUR' } };

  await user.pushMutations(buildMutation({ type: 'updateSettings', changes }));

  expect((await user.pullAccount()).settings).toMatchObject(changes);
});
