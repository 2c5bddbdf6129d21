import { screen } from '@testing-library/react-native';
import { pressButton, pressTab } from './interactions';
import { renderSignedInApp } from './renderApp';
import { callTestServer } from './server/callTestServer';

/** Launches the app for a new user and opens the Gmail disclosure from Settings. */
export async function openGmailDisclosure() {
  const { account, device } = await renderSignedInApp();

  /** Allows access on the consent page, and returns the URL that the browser returns to the app. */
  function submitConsent(authorizationUrl, form = {}) {
    return callTestServer('submitGmailConsent', { account, authorizationUrl, form });
  }

  /** Adds the confirmation of an order for one item to the mailbox, and returns its thread ID. */
  function receiveOrder(name, { ageDays = 0 } = {}) {
    const order = { items: [{ name, price: 250 }] };
    return callTestServer('addGmailOrder', { account, order, ageDays });
  }

  device.setAuthSessionHandler((authorizationUrl) => submitConsent(authorizationUrl));
  await pressTab('Settings');
  await pressButton('Connect Gmail');
  return { account, device, submitConsent, receiveOrder };
}

/** Accepts the disclosure and waits until the first import has ended. */
export async function connectGmail() {
  await pressButton('Agree and connect');
  await screen.findByText('Connected');
}
