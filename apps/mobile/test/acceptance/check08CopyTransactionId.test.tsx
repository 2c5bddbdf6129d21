import { buildAsset, buildPurchase } from '@inventory/core/test';
import { screen } from '@testing-library/react-native';
import { openInventoryItem } from '../assetInteractions';
import { pressButton } from '../interactions';
import { renderSignedInApp } from '../renderApp';

test('copies the transaction ID when it is tapped', async () => {
  const purchase = buildPurchase({ transactionId: 'W1284906631' });
  const asset = buildAsset({ name: 'Laptop', purchaseId: purchase.id });
  const { device } = await renderSignedInApp({ purchases: [purchase], assets: [asset] });
  await openInventoryItem('Laptop');

  await pressButton(/^Transaction ID/);

  expect(await screen.findByText('Copied')).toBeOnTheScreen();
  expect(device.getClipboardText()).toBe('W1284906631');
});
