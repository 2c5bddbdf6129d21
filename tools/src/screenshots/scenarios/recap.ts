import type { DemoItem, DemoOrder } from '@inventory/dev-server/demo/demoOrder';
import { writeDemoRecaps } from '@inventory/dev-server/demo/demoRecaps';
import { getUserDate } from '@inventory/server/accounts/userDate';
import { updateUser } from '@inventory/server/accounts/userRepository';
import { runUserTransaction } from '@inventory/server/sync/userTransaction';
import type { Scenario, ScenarioContext } from '../scenario';

const SUNDAY_ISO_WEEKDAY = 7;
const LONG_NAME =
  'Hand-knotted antique silk and wool carpet with a central medallion, floral borders and the original fringe, 340 x 245 cm';

/** Makes the latest recap cover the purchases of 1 to 7 days ago. */
async function setRecapDayToToday({ server, session }: ScenarioContext): Promise<void> {
  const { database, clock } = server.dependencies;
  await runUserTransaction(database, session.account.userId, (transaction) => {
    const today = getUserDate(transaction.user, clock.getNow());
    return updateUser(transaction, {
      recapWeekday: new Date(today).getUTCDay() || SUNDAY_ISO_WEEKDAY,
    });
  });
}

function createOrder(daysAgo: number, item: DemoItem, currency = 'USD'): DemoOrder {
  return { merchant: 'Harbor Outfitters', source: 'manual', daysAgo, currency, items: [item] };
}

const TENT: DemoItem = { name: 'Two-person tent', category: 'sports', unitPriceMinor: 32_900 };
const CAMERA: DemoItem = {
  name: 'Mirrorless camera',
  category: 'electronics',
  unitPriceMinor: 129_900,
};
const SOLD_CAMERA_ORDER = createOrder(400, { ...CAMERA, sale: { daysAgo: 3, totalMinor: 98_000 } });

const recapScenario = { prepare: setRecapDayToToday, taps: ['Weekly recap'] };

export const scenarios: Scenario[] = [
  {
    name: 'recap-earlier-week',
    hasDemoInventory: true,
    prepare: ({ server, session }) => writeDemoRecaps(server.dependencies, session.account.userId),
    taps: ['Weekly recap', 'Earlier week'],
    expectedText: 'What changed',
  },
  {
    ...recapScenario,
    name: 'recap',
    isMain: true,
    hasDemoInventory: true,
    expectedText: 'New this week',
  },
  {
    ...recapScenario,
    name: 'recap-warranties',
    isMain: true,
    hasDemoInventory: true,
    orders: [createOrder(353, { ...CAMERA, warrantyDays: 365 })],
    interact: ({ page }) => page.getByText('Notify me').scrollIntoViewIfNeeded(),
  },
  {
    ...recapScenario,
    name: 'recap-sale',
    orders: [createOrder(90, TENT), SOLD_CAMERA_ORDER],
    expectedText: 'Biggest changes',
  },
  {
    ...recapScenario,
    name: 'recap-quiet-week',
    orders: [createOrder(90, TENT), createOrder(200, CAMERA)],
    expectedText: 'A quiet week',
  },
  {
    ...recapScenario,
    name: 'recap-first-week',
    orders: [createOrder(0, TENT)],
    expectedText: 'This week so far',
  },
  {
    ...recapScenario,
    name: 'recap-currencies',
    orders: [
      createOrder(2, TENT, 'EUR'),
      createOrder(60, CAMERA, 'JPY'),
      createOrder(4, { name: 'Mate gourd set', category: 'home', unitPriceMinor: 480 }, 'UYI'),
    ],
    expectedText: 'New this week',
  },
  {
    ...recapScenario,
    name: 'recap-long-values',
    isMain: true,
    orders: [createOrder(2, { name: LONG_NAME, category: 'home', unitPriceMinor: 12_345_678_900 })],
    expectedText: 'New this week',
  },
  {
    name: 'recap-empty',
    async interact({ page, waitForText }) {
      await waitForText('No items yet');
      await page.evaluate(() => dispatchEvent(new Event('notificationtap')));
    },
    expectedText: 'No recap yet',
  },
  {
    ...recapScenario,
    name: 'recap-offline',
    orders: [createOrder(90, TENT)],
    interact: ({ goOffline }) => goOffline(),
    expectedText: 'You’re offline',
  },
  {
    ...recapScenario,
    name: 'recap-loading',
    orders: [createOrder(90, TENT)],
    deviceState: { stalledQueryPattern: 'document from recaps' },
  },
  {
    ...recapScenario,
    name: 'recap-error',
    orders: [createOrder(90, TENT)],
    deviceState: { failingQueryPattern: 'document from recaps' },
    expectedText: 'Can’t show your recap',
  },
];
