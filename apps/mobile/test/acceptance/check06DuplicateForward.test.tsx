import { screen } from '@testing-library/react-native';
import { buildForwardedOrderEmail, forwardEmail } from '../forwardEmail';
import { pressTab } from '../interactions';
import { renderSignedInApp } from '../renderApp';

const LAMP_ORDER = { transactionId: 'NW-5550001', items: [{ name: 'Table Lamp', price: 64 }] };
const RUG_ORDER = { transactionId: 'NW-5550002', items: [{ name: 'Wool Rug', price: 180 }] };

test.each([
  ['the same', 'first@example.test'],
  ['a new', 'second@example.test'],
])('a second forward with %s Message-ID adds no item', async (_description, messageId) => {
  const { account, device } = await renderSignedInApp();
  await pressTab('Inventory');
  await forwardEmail(
    account,
    buildForwardedOrderEmail({ ...LAMP_ORDER, messageId: 'first@example.test' }),
  );

  const entry = await forwardEmail(account, buildForwardedOrderEmail({ ...LAMP_ORDER, messageId }));

  // Once a later order is visible, the app has pulled all that the second forward wrote.
  await forwardEmail(account, buildForwardedOrderEmail(RUG_ORDER));
  device.enterForeground();
  await screen.findByRole('button', { name: /^Wool Rug/ });
  expect(screen.getAllByRole('button', { name: /^Table Lamp/ })).toHaveLength(1);
  expect(entry.outcome).toBe('already_imported');
});
