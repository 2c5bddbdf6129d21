import { buildAsset } from '@inventory/core/test';
import { screen } from '@testing-library/react-native';
import { openInventoryItem, sellOpenItem } from '../assetInteractions';
import { pressButton, pressTab } from '../interactions';
import { createTestDevice, renderSignedInApp } from '../renderApp';

test('moves an item that is sold for 500 from Inventory and the total to History', async () => {
  await renderSignedInApp({
    device: await createTestDevice({ currentTime: '2027-01-08T12:00:00Z' }),
    assets: [
      buildAsset({ name: 'Laptop', unitPriceMinor: 100_000 }),
      buildAsset({ name: 'Ring', category: 'jewelry', unitPriceMinor: 20_000 }),
    ],
  });
  await openInventoryItem('Laptop');

  await sellOpenItem('500');

  await pressButton('Back');
  await screen.findByRole('button', { name: /^Ring,/ });
  expect(screen.queryByRole('button', { name: /^Laptop,/ })).not.toBeOnTheScreen();
  await pressTab('Home');
  expect(await screen.findByLabelText('Total value, $200')).toBeOnTheScreen();
  await pressTab('History');
  expect(
    await screen.findByLabelText('Laptop, Jan 8 · paid $1,000.00, $500.00, −$500.00'),
  ).toBeOnTheScreen();
});
