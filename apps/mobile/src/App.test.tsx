import { buildAsset } from '@inventory/core/test';
import { screen, waitFor } from '@testing-library/react-native';
import { signInHeadlessClient } from '../test/headlessClient';
import { pressButton } from '../test/interactions';
import { createTestDevice, renderApp, renderSignedInApp, restartApp } from '../test/renderApp';
import { createTestUser, writeServerRows } from '../test/testUser';

const laptop = buildAsset({ name: 'Laptop' });

function buildReviewAsset() {
  return buildAsset({ status: 'pending_review', reviewReason: 'low_confidence' });
}

async function renderOfflineAppWithUnsentEdit() {
  const account = await createTestUser({ assets: [laptop] });
  const device = await createTestDevice();
  const client = await signInHeadlessClient(account, device);
  const changes = { room: 'Office' };
  await client.commitMutations({ type: 'updateAssets', assetIds: [laptop.id], changes });
  await client.close();
  device.goOffline();
  await renderApp(device);
  await screen.findByText('Laptop');
  return { device, otherClient: await signInHeadlessClient(account) };
}

async function renderAppWithRejectedEdit() {
  const { device, otherClient } = await renderOfflineAppWithUnsentEdit();
  await otherClient.commitMutations({ type: 'deleteAssets', assetIds: [laptop.id] });
  await otherClient.runSync();
  device.goOnline();
  // Home mounts new banners when the deletion arrives.
  await screen.findByText('No items yet');
}

describe('launch', () => {
  test('hides the splash screen', async () => {
    const device = await createTestDevice();

    await renderApp(device);

    await waitFor(() => expect(device.isSplashScreenVisible()).toBe(false));
  });

  test('shows the stored rows while offline', async () => {
    const { device } = await renderSignedInApp({ assets: [buildReviewAsset(), laptop] });
    device.goOffline();

    await restartApp(device);

    expect(await screen.findByLabelText('Inventory, 1 to review')).toBeOnTheScreen();
  });

  test("saves the device's new time zone to the account", async () => {
    const { account, device } = await renderSignedInApp();
    const otherClient = await signInHeadlessClient(account);
    device.setRegionalSettings({ timeZone: 'Pacific/Honolulu' });

    await restartApp(device);

    await waitFor(async () => {
      await otherClient.runSync();
      expect(otherClient.getState().account.settings.timeZone).toBe('Pacific/Honolulu');
    });
  });

  test('offers a retry when the database fails to open', async () => {
    const { device } = await renderSignedInApp();
    const { databaseFiles } = device.services;
    jest.spyOn(databaseFiles, 'openDatabase').mockRejectedValueOnce(new Error('disk I/O error'));
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    await restartApp(device);

    await pressButton('Try again');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });
});

describe('sync', () => {
  test('shows a row written on the server without a reload', async () => {
    const { account, device } = await renderSignedInApp();

    await writeServerRows(account, { assets: [buildReviewAsset()] });
    device.enterForeground();

    expect(await screen.findByLabelText('Inventory, 1 to review')).toBeOnTheScreen();
  });

  test('applies the appearance that another device selected', async () => {
    const { account, device } = await renderSignedInApp();
    const otherClient = await signInHeadlessClient(account);
    await otherClient.commitMutations({ type: 'updateSettings', changes: { appearance: 'dark' } });
    await otherClient.runSync();

    device.enterForeground();

    await waitFor(() => expect(device.getSystemAppearance()).toBe('dark'));
  });

  test('counts the unsent changes while offline', async () => {
    await renderOfflineAppWithUnsentEdit();

    expect(await screen.findByText('You’re offline. 1 change will sync later.')).toBeOnTheScreen();
  });

  test('says which change was rejected and why', async () => {
    await renderAppWithRejectedEdit();

    const expectedText = 'Couldn’t save your changes to “Laptop”. The item has been deleted.';
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('removes a dismissed rejection', async () => {
    await renderAppWithRejectedEdit();

    await pressButton('Dismiss');

    await waitFor(() => expect(screen.queryByText(/^Couldn’t save/)).not.toBeOnTheScreen());
  });

  test('explains a revoked session on the Welcome screen', async () => {
    const { device, otherClient } = await renderOfflineAppWithUnsentEdit();
    const request = { method: 'DELETE', path: '/sessions/others' };
    await otherClient.getSession().apiClient.sendRequest(request);

    device.goOnline();

    expect(await screen.findByText(/^You were signed out.*1 unsent change/)).toBeOnTheScreen();
  });
});
