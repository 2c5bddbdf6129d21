import { buildAsset } from '@inventory/core/test';
import { fireEvent, screen } from '@testing-library/react-native';
import { signInHeadlessClient } from '../headlessClient';
import { fillField, pressButton, pressTab } from '../interactions';
import { renderSignedInApp } from '../renderApp';
import { callTestServer } from '../server/callTestServer';

/** Returns the sheet's button, which has the same name as the row that opens the sheet. */
async function typeConfirmation(word) {
  await pressTab('Settings');
  await pressButton('Delete account');
  await fillField('Type DELETE to confirm', word);
  await screen.findByDisplayValue(word);
  return screen.getAllByRole('button', { name: 'Delete account' }).at(-1);
}

async function deleteAccount() {
  fireEvent.press(await typeConfirmation('DELETE'));
  await screen.findByText('Your account has been deleted.');
}

test('after deleting the account, signing in with the same email starts empty', async () => {
  const { account } = await renderSignedInApp({ assets: [buildAsset()] });
  await deleteAccount();

  await fillField('Email', account.email);
  await pressButton('Email me a code instead');
  await screen.findByText('Check your email');
  await fillField('Sign-in code', await callTestServer('getSignInCode', account));

  expect(await screen.findByText('No items yet')).toBeOnTheScreen();
});

test('deleting the account clears this phone and the user’s other phone', async () => {
  const { account, device } = await renderSignedInApp({ assets: [buildAsset()] });
  const otherClient = await signInHeadlessClient(account);
  await deleteAccount();

  await Promise.all([otherClient.waitForSessionChange(), otherClient.runSync()]);

  expect(device.listDatabaseFileNames()).toEqual([]);
  expect(otherClient.device.listDatabaseFileNames()).toEqual([]);
});

test('the account cannot be deleted until DELETE is typed', async () => {
  await renderSignedInApp();

  expect(await typeConfirmation('DELET')).toBeDisabled();
});
