import { screen, waitFor } from '@testing-library/react-native';
import {
  buildForwardingConfirmationEmail,
  buildOrderEmail,
  forwardEmail,
} from '../../../test/forwardEmail';
import { pressButton, pressTab } from '../../../test/interactions';
import { renderSignedInApp } from '../../../test/renderApp';

const CONFIRMATION_URL = 'https://mail-settings.google.com/mail/vf-abc';

let account;
let device;

beforeEach(async () => {
  ({ account, device } = await renderSignedInApp());
  await pressTab('Settings');
});

describe('the forwarding screen', () => {
  async function openWaitingConfirmation() {
    await forwardEmail(account, buildForwardingConfirmationEmail({ url: CONFIRMATION_URL }));
    device.enterForeground();
    await pressButton('Set up automatic forwarding, Gmail’s confirmation is waiting');
  }

  test('copies the address', async () => {
    await pressButton('Set up automatic forwarding');

    await pressButton('Copy address');

    await waitFor(() => expect(device.getClipboardText()).toBe(account.forwardingAddress));
  });

  test("opens the link of Gmail's confirmation", async () => {
    await openWaitingConfirmation();

    await pressButton('Confirm');

    expect(device.getOpenedUrls()).toEqual([CONFIRMATION_URL]);
  });

  test('removes a dismissed confirmation', async () => {
    await openWaitingConfirmation();

    await pressButton('Dismiss');

    await waitFor(() =>
      expect(screen.queryByText('Gmail asks you to confirm')).not.toBeOnTheScreen(),
    );
  });
});

describe('the email activity screen', () => {
  test('lists the shop and the outcome of an email', async () => {
    await forwardEmail(account, buildOrderEmail());

    await pressButton('Recent email activity');

    expect(
      await screen.findByRole('button', { name: /^Northwind, 1 item added/ }),
    ).toBeOnTheScreen();
  });

  test('opens the asset form from an email that could not be read', async () => {
    await forwardEmail(account, 'not a MIME message');
    await pressButton('Recent email activity');
    await pressButton(/Couldn’t be read/);

    await pressButton('Add manually');

    expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
  });

  test('loads the list by itself when the connection returns', async () => {
    await forwardEmail(account, buildOrderEmail());
    device.goOffline();
    await pressButton('Recent email activity');
    await screen.findByRole('heading', { name: 'Needs connection' });

    device.goOnline();

    expect(await screen.findByText('1 item added')).toBeOnTheScreen();
  });
});
