import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { connectGmail, openGmailDisclosure } from '../../../test/gmailInteractions';
import { pressButton, pressTab } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { callTestServer } from '../../../test/server/callTestServer';

/** Accepts the disclosure in a browser that returns no URL, and resolves to the redirect URL. */
async function captureRedirectUrl({ device, submitConsent }) {
  const openAuthSession = jest.fn().mockResolvedValue(null);
  device.setAuthSessionHandler(openAuthSession);
  await pressButton('Agree and connect');
  await waitFor(() => expect(openAuthSession).toHaveBeenCalled());
  const [authorizationUrl] = openAuthSession.mock.lastCall;
  return submitConsent(authorizationUrl);
}

test('imports an older order when the user chooses 3 years', async () => {
  const { receiveOrder } = await openGmailDisclosure();
  await receiveOrder('Camping Tent', { ageDays: 700 });

  await pressTab('3 years');
  await connectGmail();

  await pressTab('Inventory');
  expect(await screen.findByRole('button', { name: /^Camping Tent/ })).toBeOnTheScreen();
});

test('connects when the redirect arrives only as a deep link', async () => {
  const app = await openGmailDisclosure();

  app.device.receiveUrl(await captureRedirectUrl(app));

  expect(await screen.findByText('Connected')).toBeOnTheScreen();
});

test('connects when the redirect launches the app', async () => {
  const app = await openGmailDisclosure();
  const redirectUrl = await captureRedirectUrl(app);
  screen.unmount();

  app.device.receiveUrl(redirectUrl);
  await renderApp(app.device);

  expect(await screen.findByText('Gmail is connected')).toBeOnTheScreen();
});

test('confirms once when the redirect arrives from the browser and as a deep link', async () => {
  const { device, submitConsent } = await openGmailDisclosure();
  device.setAuthSessionHandler(async (authorizationUrl) => {
    const redirectUrl = await submitConsent(authorizationUrl);
    device.receiveUrl(redirectUrl);
    return redirectUrl;
  });

  await connectGmail();

  expect(device.getHapticFeedbacks().filter((type) => type === 'success')).toHaveLength(1);
});

test('explains a permission that the user did not grant', async () => {
  const { device, submitConsent } = await openGmailDisclosure();
  device.setAuthSessionHandler((url) => submitConsent(url, { isScopeGranted: '' }));

  await pressButton('Agree and connect');

  expect(await screen.findByText(/^We need permission to read your email/)).toBeOnTheScreen();
});

test('offers "Reconnect Gmail" on Home after the token was revoked', async () => {
  const { account } = await openGmailDisclosure();
  await connectGmail();
  await callTestServer('revokeGmailTokens', { account });
  await pressButton('Sync now');
  await pressTab('Home');

  fireEvent.press(await screen.findByText('Reconnect Gmail'));
  await pressButton('Agree and connect');

  expect(await screen.findByText('Gmail is connected')).toBeOnTheScreen();
});

test('cannot connect while offline', async () => {
  const { device } = await openGmailDisclosure();

  device.goOffline();

  expect(await screen.findByRole('button', { name: 'Needs connection' })).toBeDisabled();
});
