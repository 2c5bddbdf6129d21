import { screen } from '@testing-library/react-native';
import { buildEmail, buildForwardedOrderEmail, forwardEmail } from '../forwardEmail';
import { pressButton, pressTab } from '../interactions';
import { renderSignedInApp } from '../renderApp';

test('the item of a forwarded order appears in the open inventory', async () => {
  const { account } = await renderSignedInApp();
  await pressTab('Inventory');

  await forwardEmail(
    account,
    buildForwardedOrderEmail({ items: [{ name: 'Table Lamp', price: 64 }] }),
  );

  expect(
    await screen.findByRole('button', { name: /^Table Lamp, Northwind · Mar 2, 2026/ }),
  ).toBeOnTheScreen();
});

test('a forwarded order without readable items appears in the review queue', async () => {
  const { account, device } = await renderSignedInApp();
  const body = 'Order number: NW-1234567\nOrder total: $64.00';

  await forwardEmail(account, buildEmail({ subject: 'Order confirmation', body }));
  device.enterForeground();
  await pressTab('Inventory');
  await pressButton(/review/i);

  expect(await screen.findByText('Northwind order NW-1234567')).toBeOnTheScreen();
});
