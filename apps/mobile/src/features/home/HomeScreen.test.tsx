import { buildAsset } from '@inventory/core/test';
import { screen, waitFor } from '@testing-library/react-native';
import { createHeadlessClient } from '../../../test/headlessClient';
import { pressButton, pressTab } from '../../../test/interactions';
import { createTestDevice, renderApp, renderSignedInApp } from '../../../test/renderApp';
import { createTestUser, writeServerRows } from '../../../test/testUser';

// Jewelry does not depreciate, so its value equals its price.
function buildJewelry(overrides) {
  return buildAsset({ name: 'Ring', category: 'jewelry', ...overrides });
}

async function renderHome(assets) {
  const device = await createTestDevice({ currentTime: '2027-01-08T12:00:00Z' });
  return renderSignedInApp({ device, assets });
}

test('shows 2 at 1.00 and 5 at 5.00 as 27.00 in every total and chart', async () => {
  await renderHome([
    buildJewelry({ quantity: 2, unitPriceMinor: 100 }),
    buildJewelry({ quantity: 5, unitPriceMinor: 500 }),
  ]);

  expect(await screen.findByLabelText('Total value, $27')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Total paid, $27.00')).toBeOnTheScreen();
  expect(
    await screen.findByLabelText(/^Value over 12 months.*\$27 on Jan 8, 2027$/),
  ).toBeOnTheScreen();
  expect(await screen.findByLabelText(/^Spending by category: Jewelry,? \$27$/)).toBeOnTheScreen();
});

test('separates the weekly change into purchases and sales', async () => {
  await renderHome([
    buildJewelry({ unitPriceMinor: 20_000, purchaseDate: '2027-01-06' }),
    buildJewelry({
      unitPriceMinor: 5_000,
      status: 'sold',
      saleDate: '2027-01-07',
      saleTotalMinor: 9_000,
    }),
  ]);

  await pressButton('+$150 since last week');

  expect(await screen.findByText('+$200')).toBeOnTheScreen();
  expect(screen.getByText('−$50')).toBeOnTheScreen();
});

test('lists an amount with no exchange rate beside the total', async () => {
  await renderHome([
    buildJewelry({ unitPriceMinor: 10_000 }),
    buildJewelry({ unitPriceMinor: 5_000, currency: 'CHW' }),
  ]);

  expect(await screen.findByText('Plus CHW 50 with no exchange rate')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total value, $100')).toBeOnTheScreen();
});

test('does not claim that there are no items before the first sync', async () => {
  const device = await createTestDevice();
  const client = createHeadlessClient(device);
  await client.signIn(await createTestUser({ assets: [buildJewelry()] }));
  await client.close();
  device.goOffline();

  await renderApp(device);

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  expect(screen.queryByText('No items yet')).not.toBeOnTheScreen();
});

test('leads to Review when the only item is in review', async () => {
  await renderHome([buildJewelry({ status: 'pending_review', reviewReason: 'low_confidence' })]);

  await pressButton('Review');

  expect(await screen.findByRole('button', { name: 'Accept, Ring' })).toBeOnTheScreen();
});

test('copies the forwarding address from the empty state', async () => {
  const { account, device } = await renderHome([]);

  await pressButton(/^Copy forwarding address/);

  await waitFor(() => expect(device.getClipboardText()).toBe(account.forwardingAddress));
});

test('opens the form from the Add sheet', async () => {
  await renderHome([buildJewelry()]);

  await pressButton(/^Add/);
  await pressButton(/^Add manually/);

  expect(await screen.findByLabelText('Price each')).toBeOnTheScreen();
});

describe('after an item arrives while another tab is open', () => {
  beforeEach(async () => {
    const { account, device } = await renderHome([buildJewelry({ unitPriceMinor: 10_000 })]);
    await screen.findByLabelText('Total value, $100');
    await pressTab('Inventory');
    await writeServerRows(account, { assets: [buildJewelry({ unitPriceMinor: 5_000 })] });
    device.enterForeground();
    await screen.findByText('2 items');
  });

  test('does not recalculate', () => {
    expect(
      screen.getByLabelText('Total value, $100', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  test('recalculates on regaining focus', async () => {
    await pressTab('Home');

    expect(await screen.findByLabelText('Total value, $150')).toBeOnTheScreen();
  });
});
