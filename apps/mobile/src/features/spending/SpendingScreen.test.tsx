import { buildAsset, buildPurchase } from '@inventory/core/test';
import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, pressTab } from '../../../test/interactions';
import { createTestDevice, renderSignedInApp } from '../../../test/renderApp';

const purchase = buildPurchase({ merchant: 'Corner Toys' });
const pencils = buildAsset({
  name: 'Pencils',
  quantity: 2,
  unitPriceMinor: 100,
  purchaseDate: '2026-02-10',
});
const kites = buildAsset({
  name: 'Kites',
  quantity: 5,
  unitPriceMinor: 500,
  purchaseDate: '2026-06-10',
  purchaseId: purchase.id,
});

async function renderSpending(assets = [pencils, kites]) {
  const device = await createTestDevice({ currentTime: '2027-01-08T12:00:00Z' });
  await renderSignedInApp({ device, assets, purchases: [purchase] });
  await pressButton('See all');
}

test('totals 2 at 1.00 and 5 at 5.00 as 27.00', async () => {
  await renderSpending();

  expect(await screen.findByLabelText('Total spent, $27.00')).toBeOnTheScreen();
});

test("shows a shop's items when its row is pressed", async () => {
  await renderSpending();
  await pressButton('By shop');

  await pressButton('Corner Toys, $25.00');

  expect(await screen.findByText(/^(Kites|Pencils)$/)).toHaveTextContent('Kites');
});

test("shows a month's items when its bar is pressed", async () => {
  await renderSpending();
  const chart = await screen.findByLabelText(/^Spending by month/);

  fireEvent(chart, 'responderRelease', { nativeEvent: { locationX: 1, locationY: 50 } });

  expect(await screen.findByText(/^(Kites|Pencils)$/)).toHaveTextContent('Pencils');
});

test('says when nothing was bought in the selected period', async () => {
  await renderSpending();

  await pressTab('3 months');

  expect(await screen.findByText(/^You have no purchases in the last 3 months/)).toBeOnTheScreen();
});

test('opens on all time when every purchase is older than 12 months', async () => {
  await renderSpending([{ ...kites, purchaseDate: '2020-06-10' }]);

  expect(await screen.findByRole('tab', { name: 'All time' })).toBeSelected();
});
