import { buildAsset } from '@inventory/core/test';
import { screen, waitFor } from '@testing-library/react-native';
import { openInventoryItem } from '../assetInteractions';
import { signInHeadlessClient } from '../headlessClient';
import { fillField, pressButton } from '../interactions';
import { renderSignedInApp } from '../renderApp';

async function pullAssetNames(client) {
  await client.runSync();
  return (await client.listRows('assets')).map(({ name }) => name);
}

test('delivers a name that was edited offline to another device after reconnecting', async () => {
  const { account, device } = await renderSignedInApp({ assets: [buildAsset({ name: 'Laptop' })] });
  const otherClient = await signInHeadlessClient(account);
  device.goOffline();
  await openInventoryItem('Laptop');
  await pressButton('Edit');
  await fillField('Name', 'Work laptop');
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Work laptop' });
  expect(await pullAssetNames(otherClient)).toEqual(['Laptop']);

  device.goOnline();

  await waitFor(async () => expect(await pullAssetNames(otherClient)).toEqual(['Work laptop']));
});
