import { waitFor } from '@testing-library/react-native';
import { signInHeadlessClient } from './headlessClient';

/** Syncs a second device until each named asset has the expected fields, and fails on timeout. */
export async function waitForServerAssets(account, expectedFieldsByName) {
  const client = await signInHeadlessClient(account);
  await waitFor(async () => {
    await client.runSync();
    const assets = await client.listRows('assets');
    const assetByName = Object.fromEntries(assets.map((asset) => [asset.name, asset]));
    expect(assetByName).toMatchObject(expectedFieldsByName);
  });
}
