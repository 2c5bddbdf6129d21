import { buildAsset } from '@inventory/core/test';
import { screen, waitFor } from '@testing-library/react-native';
import { signInHeadlessClient } from '../../../test/headlessClient';
import { fillField, pressButton, pressControl, pressTab } from '../../../test/interactions';
import { createTestDevice, renderSignedInApp } from '../../../test/renderApp';
import { callTestServer } from '../../../test/server/callTestServer';
import { createApiClient } from '../../api';

const OLD_PASSWORD = 'old password';
const NEW_PASSWORD = 'new password';

async function renderSettings(options?) {
  const result = await renderSignedInApp(options);
  await pressTab('Settings');
  return result;
}

async function savePassword() {
  await fillField('New password', NEW_PASSWORD);
  await pressButton('Save password');
}

async function expectNewPasswordAccepted({ account, device }) {
  await screen.findByText('Password saved');
  const json = { email: account.email, password: NEW_PASSWORD };
  const request = { method: 'POST', path: '/auth/password-sign-in', json };
  await expect(createApiClient(device.services).requestJson(request)).resolves.toHaveProperty(
    'token',
  );
}

async function expectScheduledWeekday(device, isoWeekday) {
  await waitFor(() => expect(device.getScheduledNotification()).toMatchObject({ isoWeekday }));
}

describe('preferences', () => {
  test('regenerating replaces the forwarding address', async () => {
    const { account } = await renderSettings();

    await pressButton('Regenerate');
    await pressButton('Get new address');
    await screen.findByText('You have a new address');

    expect(screen.getByText(/@in\.example\.test$/)).not.toHaveTextContent(
      account.forwardingAddress,
    );
  });

  test('saves the minimum item price in the selected home currency', async () => {
    await renderSettings();
    await pressButton(/^Home currency/);
    await pressControl('radio', /^EUR/);
    await screen.findByRole('button', { name: 'Home currency, EUR' });

    await pressButton('Skip items under, None');
    await fillField('Price per item', '25');
    await pressButton('Save');

    expect(await screen.findByText('€25.00')).toBeOnTheScreen();
  });
});

describe('account', () => {
  test('sets a first password', async () => {
    const user = await renderSettings();

    await pressButton('Set a password');
    await savePassword();

    await expectNewPasswordAccepted(user);
  });

  test('shows a wrong current password at its field', async () => {
    await renderSettings({ password: OLD_PASSWORD });

    await pressButton('Change password');
    await fillField('Current password', 'wrong password');
    await savePassword();

    expect(await screen.findByText('That isn’t your current password.')).toBeOnTheScreen();
  });

  test('replaces a forgotten password with an emailed code, and stays signed in', async () => {
    const user = await renderSettings({
      password: OLD_PASSWORD,
      assets: [buildAsset({ name: 'Tent' })],
    });

    await pressButton('Change password');
    await pressButton('Forgot your current password?');
    await screen.findByText('Check your email');
    await fillField('Code', await callTestServer('getSignInCode', user.account));
    await savePassword();

    await expectNewPasswordAccepted(user);
    expect(await screen.findByText('Tent')).toBeOnTheScreen();
  });

  test('signs out the other devices', async () => {
    const { account } = await renderSettings();
    const otherClient = await signInHeadlessClient(account);

    await pressButton('Sign out other devices');
    await pressButton('Sign them out');
    await screen.findByText('Other devices signed out');
    await Promise.all([otherClient.waitForSessionChange(), otherClient.runSync()]);

    expect(otherClient.getSessionState().status).toBe('signedOut');
  });

  test('offline, an action that needs the server is replaced by "Needs connection"', async () => {
    const { device } = await renderSettings();

    device.goOffline();

    await screen.findAllByText('Needs connection');
    expect(screen.queryByRole('button', { name: /^Delete account/ })).toBeNull();
  });

  test('signing out warns about unsent changes', async () => {
    const { device } = await renderSettings();
    device.goOffline();
    await pressControl('switch', 'Weekly recap');

    await pressButton('Sign out');

    expect(await screen.findByText(/You’ll lose 1 unsent change/)).toBeOnTheScreen();
  });
});

describe('weekly recap notification', () => {
  test('launching the app does not ask for permission', async () => {
    const { device } = await renderSettings();

    await screen.findByRole('switch', { name: 'Weekly recap' });

    expect(await device.services.notifications.permission.getStatus()).toBe('undetermined');
  });

  test('a refused permission leads to the system settings', async () => {
    const { device } = await renderSettings();
    device.setNotificationPermission('undetermined', { promptResult: 'denied' });

    await pressControl('switch', 'Weekly recap');
    await pressButton(/^Notifications are off, Turn them on/);

    expect(device.hasOpenedSystemSettings()).toBe(true);
  });

  test('is rescheduled when another device changes the day', async () => {
    const { account, device } = await renderSettings();
    await pressControl('switch', 'Weekly recap');
    await expectScheduledWeekday(device, 1);
    const otherClient = await signInHeadlessClient(account);

    await otherClient.commitMutations({ type: 'updateSettings', changes: { recapWeekday: 5 } });
    await otherClient.runSync();
    device.enterForeground();

    await expectScheduledWeekday(device, 5);
  });

  test('is cancelled by signing out', async () => {
    const { device } = await renderSettings();
    await pressControl('switch', 'Weekly recap');
    await expectScheduledWeekday(device, 1);

    await pressButton('Sign out');
    await pressButton('Sign out now');
    await screen.findByLabelText('Email');

    expect(device.getScheduledNotification()).toBeNull();
  });

  test('a tap opens the recap from a cold start', async () => {
    const device = await createTestDevice();
    device.tapNotification();

    await renderSignedInApp({ device, assets: [buildAsset()] });

    expect(await screen.findByText('A quiet week')).toBeOnTheScreen();
  });
});
