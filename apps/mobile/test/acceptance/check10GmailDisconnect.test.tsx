import { screen } from '@testing-library/react-native';
import { connectGmail, openGmailDisclosure } from '../gmailInteractions';
import { pressButton, pressTab } from '../interactions';

test('retains the imported items after Gmail is disconnected', async () => {
  const { receiveOrder } = await openGmailDisclosure();
  await receiveOrder('Camping Tent');
  await connectGmail();

  await pressButton('Disconnect');
  await pressButton('Disconnect Gmail');

  expect(await screen.findByText('Not connected')).toBeOnTheScreen();
  await pressTab('Inventory');
  expect(await screen.findByRole('button', { name: /^Camping Tent/ })).toBeOnTheScreen();
});
