import { addMonths, getCalendarDate } from '@inventory/core';
import { buildAsset } from '@inventory/core/test';
import { screen } from '@testing-library/react-native';
import { pressButton, pressTab } from '../interactions';
import { renderSignedInApp } from '../renderApp';
import { callTestServer } from '../server/callTestServer';

test('a market price of 600 caps the value of a 1,000 laptop bought a year ago', async () => {
  const today = getCalendarDate(new Date(), 'utc');
  const laptop = buildAsset({
    name: 'Laptop',
    unitPriceMinor: 100_000,
    purchaseDate: addMonths(today, -12),
  });
  const { account, device } = await renderSignedInApp({ assets: [laptop] });

  await callTestServer('revalueWithPriceFile', { account, rows: [`Laptop,USD,600.00,${today}`] });
  device.enterForeground();
  await pressTab('Inventory');
  await pressButton(/^Laptop.*\$600/);

  expect(await screen.findByText('Market cap')).toBeOnTheScreen();
  expect(screen.getByText('$600')).toBeOnTheScreen();
});
