import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { signInHeadlessClient } from '../../../test/headlessClient';
import { fillField, pressButton, pressTab } from '../../../test/interactions';
import { createTestDevice, renderApp } from '../../../test/renderApp';
import { callTestServer } from '../../../test/server/callTestServer';
import { createTestUser } from '../../../test/testUser';
import { createApiClient } from '../../api';

const PASSWORD = 'correct horse battery';

async function renderWelcome({ email = `${randomUUID()}@example.test`, ...deviceOptions } = {}) {
  const device = await createTestDevice(deviceOptions);
  await renderApp(device);
  await fillField('Email', email);
  return { device, email };
}

async function renderCodeScreen(options) {
  const result = await renderWelcome(options);
  await pressButton('Email me a code instead');
  await screen.findByText('Check your email');
  return result;
}

async function enterEmailedCode(email) {
  await screen.findByText('Check your email');
  await fillField('Sign-in code', await callTestServer('getSignInCode', { email }));
}

async function enterWrongCode(email) {
  const correctCode = await callTestServer('getSignInCode', { email });
  await fillField('Sign-in code', correctCode === '000000' ? '111111' : '000000');
  await screen.findByDisplayValue('');
}

async function submitPassword(password) {
  await fillField('Password', password);
  await pressButton('Sign in');
}

async function expectSignedIn() {
  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
}

async function expectPasswordAccepted({ services }, json) {
  const request = { method: 'POST', path: '/auth/password-sign-in', json };
  await expect(createApiClient(services).requestJson(request)).resolves.toHaveProperty('token');
}

describe('with a password', () => {
  test('signs in to an existing account', async () => {
    const { email } = await createTestUser({ password: PASSWORD });
    await renderWelcome({ email });

    await submitPassword(PASSWORD);

    await expectSignedIn();
  });

  test('shows a wrong password at its field and retains what was typed', async () => {
    await renderWelcome();

    await submitPassword('wrong password');

    expect(await screen.findByText('That email and password don’t match.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('wrong password');
  });

  test('reports an unreachable server', async () => {
    const { device } = await renderWelcome();
    device.goOffline();

    await submitPassword(PASSWORD);

    expect(await screen.findByText(/^Can’t sign in right now/)).toBeOnTheScreen();
  });

  test('creates an account after its address is verified', async () => {
    const { device, email } = await renderWelcome();

    await pressTab('Create account');
    await fillField('Password', PASSWORD);
    await pressButton('Create account');
    await enterEmailedCode(email);

    await expectSignedIn();
    await expectPasswordAccepted(device, { email, password: PASSWORD });
  });

  test('refuses a short password for a new account', async () => {
    await renderWelcome();

    await pressTab('Create account');
    await fillField('Password', 'short');
    await pressButton('Create account');

    expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
  });

  test('replaces a forgotten password', async () => {
    const { email } = await createTestUser({ password: 'forgotten password' });
    const { device } = await renderWelcome({ email });

    await pressButton('Forgot password?');
    await fillField('New password', PASSWORD);
    await pressButton('Send code');
    await enterEmailedCode(email);

    await expectSignedIn();
    await expectPasswordAccepted(device, { email, password: PASSWORD });
  });
});

describe('with an emailed code', () => {
  test("creates an account with the device's currency and time zone", async () => {
    const { email } = await renderCodeScreen({ currency: 'JPY', timeZone: 'Asia/Tokyo' });

    await enterEmailedCode(email);

    await expectSignedIn();
    const { settings } = (await signInHeadlessClient({ email })).getState().account;
    expect(settings).toMatchObject({ homeCurrency: 'JPY', timeZone: 'Asia/Tokyo' });
  });

  test('asks for a valid address before sending a code', async () => {
    await renderWelcome({ email: 'sam' });

    await pressButton('Email me a code instead');

    expect(await screen.findByText(/^Enter an email address/)).toBeOnTheScreen();
  });

  test('reports a wrong code', async () => {
    const { email } = await renderCodeScreen();

    await enterWrongCode(email);

    expect(await screen.findByText(/^That code isn’t right/)).toBeOnTheScreen();
  });

  test('asks for a new code after five wrong attempts', async () => {
    const { email } = await renderCodeScreen();
    for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
      await enterWrongCode(email);
    }

    await enterEmailedCode(email);

    expect(await screen.findByText(/^Too many attempts. Send a new code/)).toBeOnTheScreen();
  });

  test('accepts a code that was sent again after the countdown', async () => {
    const { device, email } = await renderCodeScreen({ currentTime: '2027-01-08T12:00:00Z' });
    device.setCurrentTime('2027-01-08T12:00:30Z');

    await pressButton('Send a new code');
    await screen.findByText('Send a new code in 0:30');
    await enterEmailedCode(email);

    await expectSignedIn();
  });

  test('retries a code that was entered offline', async () => {
    const { device, email } = await renderCodeScreen();
    device.goOffline();
    await enterEmailedCode(email);
    await screen.findByText(/^Can’t sign in right now/);

    device.goOnline();
    await pressButton('Retry');

    await expectSignedIn();
  });
});
