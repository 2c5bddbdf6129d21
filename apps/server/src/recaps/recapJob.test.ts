import { buildCreatePurchase, buildMutation } from '@inventory/core/test';
import { startTestServer } from '../../test';
import { recapJob } from './recapJob';

const FRIDAY_NOON = '2027-01-08T12:00:00Z';

let server;

beforeAll(async () => {
  server = await startTestServer({ environment: { ROLES: 'api' } });
});

afterAll(() => server.stop());

function runJobAt(timestamp) {
  server.clock.setTime(timestamp);
  return recapJob.run(server.dependencies);
}

/** The user's recap day is Monday, and their first recap is for 28 December to 3 January. */
async function createUserWithRecap(timeZone = 'UTC') {
  server.clock.setTime(FRIDAY_NOON);
  const user = await server.signInUser({ timeZone });
  await user.pushMutations(buildCreatePurchase());
  await runJobAt(FRIDAY_NOON);
  return user;
}

async function pullWeeks(user) {
  const { recaps } = await user.pullRows();
  return recaps.map(({ weekStart, weekEnd }) => `${weekStart}/${weekEnd}`).sort();
}

test('creates the recap when the recap day starts in the user’s time zone', async () => {
  const aucklandUser = await createUserWithRecap('Pacific/Auckland');
  const londonUser = await createUserWithRecap('Europe/London');

  await runJobAt('2027-01-10T11:00:00Z'); // Monday 00:00 in Auckland

  expect(await pullWeeks(aucklandUser)).toEqual(['2026-12-28/2027-01-03', '2027-01-04/2027-01-10']);
  expect(await pullWeeks(londonUser)).toEqual(['2026-12-28/2027-01-03']);
});

test('creates every week that was missed during downtime', async () => {
  const user = await createUserWithRecap();

  await runJobAt('2027-01-20T12:00:00Z');

  expect(await pullWeeks(user)).toEqual([
    '2026-12-28/2027-01-03',
    '2027-01-04/2027-01-10',
    '2027-01-11/2027-01-17',
  ]);
});

test('a second run changes nothing, even without its checkpoint', async () => {
  const user = await createUserWithRecap();
  const { cursor } = await user.pullPage();

  await server.database.deleteFrom('checkpoints').execute();
  await runJobAt(FRIDAY_NOON);

  expect((await user.pullPage()).cursor).toEqual(cursor);
});

test('two concurrent runs create one recap', async () => {
  const user = await createUserWithRecap();

  await Promise.all([runJobAt('2027-01-11T00:00:00Z'), runJobAt('2027-01-11T00:00:00Z')]);

  expect(await pullWeeks(user)).toEqual(['2026-12-28/2027-01-03', '2027-01-04/2027-01-10']);
});

test('creates the next recap on the new day when the weekday changes', async () => {
  const user = await createUserWithRecap();
  await user.pushMutations(buildMutation({ type: 'updateSettings', changes: { recapWeekday: 6 } }));
  await runJobAt(FRIDAY_NOON);

  await runJobAt('2027-01-09T00:00:00Z');

  expect(await pullWeeks(user)).toEqual(['2026-12-28/2027-01-03', '2027-01-04/2027-01-08']);
});

test('adds a purchase to the latest recap when it is imported after its week', async () => {
  const user = await createUserWithRecap();

  await user.pushMutations(
    buildCreatePurchase({
      purchase: { orderDate: '2027-01-03' },
      assets: [{ unitPriceMinor: 4_500 }],
    }),
  );
  await runJobAt(FRIDAY_NOON);

  expect((await user.pullRows()).recaps).toMatchObject([{ change: { purchasesMinor: 4_500 } }]);
});

test('creates no recap for an empty inventory', async () => {
  const user = await server.signInUser();

  await runJobAt(FRIDAY_NOON);

  expect(await pullWeeks(user)).toEqual([]);
});
