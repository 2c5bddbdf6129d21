import type { PushRequest, PushResponse } from '@inventory/core';
import { FOREIGN_CURRENCY_ORDERS, OVERSIZED_ORDER } from '../edgeCaseOrders';
import { openWithFailingQuery } from '../queryFaults';
import type { Scenario, ScenarioContext } from '../scenario';

const SEARCH_LABEL = 'Search items, shops or notes';
const ROW_NAME = /^MacBook/;
const SWIPE_X_POSITIONS = [300, 280, 250, 220, 190, 160];

async function swipeRow({ page, getControl }: ScenarioContext): Promise<void> {
  const row = getControl(ROW_NAME);
  // A trial tap waits until the row is stable, and does not press it.
  await row.tap({ trial: true });
  const y = await row.evaluate(
    (element) => element.getBoundingClientRect().top + element.clientHeight / 2,
  );
  const devToolsSession = await page.context().newCDPSession(page);
  for (const [index, x] of SWIPE_X_POSITIONS.entries()) {
    const type = index === 0 ? 'touchStart' : 'touchMove';
    await devToolsSession.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
  }
  await devToolsSession.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function rejectMutations({ page, server }: ScenarioContext): Promise<void> {
  await page.route(`${server.apiUrl}/sync/push`, (route) => {
    const { mutations } = route.request().postDataJSON() as PushRequest;
    const json: PushResponse = {
      results: mutations.map(({ id }) => ({
        mutationId: id,
        rejection: {
          code: 'invalid_field',
          field: null,
          message: 'Injected by a screenshot scenario',
        },
      })),
    };
    return route.fulfill({ json });
  });
}

/** Opens the Inventory tab of the demo account before the steps of `scenario`. */
function createInventoryScenario({ taps = [], ...scenario }: Scenario): Scenario {
  return { hasDemoInventory: true, ...scenario, taps: ['Inventory', ...taps] };
}

const inventoryScenarios: Scenario[] = [
  { name: 'inventory', isMain: true, expectedText: 'need a quick look' },
  { name: 'inventory-empty', hasDemoInventory: false, expectedText: 'No items yet' },
  { name: 'inventory-search', interact: ({ fillField }) => fillField(SEARCH_LABEL, 'apple') },
  {
    name: 'inventory-no-results',
    isMain: true,
    interact: ({ fillField }) => fillField(SEARCH_LABEL, 'kayak'),
    expectedText: 'Nothing matches',
  },
  { name: 'inventory-sort', taps: ['Highest value'], expectedText: 'Oldest first' },
  { name: 'inventory-category-filter', taps: ['Category', 'Electronics', 'Office'] },
  { name: 'inventory-filtered', taps: ['Category', 'Electronics', 'Done'] },
  {
    name: 'inventory-filtered-no-results',
    taps: ['Category', 'Pets', 'Done'],
    interact: ({ fillField }) => fillField(SEARCH_LABEL, 'sofa'),
    expectedText: 'Clear filters',
  },
  { name: 'inventory-swipe', interact: swipeRow },
  {
    name: 'inventory-swipe-confirmation',
    async interact(context) {
      await swipeRow(context);
      // Chromium can discard a tap that follows a fast swipe, as the end of its fling.
      await context
        .getControl(ROW_NAME)
        .locator('xpath=ancestor::*[.//*[text()="Delete"]][1]')
        .getByText('Delete')
        .click();
    },
    expectedText: 'I no longer have it',
  },
  {
    name: 'inventory-selection',
    isMain: true,
    taps: ['Select items', ROW_NAME],
    expectedText: '1 selected',
  },
  {
    name: 'inventory-selection-room',
    taps: ['Select items', 'Select all', 'Room, selected items'],
    expectedText: 'Room name',
  },
  {
    name: 'inventory-offline',
    taps: ['Select items', ROW_NAME, 'Category, selected items'],
    async interact({ goOffline, tapControl }) {
      await goOffline();
      await tapControl('Office');
    },
    expectedText: '1 change will sync later',
  },
  {
    name: 'inventory-rejected-change',
    prepare: rejectMutations,
    taps: ['Select items', ROW_NAME, 'Category, selected items', 'Office'],
    expectedText: 'Couldn’t save',
  },
  { name: 'inventory-currencies', orders: FOREIGN_CURRENCY_ORDERS, expectedText: 'Highest value' },
  {
    name: 'inventory-oversized',
    isMain: true,
    orders: [OVERSIZED_ORDER],
    expectedText: 'Highest value',
  },
  {
    name: 'inventory-loading',
    async interact({ waitForText, setDeviceState, launchApp, tapControl }) {
      await waitForText('Highest value');
      await setDeviceState({ stalledQueryPattern: 'document from assets' });
      await launchApp();
      await tapControl('Inventory');
    },
  },
  {
    name: 'inventory-error',
    interact: (context) => openWithFailingQuery(context, 'Inventory'),
    expectedText: 'Can’t show your items',
  },
];

export const scenarios = inventoryScenarios.map(createInventoryScenario);
